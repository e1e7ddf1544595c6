"""Sends generated requests, valid and invalid, to every operation in the OpenAPI document."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error, response_schema_conformance

from clipband.api.app import create_app
from clipband.playlists.editing import create_playlist
from clipband.production import open_production_services

SCHEMA = schemathesis.openapi.from_dict(create_app(open_production_services).openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
EXAMPLES_PER_OPERATION = 25


def check_operation(operation, base_url, headers, existing_id):
    # A generated id matches nothing, so some cases use one that exists.
    has_only_id = operation.path.count("{") == 1 and "{id}" in operation.path
    overrides = {"path_parameters": {"id": existing_id}} if has_only_id else {}
    cases = (
        operation.as_strategy(**overrides)
        | operation.as_strategy()
        | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)
    )

    @given(case=cases)
    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        checks = [not_a_server_error, response_schema_conformance]
        case.call_and_validate(base_url, headers=headers, checks=checks)

    check_case()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@pytest.mark.usefixtures("dictionary")
async def test_operation_answers_by_its_schema_and_without_5xx(
    operation, server_address, curator_client, create_video, run_operation
):
    video_id = await create_video()
    playlist = await run_operation(create_playlist, "Week 1", [video_id])
    existing_id = playlist.id if "playlists" in operation.path else video_id
    headers = {"Authorization": curator_client.headers["Authorization"]}

    await asyncio.to_thread(
        check_operation, operation, f"http://{server_address}", headers, existing_id
    )
