"""Production entry of the `clipband` command."""

from clipband.cli import create_cli
from clipband.production import open_production_services


def main() -> None:
    create_cli(open_production_services)()


if __name__ == "__main__":
    main()
