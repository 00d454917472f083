"""The routes of a commuter who lives in Jamsil. Positions are (latitude, longitude)."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from dev.seed.transit import BUS_STOPS, SUBWAY_STATIONS
from gilmoa.trips.models import Position


@dataclass(frozen=True, kw_only=True)
class Route:
    positions: Sequence[Position]
    cruise_speed_kmh: float
    # The vehicle halts at this share of the inner positions.
    stop_probability: float
    is_underground: bool = False
    is_bicycle: bool = False

    def reverse_direction(self) -> "Route":
        return replace(self, positions=self.positions[::-1])


HOME = (37.5079, 127.0935)

COMMUTE_TO_YEOUIDO = Route(
    positions=[
        HOME,
        (37.5068, 127.0868),
        (37.5168, 127.0850),
        (37.5181, 127.0722),
        (37.5232, 127.0588),
        (37.5305, 127.0470),
        (37.5345, 127.0345),
        (37.5290, 127.0205),
        (37.5195, 127.0105),
        (37.5090, 126.9965),
        (37.5045, 126.9815),
        (37.5105, 126.9665),
        (37.5150, 126.9520),
        (37.5155, 126.9395),
        (37.5205, 126.9320),
        (37.5252, 126.9255),
    ],
    cruise_speed_kmh=58,
    stop_probability=0.55,
)

ERRAND_TO_OLYMPIC_PARK = Route(
    positions=[
        HOME,
        (37.5062, 127.0990),
        (37.5058, 127.1068),
        (37.5107, 127.1125),
        (37.5145, 127.1062),
        (37.5178, 127.1128),
        (37.5122, 127.1205),
        (37.5160, 127.1305),
    ],
    cruise_speed_kmh=42,
    stop_probability=0.7,
)

OUTING_TO_YANGPYEONG = Route(
    positions=[
        HOME,
        (37.5195, 127.0940),
        (37.5420, 127.1155),
        (37.5665, 127.1390),
        (37.5790, 127.1765),
        (37.5560, 127.2130),
        (37.5445, 127.2480),
        (37.5270, 127.2845),
        (37.5385, 127.3290),
        (37.5170, 127.3795),
        (37.5060, 127.4380),
        (37.4915, 127.4875),
    ],
    cruise_speed_kmh=103,
    stop_probability=0.15,
)

RIVERSIDE_BICYCLE_RIDE = Route(
    positions=[
        HOME,
        (37.5178, 127.0905),
        (37.5245, 127.1010),
        (37.5355, 127.1095),
        (37.5455, 127.1175),
        (37.5545, 127.1215),
        (37.5560, 127.1290),
    ],
    cruise_speed_kmh=19,
    stop_probability=0.3,
    is_bicycle=True,
)

SUBWAY_TO_GANGNAM = Route(
    positions=SUBWAY_STATIONS[::-1], cruise_speed_kmh=45, stop_probability=1, is_underground=True
)

BUS_TO_SINSA = Route(positions=BUS_STOPS, cruise_speed_kmh=30, stop_probability=1)
