from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form, Response, status
from fastapi.security import OAuth2PasswordBearer
from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from pydantic import BaseModel, Field, SecretStr

from clipband.api.dependencies import AppServices, Transaction
from clipband.curators.accounts import Curator, normalize_email, revoke_tokens
from clipband.curators.sessions import TOKEN_LIFETIME, authenticate_token, issue_token
from clipband.errors import AuthenticationError
from clipband.rate_limit import AppRateLimiter, ClientAddress
from clipband.schemas import StorableText

ADDRESS_LIMIT = RateLimitItemPerMinute(30, multiples=15)
ADDRESS_AND_ACCOUNT_LIMIT = RateLimitItemPerMinute(5, multiples=15)
# One address cannot reach this limit, so it cannot lock a curator out.
ACCOUNT_LIMIT = RateLimitItemPerHour(60)

router = APIRouter(tags=["curator: login"])
bearer_scheme = OAuth2PasswordBearer(tokenUrl="curator/login", auto_error=False)


# OAuth 2.0 (RFC 6749) fixes the field names of these two models.
class LoginForm(BaseModel):
    username: StorableText = Field(max_length=254, description="The curator's email address.")
    password: SecretStr


class AccessToken(BaseModel):
    access_token: str
    token_type: Literal["bearer"] = "bearer"
    expires_in: int = int(TOKEN_LIFETIME.total_seconds())


async def get_current_curator(
    token: Annotated[str | None, Depends(bearer_scheme)], services: AppServices
) -> Curator:
    if not token:
        raise AuthenticationError("a bearer token from POST /curator/login is required")
    return await authenticate_token(services, token)


@router.post("/login")
async def log_in(
    form: Annotated[LoginForm, Form()],
    client_address: ClientAddress,
    rate_limiter: AppRateLimiter,
    services: AppServices,
    response: Response,
) -> AccessToken:
    """Returns a token for the other curator routes. The Authorize button calls this route."""
    email = normalize_email(form.username)
    # Counting before the password check also limits parallel attempts.
    rate_limiter.count_request(ADDRESS_LIMIT, "login", client_address)
    rate_limiter.count_request(ADDRESS_AND_ACCOUNT_LIMIT, "login", client_address, email)
    rate_limiter.count_request(ACCOUNT_LIMIT, "login", email)
    token = await issue_token(services, email, form.password.get_secret_value())
    rate_limiter.reset_count(ADDRESS_AND_ACCOUNT_LIMIT, "login", client_address, email)
    response.headers["Cache-Control"] = "no-store"
    return AccessToken(access_token=token)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(
    curator: Annotated[Curator, Depends(get_current_curator)], connection: Transaction
) -> None:
    """Ends every session of this account."""
    await revoke_tokens(connection, curator.email)
