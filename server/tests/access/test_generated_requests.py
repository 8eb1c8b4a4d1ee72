"""Schemathesis generates bodies and queries from openapi.json, sent with a real family's IDs.

The environment variables FUZZ_SEED and FUZZ_EXAMPLE_COUNT select a different or a longer search.
"""

import json
import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from tests.access.table import HTTP_CASES

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


def find_operation(case):
    return SCHEMA.find_operation_by_id(case.operation_id)


def has_generated_input(case):
    operation = find_operation(case)
    return bool(operation.query or operation.body) and case.operation_id != "upload_media"


def generate_examples(operation, mode):
    examples = []
    # Fixing these leaves only the body and the query to be made invalid.
    path_parameters = {parameter.name: "unused" for parameter in operation.path_parameters}

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(mode, path_parameters=path_parameters))
    def record_example(example):
        examples.append(example)

    record_example()
    return examples


def list_variants(valid_values, generated_values):
    """The generated values, then each one among valid ones, which takes it past validation."""
    fields = generated_values if isinstance(generated_values, dict) else {}
    return [generated_values, *(valid_values | {name: value} for name, value in fields.items())]


def list_inputs(operation, request):
    """Return pairs of a query and a body, the valid pair first."""
    query, body = request["params"], request["json"]
    inputs = [(query, body)]
    for mode in GenerationMode:
        for example in generate_examples(operation, mode):
            if operation.body:
                inputs += [(query, variant) for variant in list_variants(body, example.body)]
            if example.query:
                inputs += [(variant, body) for variant in list_variants(query, example.query)]
    return inputs


@pytest.mark.parametrize(
    "case", list(filter(has_generated_input, HTTP_CASES)), ids=lambda case: case.name
)
async def test_generated_request_is_no_server_error(client, create_scenario, build_request, case):
    scenario = await create_scenario()
    actor = scenario.select_allowed_actor(case)
    scenario.set_uploader(actor)
    request = await build_request(case, scenario)
    inputs = list_inputs(find_operation(case), request)

    responses = [
        await client.request(
            request["method"],
            request["url"],
            params=query,
            content=body if isinstance(body, bytes) else json.dumps(body, default=str),
            headers=actor.headers | {"Content-Type": "application/json"},
        )
        for query, body in inputs
    ]

    assert responses[0].is_success
    pairs = zip(inputs, responses, strict=True)
    assert [sent for sent, response in pairs if response.is_server_error] == []
