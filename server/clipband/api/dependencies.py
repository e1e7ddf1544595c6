"""What a route can ask FastAPI to inject."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Path
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.schemas import StorableText
from clipband.services import Services

PathId = Annotated[StorableText, Path(alias="id")]


async def get_services(http_connection: HTTPConnection) -> Services:
    services: Services = http_connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def open_read_connection(http_connection: HTTPConnection) -> AsyncIterator[AsyncConnection]:
    # A direct call saves resolving a nested dependency on every learner request.
    services = await get_services(http_connection)
    async with services.database.connect() as connection:
        yield connection


async def open_transaction(services: AppServices) -> AsyncIterator[AsyncConnection]:
    async with services.database.begin() as connection:
        yield connection


# With scope="function", the transaction commits and the connection returns to the pool before
# the response is sent.
ReadConnection = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
Transaction = Annotated[AsyncConnection, Depends(open_transaction, scope="function")]
