from fastapi.routing import iter_route_contexts
from starlette.routing import WebSocketRoute

from gilmoa.console.security import CONSOLE_PATH
from tests.contract.openapi import OPERATIONS
from tests.sockets import connect_socket


def list_routes(app):
    """Return the method and the path of every route outside the console, which has its own test."""
    routes = set()
    for route in iter_route_contexts(app.routes):
        if isinstance(route.original_route, WebSocketRoute):
            routes.add(("SOCKET", route.original_route.path))
        elif route.path != CONSOLE_PATH:
            routes.update((method, route.path) for method in route.methods)
    return routes


async def is_public(api, app, method, path):
    if method == "SOCKET":
        async with connect_socket(app, path, token="") as socket:
            return (await socket.server_events.get()).get("code") != 4401
    (operation,) = [item for item in OPERATIONS if (item.method, item.path) == (method, path)]
    http_request = api.encode_request(operation, api.build_valid_request(operation))
    del http_request.headers["Authorization"]
    return (await api.send(http_request)).status_code != 401


async def test_only_the_sockets_are_outside_the_openapi_document(app):
    documented_routes = {(operation.method, operation.path) for operation in OPERATIONS}

    assert list_routes(app) - documented_routes == {
        ("SOCKET", "/notifications/socket"),
        ("SOCKET", "/quiz/socket"),
    }


async def test_only_the_listed_routes_are_public(api, app):
    public_routes = {route for route in list_routes(app) if await is_public(api, app, *route)}

    assert public_routes == {
        ("GET", "/health"),
        ("GET", "/ready"),
        ("POST", "/auth/sms/request"),
        ("POST", "/auth/sms/verify"),
        ("GET", "/posts/{id}/photos/{photoId}/{variant}"),
        ("GET", "/rewards/images/{id}"),
    }
