"""Production entry of the API: `uvicorn --factory clipband.asgi:create_production_app`."""

from fastapi import FastAPI

from clipband.api.app import create_app
from clipband.curators.signing_secret import require_signing_secret
from clipband.production import open_production_services
from clipband.settings import Settings


def create_production_app() -> FastAPI:
    require_signing_secret(Settings())
    return create_app(open_production_services)
