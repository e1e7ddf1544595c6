import asyncio
from contextlib import suppress
from datetime import datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from clipband.api.dependencies import AppServices
from clipband.catalogue.changes import get_latest_updated_at
from clipband.live_updates.listener import ChangeListener
from clipband.schemas import ApiModel, Timestamp

router = APIRouter(tags=["live_updates"])


class CatalogueUpdate(ApiModel):
    latest_updated_at: Timestamp


async def send_updates(websocket: WebSocket, since: datetime | None) -> None:
    listener: ChangeListener = websocket.app.state.change_listener
    with suppress(WebSocketDisconnect):
        while True:
            since = await listener.wait_for_change(since)
            update = CatalogueUpdate(latest_updated_at=since)
            await websocket.send_text(update.model_dump_json(by_alias=True))


@router.websocket("/catalogue/updates")
async def stream_catalogue_updates(websocket: WebSocket, services: AppServices) -> None:
    """Sends `{latestUpdatedAt}` after each change. Messages from the client are ignored."""
    async with services.database.connect() as connection:
        since = await get_latest_updated_at(connection)
    await websocket.accept()
    async with asyncio.TaskGroup() as task_group:
        sender = task_group.create_task(send_updates(websocket, since))
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        sender.cancel()
