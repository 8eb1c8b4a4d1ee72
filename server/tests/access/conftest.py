from functools import partial

import pytest

from tests.access.scenario import Scenario
from tests.media.files import create_image


@pytest.fixture
def config_overrides():
    return {"meeting_url_template": "https://meet.example/{meeting_id}?passcode={passcode}"}


@pytest.fixture
def create_scenario(client, builder, mailer):
    return partial(Scenario.create, client, builder, mailer)


@pytest.fixture(scope="session")
def operations(api):
    """Maps each operation ID in the OpenAPI document to its method, path and description."""
    return {
        operation["operationId"]: (method.upper(), path, operation)
        for path, methods in api.openapi()["paths"].items()
        for method, operation in methods.items()
    }


@pytest.fixture
def build_request(operations):
    async def build_request(case, scenario, **path_overrides):
        """Return the keyword arguments of `client.request`, without the headers."""
        method, path, operation = operations[case.operation_id]
        path_names = [
            item["name"] for item in operation.get("parameters", []) if item["in"] == "path"
        ]
        placeholders = {name: f"{{{name}}}" for name in path_names}
        values = await scenario.fill_placeholders(placeholders | case.parameters) | path_overrides
        query = {name: value for name, value in values.items() if name not in path_names}
        request = {"method": method, "url": path.format(**values), "params": query}
        body = await scenario.fill_placeholders(case.body)
        if case.operation_id == "upload_media":
            return request | {"data": body, "files": {"file": create_image()}}
        return request | {"json": body}

    return build_request
