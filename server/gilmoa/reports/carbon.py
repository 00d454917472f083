"""The eco-driving carbon report of a period."""

from gilmoa.reports.schemas import CarbonSummary, ModeEmissions, TransitSuggestion
from gilmoa.reports.totals import TripTotals
from gilmoa.scoring.mode import TripMode
from gilmoa.scoring.rounding import round_half_up
from gilmoa.scoring.scores import (
    CO2_G_PER_KM,
    calculate_car_co2_g,
    calculate_emissions,
    calculate_saved_co2_g,
)

# One working day in five.
SUGGESTED_TRANSIT_SHARE = 0.2
ECO_SCORE_BY_MODE = {
    mode: calculate_emissions(mode=mode, distance_km=1, event_count=0).eco_score
    for mode in TripMode
}


def build_carbon_summary(totals: TripTotals) -> CarbonSummary:
    co2_g = sum(totals.co2_g.values())
    is_car_only = totals.distances_km[TripMode.CAR] == totals.distance_km
    saved_co2_g = calculate_saved_co2_g(distance_km=totals.distance_km, co2_g=co2_g)
    return CarbonSummary(
        co2_g=co2_g,
        all_by_car_co2_g=calculate_car_co2_g(totals.distance_km),
        # Each trip's grams are rounded, and that remainder is not a saving.
        saved_co2_g=0 if is_car_only else saved_co2_g,
        harsh_driving_co2_g=totals.harsh_driving_co2_g,
        modes=[
            ModeEmissions(
                mode=mode,
                distance_km=totals.distances_km[mode],
                co2_g=totals.co2_g[mode],
                co2_g_per_km=CO2_G_PER_KM[mode],
                eco_score=ECO_SCORE_BY_MODE[mode],
            )
            for mode in TripMode
        ],
        suggestion=_suggest_transit(totals),
    )


def _suggest_transit(totals: TripTotals) -> TransitSuggestion | None:
    distance_km = round(totals.distances_km[TripMode.CAR] * SUGGESTED_TRANSIT_SHARE, 1)
    if not distance_km or totals.eco_average is None:
        return None
    transit = calculate_emissions(mode=TripMode.TRANSIT, distance_km=distance_km, event_count=0)
    # The car distance that it replaces has the eco score 0.
    eco_gain = transit.eco_score * distance_km / totals.distance_km
    return TransitSuggestion(
        distance_km=distance_km,
        saved_co2_g=calculate_saved_co2_g(distance_km=distance_km, co2_g=transit.co2_g),
        eco_score=round_half_up(totals.eco_average + eco_gain),
    )
