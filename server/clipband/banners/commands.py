from datetime import UTC, datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from clipband.banners.schemas import MAX_BANNER_ID, Banner, BannerInput
from clipband.banners.storage import create_banner, delete_banner, list_all_banners
from clipband.command_runner import run_in_transaction, run_with_services
from clipband.services import Services

cli = typer.Typer(name="banners", help="Manage sponsor banners.", no_args_is_help=True)

DATE_FORMATS = ["%Y-%m-%d"]


def get_banner_state(banner: Banner) -> str:
    now = datetime.now(UTC)
    if now < banner.starts_at:
        return "scheduled"
    return "active" if now < banner.ends_at else "ended"


def format_banner(banner: Banner, time_zone_name: str) -> str:
    time_zone = ZoneInfo(time_zone_name)
    start_date = banner.starts_at.astimezone(time_zone).date()
    end_date = banner.ends_at.astimezone(time_zone).date() - timedelta(days=1)
    return (
        f"{banner.id}  {get_banner_state(banner):<9}  {start_date} to {end_date}  "
        f"{banner.link_url}  {banner.text}"
    )


@cli.command("add")
def add_banner(
    context: typer.Context,
    text: Annotated[str, typer.Option(help="The banner's text, of up to 80 characters.")],
    link: Annotated[str, typer.Option(help="The https URL that a tap opens.")],
    end: Annotated[datetime, typer.Option(formats=DATE_FORMATS, help="The last day.")],
    start: Annotated[
        datetime | None,
        typer.Option(formats=DATE_FORMATS, help="The first day.", show_default="today"),
    ] = None,
    image: Annotated[str | None, typer.Option(help="The https URL of an image.")] = None,
) -> None:
    """Add a banner. Its days are in PUBLICATION_TIME_ZONE."""

    async def save_banner(services: Services) -> str:
        time_zone_name = services.settings.publication_time_zone
        banner_input = BannerInput(
            text=text,
            image_url=image,
            link_url=link,
            start_date=(start or datetime.now(ZoneInfo(time_zone_name))).date(),
            end_date=end.date(),
        )
        async with services.database.begin() as connection:
            banner = await create_banner(connection, banner_input, time_zone_name)
        return format_banner(banner, time_zone_name)

    typer.echo(f"Added banner {run_with_services(context, save_banner)}")


@cli.command("list")
def list_banners(context: typer.Context) -> None:
    """List the scheduled, active and ended banners."""

    async def format_banners(services: Services) -> str:
        async with services.database.connect() as connection:
            banners = await list_all_banners(connection)
        time_zone_name = services.settings.publication_time_zone
        return "\n".join(format_banner(banner, time_zone_name) for banner in banners)

    typer.echo(run_with_services(context, format_banners) or "No banners.")


@cli.command("remove")
def remove_banner(
    context: typer.Context, banner_id: Annotated[int, typer.Argument(min=1, max=MAX_BANNER_ID)]
) -> None:
    """Remove a banner."""
    run_in_transaction(context, lambda connection: delete_banner(connection, banner_id))
    typer.echo(f"Removed banner {banner_id}.")
