import typer

cli = typer.Typer(help="Preview, replace and time-shift subtitles.")
