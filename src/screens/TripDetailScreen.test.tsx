import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDefaultApiServer, Refusal } from '../../test/apiServer';
import { buildDrivingEvent, buildTripDetail } from '../../test/apiServer/routes/trips';
import { advanceTime, renderApp } from '../../test/renderApp';

const TRANSIT_TRIP = buildTripDetail({
  mode: 'transit',
  safetyScore: null,
  ecoScore: 79,
  co2G: 736,
  harshDrivingCo2G: 0,
  savedCo2G: 2797,
  events: [],
});

async function renderTrip(overrides = {}) {
  const server = createDefaultApiServer();
  server.handle('get', '/trips/{id}', () => buildTripDetail(overrides));
  server.handle('patch', '/trips/{id}/mode', () => TRANSIT_TRIP);
  const app = await renderApp('/trips/trip-1', { server });
  await screen.findByRole('button', { name: 'Delete trip' });
  return app;
}

async function confirmDeletion() {
  await userEvent.press(screen.getByRole('button', { name: 'Delete trip' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));
}

it('marks an event on the map and says what it cost', async () => {
  await renderTrip();

  expect(screen.getByRole('img', { name: /^Hard braking, 8:19/ })).toBeVisible();
  expect(screen.getByText(/60 → 44 km\/h/)).toBeVisible();
  expect(screen.getByText('−2.2')).toBeVisible();
});

it('shows the small penalty of an event on a long trip', async () => {
  await renderTrip({ events: [buildDrivingEvent({ type: 'speeding', penalty: 0.03 })] });

  expect(screen.getByText('−0.03')).toBeVisible();
});

it('lists more than five events on request', async () => {
  const minutes = [10, 11, 12, 13, 14, 15, 16];
  const times = minutes.map((minute) => `2027-01-11T08:${minute}:00+09:00`);
  await renderTrip({ events: times.map((t) => buildDrivingEvent({ t })) });

  await userEvent.press(screen.getByRole('button', { name: 'Show all 7' }));

  expect(screen.getAllByText('Hard braking')).toHaveLength(7);
});

it('explains base points that the daily cap reduced', async () => {
  const pointsBreakdown = { ...buildTripDetail().pointsBreakdown, base: 3, isBaseCapped: true };
  await renderTrip({ pointsBreakdown });

  expect(screen.getByText('You reached the daily limit of 100 P')).toBeVisible();
});

it('shows the re-scored trip after a mode change', async () => {
  await renderTrip();

  await userEvent.press(screen.getByRole('radio', { name: 'Transit' }));

  expect(await screen.findByRole('img', { name: 'Eco 79' })).toBeVisible();
  expect(screen.getByText('You saved 2.8 kg of CO₂ by not driving.')).toBeVisible();
  expect(screen.queryByText('Hard braking')).toBeNull();
});

it('keeps the mode and shows the message when the change is refused', async () => {
  const { server } = await renderTrip();
  server.refuse('patch', '/trips/{id}/mode', new Refusal(409, 'mode_change_expired', 'Too late.'));

  await userEvent.press(screen.getByRole('radio', { name: 'Transit' }));

  expect(await screen.findByText('Too late.')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Car' })).toBeChecked();
});

it('disables the mode control after its deadline and says why', async () => {
  await renderTrip({ modeEditableUntil: '2027-01-10T08:47:00+09:00' });

  expect(screen.getByRole('radio', { name: 'Transit' })).toBeDisabled();
  expect(screen.getByText('The time to change this ended on Jan 10.')).toBeVisible();
});

it('names the points that a deletion takes back before it deletes', async () => {
  const { server } = await renderTrip();

  await userEvent.press(screen.getByRole('button', { name: 'Delete trip' }));

  expect(await screen.findByText(/the 36 P it earned are taken back/)).toBeOnTheScreen();
  expect(server.listRequests('delete', '/trips/{id}')).toEqual([]);
});

it('leaves the screen after deleting the trip', async () => {
  const { server, getPathname } = await renderTrip();

  await confirmDeletion();

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(server.listRequests('delete', '/trips/{id}')).toMatchObject([{ path: { id: 'trip-1' } }]);
});

it('shows a failed deletion in the sheet', async () => {
  const { server } = await renderTrip();
  server.refuse('delete', '/trips/{id}');

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent('The server failed.');
});

it('gives the reason of a rejected trip instead of its scores', async () => {
  await renderTrip({
    state: 'rejected',
    rejectionReason: 'tooShort',
    safetyScore: null,
    route: [],
  });

  expect(screen.getByText(/at least 0.5 km and lasts 2 minutes/)).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('says that a deleted trip is gone', async () => {
  const server = createDefaultApiServer();
  server.refuse('get', '/trips/{id}', new Refusal(404, 'trip_not_found', 'Not found.'));

  await renderApp('/trips/trip-1', { server });

  expect(await screen.findByText('This trip is no longer here')).toBeVisible();
});

it('shows an opened trip offline after a restart', async () => {
  await renderTrip();
  await advanceTime(2_000);
  screen.unmount();

  await renderApp('/trips/trip-1', {
    prepare: ({ services }) => services.connectivity.setOnline(false),
  });

  expect(await screen.findByText('18.4 km')).toBeVisible();
});

it('evicts the oldest of more than ten cached trips', async () => {
  const prepare = ({ queryClient }) => {
    for (let updatedAt = 1; updatedAt <= 10; updatedAt++) {
      queryClient.setQueryData(['trip', `old-${updatedAt}`], buildTripDetail(), { updatedAt });
    }
  };

  const { runtime } = await renderApp('/trips/trip-1', { prepare });
  await screen.findByRole('button', { name: 'Delete trip' });

  expect(runtime.queryClient.getQueriesData({ queryKey: ['trip'] })).toHaveLength(10);
  expect(runtime.queryClient.getQueryData(['trip', 'old-1'])).toBeUndefined();
});

it('removes the route of a deleted trip from the phone', async () => {
  const { runtime, getPathname } = await renderTrip();

  await confirmDeletion();
  await waitFor(() => expect(getPathname()).toBe('/'));

  expect(runtime.queryClient.getQueryData(['trip', 'trip-1'])).toBeUndefined();
});
