from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.banners.models import BannerRecord
from clipband.banners.schemas import Banner, BannerInput
from clipband.errors import NotFoundError

ALL_BANNERS_QUERY = select(BannerRecord).order_by(BannerRecord.starts_at.desc(), BannerRecord.id)
ACTIVE_BANNERS_QUERY = ALL_BANNERS_QUERY.where(
    BannerRecord.starts_at <= func.now(), BannerRecord.ends_at > func.now()
)


def build_column_values(banner: BannerInput, time_zone_name: str) -> dict[str, object]:
    midnight = time(tzinfo=ZoneInfo(time_zone_name))
    return {
        **banner.model_dump(mode="json", include={"text", "image_url", "link_url"}),
        "starts_at": datetime.combine(banner.start_date, midnight),
        "ends_at": datetime.combine(banner.end_date + timedelta(days=1), midnight),
    }


async def list_active_banners(connection: AsyncConnection) -> list[Banner]:
    return [Banner.model_validate(row) for row in await connection.execute(ACTIVE_BANNERS_QUERY)]


async def list_all_banners(connection: AsyncConnection) -> list[Banner]:
    return [Banner.model_validate(row) for row in await connection.execute(ALL_BANNERS_QUERY)]


async def create_banner(
    connection: AsyncConnection, banner: BannerInput, time_zone_name: str
) -> Banner:
    result = await connection.execute(
        insert(BannerRecord)
        .values(build_column_values(banner, time_zone_name))
        .returning(BannerRecord)
    )
    return Banner.model_validate(result.one())


async def delete_banner(connection: AsyncConnection, banner_id: int) -> None:
    result = await connection.execute(delete(BannerRecord).where(BannerRecord.id == banner_id))
    if result.rowcount == 0:
        raise NotFoundError(f"no banner has the id {banner_id}")
