import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildParkingSpot } from '../../test/apiServer/routes/trips';
import { renderApp } from '../../test/renderApp';
import { bufferTrip, buildPendingTrip } from '../../test/tracking/pendingTrips';

const SAVED_PIN = { name: 'Your parked car' };
const UNCONFIRMED_PIN = { name: 'End of your latest trip, unconfirmed' };

async function renderParking(pendingTrip = null) {
  const server = createDefaultApiServer();
  server.handle('get', '/parking', () => ({ spot: buildParkingSpot() }));
  server.refuse('post', '/trips/{id}/points');
  const prepare = async (runtime) => pendingTrip && bufferTrip(runtime, pendingTrip);
  const app = await renderApp('/parking', { server, prepare });
  await screen.findByRole('img', SAVED_PIN);
  return app;
}

it('says how a spot gets saved while there is none', async () => {
  await renderApp('/parking');

  expect(await screen.findByText('No parking spot yet')).toBeVisible();
});

it('shows when the car was parked', async () => {
  await renderParking();

  expect(screen.getByText(/^Today · 8:47\sAM$/)).toBeVisible();
});

it('keeps the pin while offline', async () => {
  const { services, runtime } = await renderParking();

  await act(async () => {
    services.connectivity.setOnline(false);
    await runtime.queryClient.invalidateQueries();
  });

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByRole('img', SAVED_PIN)).toBeVisible();
});

it('adds an unconfirmed marker at the end of a newer pending trip', async () => {
  await renderParking(buildPendingTrip());

  expect(screen.getByRole('img', UNCONFIRMED_PIN)).toBeVisible();
});

it.each([
  ['an older trip', { endMs: Date.parse('2027-01-11T07:00:00+09:00') }],
  ['a bicycle ride', { isCyclingDominant: true }],
])('adds no unconfirmed marker for %s', async (_, overrides) => {
  await renderParking(buildPendingTrip(overrides));

  expect(screen.queryByRole('img', UNCONFIRMED_PIN)).toBeNull();
});

it('opens directions to the spot', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderParking();

  await userEvent.press(screen.getByRole('button', { name: 'Directions' }));

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining('37.5252,126.9255'));
});

it('says when no maps app can open the directions', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await renderParking();

  await userEvent.press(screen.getByRole('button', { name: 'Directions' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't open a maps app/);
});
