import typer

cli = typer.Typer(help="Add, schedule and withdraw videos.")
