import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { buildTripListItem, buildTripPage } from '../../test/apiServer/routes/trips';
import { advanceTime, renderApp } from '../../test/renderApp';
import { bufferTrip, buildPendingTrip } from '../../test/tracking/pendingTrips';

const EMPTY_TEXT = "No trips yet — start moving and we'll log it.";

function createServer(page = buildTripPage()) {
  const server = createDefaultApiServer();
  server.handle('get', '/trips', () => page);
  server.refuse('post', '/trips/{id}/points');
  return server;
}

function renderTrips(items, days = []) {
  return renderApp('/trips', { server: createServer(buildTripPage({ items, days })) });
}

async function renderFirstOfTwoPages() {
  const server = createServer();
  server.handle('get', '/trips', async ({ query }) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return query.cursor
      ? buildTripPage({ items: [buildTripListItem({ id: 'trip-2', distanceKm: 7 })] })
      : buildTripPage({ items: [buildTripListItem()], nextCursor: 'page-2' });
  });
  const app = await renderApp('/trips', { server });
  await screen.findByText('18.4 km · 41 min');
  return app;
}

function renderPendingTrip(overrides = {}, server = createServer()) {
  const prepare = (runtime) => bufferTrip(runtime, buildPendingTrip(overrides));
  return renderApp('/trips', { server, prepare });
}

it('links the empty state to troubleshooting', async () => {
  const { getPathname } = await renderTrips([]);
  expect(await screen.findByText(EMPTY_TEXT)).toBeVisible();

  await userEvent.press(screen.getByRole('button', { name: 'Trips not showing up?' }));

  expect(getPathname()).toBe('/troubleshooting');
});

it('shows the mode, distance, duration, points and safety score of a trip', async () => {
  await renderTrips([buildTripListItem()]);

  const name = /^Car, 18.4 km · 41 min, 8:06 – 8:47\sAM, \+36 P, Safety 98$/;
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it("heads a day with the server's totals, which include trips of later pages", async () => {
  const totals = { date: '2027-01-11', distanceKm: 54, pointsAwarded: 128 };
  await renderTrips([buildTripListItem()], [totals]);

  expect(await screen.findByText('54.0 km · +128 P')).toBeVisible();
});

it('says why a rejected trip was not counted', async () => {
  await renderTrips([buildTripListItem({ state: 'rejected', rejectionReason: 'locationJump' })]);

  expect(await screen.findByRole('button', { name: /^Not counted.*GPS jumped$/ })).toBeVisible();
});

it('opens a trip', async () => {
  const { getPathname } = await renderTrips([buildTripListItem()]);

  await userEvent.press(await screen.findByRole('button', { name: /^Car, 18.4 km/ }));

  expect(getPathname()).toBe('/trips/trip-1');
});

it('continues a day on the next page under one heading', async () => {
  await renderFirstOfTwoPages();

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('7.0 km · 41 min')).toBeVisible();
  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
});

it('loads the next page if the end is reached during a refresh', async () => {
  const { runtime } = await renderFirstOfTwoPages();
  void runtime.queryClient.invalidateQueries();
  await advanceTime(0);

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('7.0 km · 41 min')).toBeVisible();
});

it('shows a trip that is still on the phone as uploading', async () => {
  await renderPendingTrip();

  expect(await screen.findByRole('button', { name: /^4.2 km · 12 min.*Uploading…/ })).toBeVisible();
});

it('shows a trip once if the server scored it but its response was lost', async () => {
  const server = createServer(buildTripPage({ items: [buildTripListItem({ id: 'pending-1' })] }));
  await renderPendingTrip({}, server);

  expect(await screen.findByText('18.4 km · 41 min')).toBeVisible();
  expect(screen.queryByText('Uploading…')).toBeNull();
});

it('keeps an uploaded trip on screen until the list has reloaded', async () => {
  const { server, runtime } = await renderPendingTrip();
  await screen.findByText('Uploading…');
  server.handle('post', '/trips/{id}/points', () => {});
  server.handle('get', '/trips', () => new Promise(() => {}));

  await act(() => runtime.tracker.uploadPendingTrips());
  await advanceTime(0);

  expect(runtime.tracker.getSnapshot().pendingTrips).toEqual([]);
  expect(screen.getByText('Uploading…')).toBeVisible();
});

it('discards a refused trip after showing the reason', async () => {
  await renderPendingTrip({ refusalMessage: 'This trip is over the limit.' });
  await userEvent.press(await screen.findByRole('button', { name: /Not sent/ }));
  expect(await screen.findByText('This trip is over the limit.')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Discard trip' }));

  expect(await screen.findByText(EMPTY_TEXT)).toBeVisible();
});

it("says that the list failed to load while it shows only the phone's trips", async () => {
  const server = createServer();
  server.refuse('get', '/trips');

  await renderPendingTrip({}, server);

  expect(await screen.findByText("Couldn't refresh")).toBeVisible();
});
