import typer

cli = typer.Typer(help="Manage curator accounts.")
