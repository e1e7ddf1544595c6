import typer

cli = typer.Typer(help="Import the curator's feed.")
