"""A small sample network in southern Seoul. Positions are (latitude, longitude)."""

from collections.abc import Sequence

from dev.seed.context import SeedContext
from gilmoa.transit.layers import TransitLayer, TransitLevel, build_layer
from gilmoa.transit.service import replace_import

# Eastwards from Gangnam to Jamsil; the line runs straight between stations.
SUBWAY_STATIONS = [
    (37.4979, 127.0276),
    (37.5006, 127.0364),
    (37.5045, 127.0490),
    (37.5088, 127.0631),
    (37.5110, 127.0736),
    (37.5116, 127.0862),
    (37.5133, 127.1001),
]

# Northwards from Yangjae to Sinsa; the route runs straight between stops.
BUS_STOPS = [
    (37.4845, 127.0342),
    (37.4895, 127.0317),
    (37.4938, 127.0296),
    (37.5008, 127.0262),
    (37.5045, 127.0245),
    (37.5110, 127.0215),
    (37.5163, 127.0195),
]


def build_route_layer(level: TransitLevel, stops: Sequence[tuple[float, float]]) -> TransitLayer:
    positions = [(lon, lat) for lat, lon in stops]
    return build_layer(level=level, lines=[positions], stops=positions)


async def seed_transit(context: SeedContext) -> None:
    layers = [
        build_route_layer(TransitLevel.UNDERGROUND, SUBWAY_STATIONS),
        build_route_layer(TransitLevel.SURFACE, BUS_STOPS),
    ]
    await replace_import(
        context.session, file_name="sample-network", layers=layers, now=context.now
    )
