"""Production entry of the API: `uvicorn --factory clipband.asgi:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from clipband.api.app import create_app
from clipband.curators.signing_secret import require_signing_secret
from clipband.production import open_production_services
from clipband.services import Services


@asynccontextmanager
async def open_api_services() -> AsyncIterator[Services]:
    async with open_production_services() as services:
        # A failure in the lifespan stops Uvicorn. After one in the factory, it respawns workers.
        require_signing_secret(services.settings)
        yield services


def create_production_app() -> FastAPI:
    return create_app(open_api_services)
