"""The rule of an event: `check_in`, or `KIND:N` with a target N."""

import re
from dataclasses import dataclass
from enum import StrEnum

from gilmoa.events.errors import InvalidRuleError

RULE_PATTERN = re.compile(r"(?P<kind>[a-z_]+):(?P<target>[1-9][0-9]{0,4})")


class RuleKind(StrEnum):
    CHECK_IN = "check_in"
    TRIP_COUNT = "trip_count"
    TRANSIT_TRIP_COUNT = "transit_trip_count"
    DISTANCE_KM = "distance_km"
    SAFE_TRIP_COUNT = "safe_trip_count"


KINDS_WITH_TARGET = frozenset(RuleKind) - {RuleKind.CHECK_IN}


@dataclass(frozen=True)
class EventRule:
    kind: RuleKind
    target: int


def parse_rule(rule: str) -> EventRule:
    if rule == RuleKind.CHECK_IN:
        return EventRule(RuleKind.CHECK_IN, target=1)
    match = RULE_PATTERN.fullmatch(rule)
    if match is None or match["kind"] not in KINDS_WITH_TARGET:
        raise InvalidRuleError(rule=rule)
    return EventRule(RuleKind(match["kind"]), target=int(match["target"]))
