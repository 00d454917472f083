"""Malformed and boundary input, grouped by the kind of field that it targets."""

import math
from base64 import urlsafe_b64encode

from tests.contract.openapi import OMITTED
from tests.media.factories import encode_image

NIL_UUID = "00000000-0000-0000-0000-000000000000"

WRONG_TYPES = [OMITTED, None, True, -1, math.nan, "", "a\x00b", "\ud800", [[[]]], {"\udfff": 1}]
TEXTS = [" \n", "'; --", "{0}{x}%s\\", "e\u0301\u200b\u202e\uffff😀", "１２３４５６", "가" * 5000]
NUMBERS = [0, 0.5, 1e-320, 1e308, math.inf, -math.inf, 2**31, 2**63, -(2**63) - 1, 10**400, "1"]
TIMESTAMPS = [
    "2027-01-11T09:00:00",
    "2027-02-30T00:00:00Z",
    "2016-12-31T23:59:60Z",
    "0000-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "2000-01-01T00:00:00-23:59",
    "2199-12-31T23:59:59.999999999Z",
    "9999-12-31T23:59:59-23:59",
    "infinity",
    1e18,
]
DATES = ["0000-01-01", "0001-01-01", "2000-01-01", "2027-02-30", "2199-12-31", "9999-12-31", 10**18]
CURSORS = [
    "=",
    "A",
    *(
        urlsafe_b64encode(payload.encode()).decode()
        for payload in [
            "[]",
            "[" * 2000,
            '["2027-01-11T00:00:00Z", "\\u0000"]',
            f'[NaN, "{NIL_UUID}"]',
            *(f'["{timestamp}", "{NIL_UUID}"]' for timestamp in TIMESTAMPS),
        ]
    ),
]
FILES = [b"", b"\x00" * 64, b"<svg/>", encode_image()[:300], encode_image(image_format="PNG")[:60]]

BODIES = [
    b"",
    b"null",
    b"[]",
    b'{"id":',
    b"\xff\xfe\x00",
    b'{"id": "\xed\xa0\x80"}',
    b'{"id": ' + b"9" * 5000 + b"}",
    b"[" * 100_000 + b"]" * 100_000,
    b'{"id":' * 500 + b"1" + b"}" * 500,
    b"--x\r\n\r\nno headers\r\n--x--\r\n",
    b'--x\r\nContent-Disposition: form-data; name="photos"; filename="\xff"\r\n\r\ntruncated',
    b'--x\r\nContent-Disposition: form-data; name="body"; filename="a"\r\n\r\n\r\n--x--\r\n',
]
CONTENT_TYPES = [
    "",
    "text/plain",
    "application/json",
    "application/json; charset=utf-16",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
    "multipart/form-data; boundary=x; charset=undefined",
]
HEADERS = [
    ("Authorization", b"Bearer"),
    ("Authorization", b"Bearer \xff.\xfe.\xfd"),
    ("Authorization", b"Bearer " + urlsafe_b64encode(b"[" * 5000) + b".e30.e30"),
    ("Authorization", b"Basic Og=="),
    ("Accept-Language", b"\xff;q=NaN,,"),
    ("Host", b"[\xff"),
    ("Range", b"bytes=a-b"),
    ("Range", b"bytes=999999999-"),
    ("X-Request-ID", b"\xff" * 4000),
]


def list_boundary_values(schema):
    """Return the values on both sides of each bound that `schema` declares."""
    values = list(schema.get("enum", []))
    for keyword in ("minimum", "maximum", "exclusiveMaximum"):
        if keyword in schema:
            values += [int(schema[keyword]) + offset for offset in (-1, 0, 1)]
    if "maxLength" in schema:
        values += ["a" * schema["maxLength"], "a" * (schema["maxLength"] + 1)]
    return values


def list_malformed_values(location, schema, *, row_ids):
    """`row_ids` are existing rows of every kind, so that an id field reaches its handler."""
    if "contentMediaType" in schema:
        return [*FILES, "text"]
    values_by_kind = {
        "cursor": CURSORS,
        "uuid": [NIL_UUID, *row_ids],
        "date-time": TIMESTAMPS,
        "date": DATES,
        "integer": NUMBERS,
        "number": NUMBERS,
        "string": TEXTS,
    }
    kind = "cursor" if location[-1] == "cursor" else schema.get("format", schema["type"])
    return [*WRONG_TYPES, *list_boundary_values(schema), *values_by_kind.get(kind, [])]
