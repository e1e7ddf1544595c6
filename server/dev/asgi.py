"""Development entry of the API: `uvicorn --factory dev.asgi:create_dev_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from clipband.api.app import create_app
from dev.demo_catalogue import THUMBNAIL_DIRECTORY
from dev.services import open_dev_services


def create_dev_app() -> FastAPI:
    app = create_app(open_dev_services)
    # The browser preview is served from another port. Phones need no CORS headers.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["GET", "POST"])
    app.mount("/thumbnails", StaticFiles(directory=THUMBNAIL_DIRECTORY))
    return app
