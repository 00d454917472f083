"""Whatever a request contains, the response is a success or a 4xx with `{code, message}`."""

from itertools import product

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.contract.assertions import assert_success_or_refusal
from tests.contract.malformed_values import BODIES, CONTENT_TYPES, HEADERS, list_malformed_values
from tests.contract.openapi import OPERATIONS, encode_url, list_fields, replace_value
from tests.contract.strategies import JSON_VALUES, configure_examples

OPERATIONS_WITH_FIELDS = [operation for operation in OPERATIONS if list_fields(operation.schema)]
OPERATIONS_WITH_BODY = [
    operation
    for operation in OPERATIONS
    if operation.schema["properties"].keys() & {"json", "form"}
]


async def test_valid_request_succeeds_on_every_route(api):
    """The other tests alter these requests, so each of them reaches its handler."""
    refusals = {}
    for operation in OPERATIONS:
        response = await api.send(api.encode_request(operation, api.build_valid_request(operation)))
        if not response.is_success:
            refusals[operation.method, operation.path] = response.text

    assert refusals == {}


@pytest.mark.parametrize("tag", sorted({operation.tag for operation in OPERATIONS_WITH_FIELDS}))
async def test_each_malformed_value_in_each_field(api, tag):
    for operation in [operation for operation in OPERATIONS if operation.tag == tag]:
        valid_request = api.build_valid_request(operation)
        for location, schema in list_fields(operation.schema):
            for value in list_malformed_values(location, schema, row_ids=api.row_ids):
                request = replace_value(valid_request, location, value)
                assert_success_or_refusal(await api.send(api.encode_request(operation, request)))


@configure_examples(200)
@given(operation=st.sampled_from(OPERATIONS_WITH_FIELDS), data=st.data())
async def test_generated_values_in_several_fields(api, operation, data):
    request = api.build_valid_request(operation)
    fields = st.lists(
        st.sampled_from(list_fields(operation.schema)),
        min_size=1,
        max_size=3,
        unique_by=lambda field: field[0],
    )
    # Children first, because replacing a parent removes their locations.
    for location, schema in sorted(data.draw(fields), key=lambda field: -len(field[0])):
        known_values = list_malformed_values(location, schema, row_ids=api.row_ids)
        value_index = data.draw(st.none() | st.integers(0, len(known_values) - 1))
        value = data.draw(JSON_VALUES) if value_index is None else known_values[value_index]
        request = replace_value(request, location, value)

    assert_success_or_refusal(await api.send(api.encode_request(operation, request)))


async def test_unknown_property_with_a_malformed_name(api):
    for operation in OPERATIONS_WITH_BODY:
        valid_request = api.build_valid_request(operation)
        for location, _schema in list_fields(operation.schema):
            if location[0] != "json" or location[-1] == 0:
                continue
            for name in ("\ud800", "\x00", "{field}"):
                request = replace_value(valid_request, (*location[:-1], name), 1)
                assert_success_or_refusal(await api.send(api.encode_request(operation, request)))


async def test_each_malformed_body_on_every_route(api):
    for operation, body in product(OPERATIONS_WITH_BODY, BODIES):
        is_form = "form" in operation.schema["properties"]
        content_type = "multipart/form-data; boundary=x" if is_form else "application/json"
        url = encode_url(operation, api.build_valid_request(operation))
        http_request = api.account.client.build_request(
            operation.method, url, content=body, headers={"Content-Type": content_type}
        )

        assert_success_or_refusal(await api.send(http_request))


async def test_each_wrong_content_type_on_every_route(api):
    for operation, content_type in product(OPERATIONS_WITH_BODY, CONTENT_TYPES):
        http_request = api.encode_request(operation, api.build_valid_request(operation))
        http_request.headers["Content-Type"] = content_type

        assert_success_or_refusal(await api.send(http_request))


async def test_each_malformed_header_on_every_route(api):
    for operation, (name, value) in product(OPERATIONS, HEADERS):
        http_request = api.encode_request(operation, api.build_valid_request(operation))
        http_request.headers.update({name: value})

        assert_success_or_refusal(await api.send(http_request))


async def test_unsupported_method_is_refused_on_every_path(client):
    for path in {operation.path for operation in OPERATIONS}:
        response = await client.request("TRACE", path)

        assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
