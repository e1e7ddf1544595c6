"""Prints the production API's OpenAPI document."""

import json

from clipband.api.app import create_app
from clipband.production import open_production_services

print(json.dumps(create_app(open_production_services).openapi(), indent=2))
