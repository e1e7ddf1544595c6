from typing import Annotated

import typer

from clipband.channels import following
from clipband.command_runner import run_in_transaction, run_with_services

cli = typer.Typer(
    name="channels", help="Follow channels, whose new uploads become drafts.", no_args_is_help=True
)

ChannelArgument = Annotated[str, typer.Argument(help="The channel's @handle, id or URL.")]


@cli.command("follow")
def follow_channel(context: typer.Context, channel: ChannelArgument) -> None:
    """Follow a channel, starting with its uploads of the last 7 days."""
    followed = run_with_services(
        context, lambda services: following.follow_channel(services, channel)
    )
    typer.echo(f"Following {followed.title} ({followed.id}). The next refresh drafts its uploads.")


@cli.command("unfollow")
def unfollow_channel(context: typer.Context, channel: ChannelArgument) -> None:
    """Stop following a channel. Its videos and drafts stay."""
    unfollowed = run_with_services(
        context, lambda services: following.unfollow_channel(services, channel)
    )
    typer.echo(f"No longer following {unfollowed.title}.")


@cli.command("list")
def list_channels(context: typer.Context) -> None:
    """List the followed channels."""
    channels = run_in_transaction(context, following.list_followed_channels)
    for channel in channels:
        state = (
            f"checked {channel.checked_at:%Y-%m-%d}" if channel.checked_at else "not checked yet"
        )
        typer.echo(f"{channel.id}  {state:<18}  {channel.title}")
    if not channels:
        typer.echo("No channels. Follow one with `clipband channels follow @HANDLE`.")
