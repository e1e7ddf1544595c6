import typer

cli = typer.Typer(help="Follow channels, whose new uploads become drafts.")
