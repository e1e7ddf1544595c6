"""Request limits, counted in the memory of each API process."""

from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from clipband.errors import RateLimitError


class RateLimiter:
    def __init__(self) -> None:
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, limit: RateLimitItem, *identifiers: str) -> None:
        """Count one request for `identifiers`, and raise `RateLimitError` above `limit`."""
        if not self._strategy.hit(limit, *identifiers):
            raise RateLimitError(f"too many requests: the limit is {limit}; try again later")

    def reset_count(self, limit: RateLimitItem, *identifiers: str) -> None:
        self._strategy.clear(limit, *identifiers)


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


async def get_client_address(request: Request) -> str:
    """Behind a proxy, Uvicorn takes the address from X-Forwarded-For (--forwarded-allow-ips)."""
    return request.client.host if request.client else "unknown"


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
