"""Development entry of the command: `python -m dev`."""

from clipband.cli import create_cli
from dev.seed import run_seed
from dev.services import open_dev_services

cli = create_cli(open_dev_services)
cli.command("seed")(run_seed)
cli()
