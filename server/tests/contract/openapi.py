"""Derives requests from the OpenAPI document, so that a new route or field is tested at once.

A request is a nested dictionary with the sections `path`, `query`, `json` and `form`. A location
is the tuple of keys that leads to one value in it.
"""

import json
from copy import deepcopy
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
SECTION_BY_MEDIA_TYPE = {"application/json": "json", "multipart/form-data": "form"}
# As a replacement value, it removes the field.
OMITTED = object()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    tag: str
    # An object schema with one property per section.
    schema: dict

    def __repr__(self):
        return f"{self.method} {self.path}"


def parse_operation(method, path, definition):
    sections = {"path": {"properties": {}}, "query": {"properties": {}}}
    for parameter in definition.get("parameters", []):
        sections[parameter["in"]]["properties"][parameter["name"]] = parameter["schema"]
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        sections[SECTION_BY_MEDIA_TYPE[media_type]] = content["schema"]
    return Operation(method.upper(), path, definition["tags"][0], {"properties": sections})


OPERATIONS = [
    parse_operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def resolve_schema(schema):
    """Follow a reference, and reduce a nullable schema to its non-null alternative."""
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0])
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def build_valid_value(schema, examples, location=()):
    """`examples` maps a field name or a dotted location to a value that a schema cannot supply."""
    schema = resolve_schema(schema)
    for key in (".".join(map(str, location)), *location[-1:]):
        if key in examples:
            return examples[key]
    if "properties" in schema:
        return {
            name: build_valid_value(child, examples, (*location, name))
            for name, child in schema["properties"].items()
        }
    if "items" in schema:
        return [build_valid_value(schema["items"], examples, (*location, 0))]
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] in ("integer", "number"):
        return int(schema.get("minimum", 0))
    if schema["type"] == "boolean":
        return True
    return examples.get(schema.get("format"), "Text")


def list_fields(schema, location=()):
    """Return the location and the schema of every value below the sections."""
    schema = resolve_schema(schema)
    fields = [(location, schema)] if len(location) > 1 else []
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child in children.items():
        fields += list_fields(child, (*location, key))
    return fields


def replace_value(request, location, value):
    request = deepcopy(request)
    parent = request
    for key in location[:-1]:
        parent = parent[key]
    if value is OMITTED:
        del parent[location[-1]]
    else:
        parent[location[-1]] = value
    return request


def encode_text(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def encode_url(operation, request):
    path = operation.path
    for name in operation.schema["properties"]["path"]["properties"]:
        # An empty, dot or slash segment would address another route.
        segment = encode_text(request["path"].get(name)).replace(b"/", b"").strip(b".") or b"-"
        path = path.replace(f"{{{name}}}", quote(segment))
    pairs = [f"{name}={quote(encode_text(value))}" for name, value in request["query"].items()]
    return f"{path}?{'&'.join(pairs)}"


def encode_form(form):
    """A bytes value becomes a file part, and any other value a text part."""
    return [
        (name, ("photo.jpg" if isinstance(item, bytes) else None, encode_text(item)))
        for name, value in form.items()
        for item in (value if isinstance(value, list) else [value])
    ]


def build_http_request(client, operation, request):
    options = {}
    if "json" in request:
        # Unlike the encoder of httpx, this one writes NaN and lone surrogates.
        options["content"] = json.dumps(request["json"])
        options["headers"] = {"Content-Type": "application/json"}
    if "form" in request:
        options["files"] = encode_form(request["form"])
    return client.build_request(operation.method, encode_url(operation, request), **options)
