from fastapi import APIRouter, Response

from clipband.api.dependencies import ReadConnection
from clipband.banners.schemas import BannerList
from clipband.banners.storage import list_active_banners

router = APIRouter(tags=["banners"])


@router.get("/banners")
async def list_banners(connection: ReadConnection, response: Response) -> BannerList:
    """The sponsor banners that are active now."""
    response.headers["Cache-Control"] = "public, max-age=300"
    return BannerList(items=await list_active_banners(connection))
