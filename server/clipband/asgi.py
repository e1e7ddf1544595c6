"""Production entry of the API: `uvicorn --factory clipband.asgi:create_production_app`."""

from fastapi import FastAPI

from clipband.api.app import create_app
from clipband.production import open_production_services


def create_production_app() -> FastAPI:
    return create_app(open_production_services)
