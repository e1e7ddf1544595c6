import typer

cli = typer.Typer(help="Preview and correct word lists.")
