from typing import Annotated

from fastapi import APIRouter, Path, status

from clipband.api.dependencies import AppServices, ReadConnection, Transaction
from clipband.banners import storage
from clipband.banners.schemas import MAX_BANNER_ID, Banner, BannerInput, BannerList

router = APIRouter(prefix="/banners", tags=["curator: banners"])

BannerId = Annotated[int, Path(alias="id", ge=1, le=MAX_BANNER_ID)]


@router.get("")
async def list_all_banners(connection: ReadConnection) -> BannerList:
    """Lists the scheduled, active and ended banners."""
    return BannerList(items=await storage.list_all_banners(connection))


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_banner(
    banner: BannerInput, connection: Transaction, services: AppServices
) -> Banner:
    return await storage.create_banner(connection, banner, services.settings.publication_time_zone)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_banner(banner_id: BannerId, connection: Transaction) -> None:
    await storage.delete_banner(connection, banner_id)
