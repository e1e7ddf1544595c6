import typer

cli = typer.Typer(help="Load the English dictionary.")
