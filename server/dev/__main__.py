"""Development entry of the command: `python -m dev`."""

from clipband.cli import create_cli
from dev.services import open_dev_services

create_cli(open_dev_services)()
