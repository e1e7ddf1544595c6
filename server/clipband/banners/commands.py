import typer

cli = typer.Typer(help="Manage sponsor banners.")
