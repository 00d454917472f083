import pytest
from hypothesis import given
from hypothesis import strategies as st

from gilmoa.scoring.events import EventType
from gilmoa.scoring.grade import calculate_grade
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.points import DayAllowance, TripPoints, calculate_trip_points
from gilmoa.scoring.scores import calculate_emissions, calculate_safety_score
from gilmoa.users.models import Grade

distances_m = st.integers(500, 300_000)
distances_km = distances_m.map(lambda distance_m: distance_m / 1000)
event_counts = st.dictionaries(st.sampled_from(EventType), st.integers(0, 100))


def score_day(trip_distances_m, grade=Grade.D):
    allowance, day_points = DayAllowance(), []
    for distance_m in trip_distances_m:
        distance_km = distance_m / 1000
        points = calculate_trip_points(distance_km=distance_km, grade=grade, allowance=allowance)
        day_points.append(points)
        allowance = DayAllowance(
            distance_km=allowance.distance_km + distance_km,
            base_points=allowance.base_points + points.base,
        )
    return day_points


@pytest.mark.parametrize(
    ("counts", "distance_km", "expected"),
    [
        ({"hardBrake": 1}, 5, 96),
        ({"suddenStart": 1, "hardAccel": 1, "hardBrake": 1, "speeding": 1}, 10, 89),
        ({"hardAccel": 1}, 20, 99),
        ({"hardBrake": 30}, 10, 0),
    ],
)
def test_safety_score_follows_the_formula(counts, distance_km, expected):
    assert calculate_safety_score(event_counts=counts, distance_km=distance_km) == expected


@given(event_counts, distances_km, st.sampled_from(EventType))
def test_another_event_never_raises_the_safety_score(counts, distance_km, event_type):
    more_counts = counts | {event_type: counts.get(event_type, 0) + 1}

    score = calculate_safety_score(event_counts=counts, distance_km=distance_km)
    lower_score = calculate_safety_score(event_counts=more_counts, distance_km=distance_km)

    assert 0 <= lower_score <= score <= 100


def test_car_emissions_rise_2_percent_per_event_per_10_km():
    emissions = calculate_emissions(mode=TripMode.CAR, distance_km=20, event_count=4)

    assert (emissions.co2_g, emissions.harsh_driving_co2_g) == (3994, 154)


@pytest.mark.parametrize(("mode", "expected_g"), [(TripMode.TRANSIT, 400), (TripMode.OTHER, 0)])
def test_emissions_of_10_km_without_a_car(mode, expected_g):
    assert calculate_emissions(mode=mode, distance_km=10, event_count=0).co2_g == expected_g


@given(distances_km, st.integers(0, 100))
def test_eco_score_depends_only_on_the_mode(distance_km, event_count):
    eco_scores = [
        calculate_emissions(mode=mode, distance_km=distance_km, event_count=count).eco_score
        for mode, count in [(TripMode.CAR, event_count), (TripMode.TRANSIT, 0), (TripMode.OTHER, 0)]
    ]

    assert eco_scores == [0, 79, 100]


@pytest.mark.parametrize(
    ("safety_score", "expected"),
    [(90, "A"), (89, "B"), (80, "B"), (79, "C"), (70, "C"), (69, "D"), (0, "D"), (None, "D")],
)
def test_grade_follows_the_safety_score(safety_score, expected):
    assert calculate_grade(safety_score=safety_score, lifetime_car_distance_km=50) == expected


def test_grade_is_d_below_50_km_by_car():
    assert calculate_grade(safety_score=100, lifetime_car_distance_km=49.999) == "D"


@pytest.mark.parametrize(("distance_m", "expected"), [(500, 1), (2499, 2), (2500, 3)])
def test_base_points_round_half_up(distance_m, expected):
    assert score_day([distance_m])[0].base == expected


@pytest.mark.parametrize(("grade", "expected"), [("A", 19), ("B", 9), ("C", 3), ("D", 0)])
def test_grade_bonus_rounds_down(grade, expected):
    assert score_day([19_000], grade)[0].grade_bonus == expected


def test_daily_cap_covers_the_base_only():
    assert score_day([90_000, 70_000], Grade.A)[1] == TripPoints(
        base=10, grade_bonus=10, distance_bonus=40
    )


@given(st.lists(distances_m, max_size=20))
def test_base_points_of_a_day_never_exceed_100(trip_distances_m):
    assert sum(points.base for points in score_day(trip_distances_m)) <= 100


@given(st.lists(distances_m, min_size=1, max_size=20))
def test_distance_bonus_does_not_depend_on_how_the_day_is_split(trip_distances_m):
    [single_trip] = score_day([sum(trip_distances_m)])

    bonuses = [points.distance_bonus for points in score_day(trip_distances_m)]

    assert sum(bonuses) == single_trip.distance_bonus
