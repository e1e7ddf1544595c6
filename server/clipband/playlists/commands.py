import typer

cli = typer.Typer(help="Create and order playlists.")
