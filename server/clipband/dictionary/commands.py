from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from clipband.command_runner import run_in_transaction
from clipband.dictionary.storage import is_dictionary_loaded, replace_dictionary

cli = typer.Typer(name="dictionary", help="Load the English dictionary.", no_args_is_help=True)


@cli.command("load")
def load_dictionary(
    context: typer.Context,
    directory: Annotated[
        Path, typer.Argument(help="WordNet's dict directory, with data.noun and index.sense.")
    ],
    pronunciations: Annotated[
        Path | None, typer.Option(help="The CMU Pronouncing Dictionary file.")
    ] = None,
    if_missing: Annotated[
        bool, typer.Option("--if-missing", help="Do nothing if a dictionary is loaded.")
    ] = False,
) -> None:
    """Replace the dictionary in one transaction. Existing word lists are not changed."""
    # The query also reports an unusable database before the slow build.
    if run_in_transaction(context, is_dictionary_loaded) and if_missing:
        typer.echo("The dictionary is already loaded.")
        return

    # Importing here keeps the language libraries out of `--help` and `--if-missing`.
    from clipband.dictionary.building import build_dictionary

    with Progress(console=Console(stderr=True), transient=True) as progress:
        forms_by_entry = build_dictionary(directory, pronunciations, progress)
        progress.add_task("Writing to PostgreSQL", total=None)
        run_in_transaction(
            context, lambda connection: replace_dictionary(connection, forms_by_entry)
        )
    pronounced_count = sum(entry.pronunciation is not None for entry in forms_by_entry)
    typer.echo(
        f"Loaded {len(forms_by_entry):,} entries, {pronounced_count:,} with a pronunciation."
    )
