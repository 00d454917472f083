import { detectTrips } from './detectTrips';
import { SCENARIOS } from './scenarios';

it.each([
  ['drive', [5]],
  ['shortMove', []],
  ['hardBrake', [5]],
  ['subwayRide', [6.7]],
])('the %s scenario gives trips of %j km', async (name, expectedDistancesKm) => {
  const { trips } = await detectTrips(SCENARIOS[name]());

  expect(trips.map((trip) => Number(trip.distanceKm.toFixed(1)))).toEqual(expectedDistancesKm);
});
