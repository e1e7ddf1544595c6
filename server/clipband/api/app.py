import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from clipband.api import health
from clipband.api.body_limit import BodyLimitMiddleware
from clipband.api.error_handlers import add_error_handlers
from clipband.api.http_caching import HttpCachingMiddleware
from clipband.api.listing_cache import ListingCacheMiddleware
from clipband.banners import routes as banners
from clipband.catalogue import routes as catalogue
from clipband.catalogue.scheduler import run_scheduler
from clipband.curators import routes as curators
from clipband.dictionary import routes as dictionary
from clipband.garbage_collection import configure_garbage_collector
from clipband.live_updates import routes as live_updates
from clipband.live_updates.listener import ChangeListener
from clipband.phrase_search import routes as phrase_search
from clipband.playlists import routes as playlists
from clipband.rate_limit import RateLimiter
from clipband.schemas import ErrorResponse
from clipband.services import ServicesFactory
from clipband.translation import routes as translation
from clipband.words import routes as words

# The fastest level already shrinks JSON lists severalfold.
GZIP_LEVEL = 1

ROUTERS = (
    catalogue.router,
    words.router,
    playlists.router,
    translation.router,
    dictionary.router,
    phrase_search.router,
    banners.router,
    live_updates.router,
    health.router,
    curators.router,
)


def create_app(open_services: ServicesFactory) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        configure_garbage_collector()
        async with open_services() as services, asyncio.TaskGroup() as task_group:
            app.state.services = services
            tasks = [
                task_group.create_task(app.state.change_listener.listen_forever(services.database)),
                task_group.create_task(run_scheduler(services.database)),
            ]
            yield
            for task in tasks:
                task.cancel()

    app = FastAPI(
        title="Clipband API",
        version=version("clipband"),
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.change_listener = ChangeListener()
    app.state.rate_limiter = RateLimiter()
    # The last middleware is the outermost, so the cache stores compressed responses.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(HttpCachingMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(ListingCacheMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
