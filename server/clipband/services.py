"""The collaborators that an entry point passes to the API, the command and the worker."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import TypeVar

from clipband.database import Database, translate_database_errors
from clipband.settings import Settings
from clipband.translation.translator import Translator
from clipband.video_host.host import VideoHost

Result = TypeVar("Result")


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    video_host: VideoHost
    translator: Translator


ServicesFactory = Callable[[], AbstractAsyncContextManager[Services]]


def run_operation(
    open_services: ServicesFactory, operation: Callable[[Services], Awaitable[Result]]
) -> Result:
    """Run `operation` from synchronous code, with its own event loop and services."""

    async def await_operation() -> Result:
        async with open_services() as services:
            return await operation(services)

    with translate_database_errors():
        return asyncio.run(await_operation())
