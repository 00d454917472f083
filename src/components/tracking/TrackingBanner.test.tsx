import { act, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { TrackingBanner } from './TrackingBanner';

const LOCATION_DENIED = { location: { status: 'denied', canAskAgain: false } };
const MOTION_DENIED = { motion: { status: 'denied', canAskAgain: false } };

function renderBanner(options = {}) {
  return renderApp('/', { ...options, routes: { index: TrackingBanner, permissions: () => null } });
}

async function renderWithFullStorage() {
  const { services, runtime } = await renderBanner();
  const write = jest
    .spyOn(services.trackBuffer, 'saveRecording')
    .mockRejectedValue(new Error('Full'));
  await advanceTime(1_000);
  await act(() => runtime.tracker.tick());
  return write;
}

it('renders nothing while tracking works', async () => {
  await renderBanner();

  expect(screen.queryByText(/Tracking off/)).toBeNull();
});

it.each([
  [LOCATION_DENIED, 'Allow location “Always” to log trips.'],
  [{ location: { status: 'whenInUse' } }, 'Allow location “Always” to log trips.'],
  [{ location: { status: 'approximate' } }, 'Allow precise location to log trips.'],
  [{ isLocationServiceEnabled: false }, "Turn on your phone's location to log trips."],
])('says "Tracking off" and why for %j', async (permissions, expectedMessage) => {
  await renderBanner({ permissions });

  expect(await screen.findByText('Tracking off')).toBeVisible();
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('says that GPS still records when only motion is refused', async () => {
  await renderBanner({ permissions: MOTION_DENIED });

  expect(await screen.findByText('Tracking off for motion')).toBeVisible();
  expect(screen.getByText(/GPS still records/)).toBeVisible();
});

it('does not say that GPS records when location is refused too', async () => {
  await renderBanner({ permissions: { ...LOCATION_DENIED, ...MOTION_DENIED } });

  expect(await screen.findByText('Tracking off')).toBeVisible();
  expect(screen.queryByText(/GPS still records/)).toBeNull();
});

it('opens the permission flow on Fix', async () => {
  const { getPathname } = await renderBanner({ permissions: LOCATION_DENIED });

  await userEvent.press(await screen.findByRole('button', { name: 'Fix' }));

  expect(getPathname()).toBe('/permissions');
});

it('resumes paused tracking', async () => {
  const { runtime } = await renderBanner({
    prepare: ({ tracker }) => tracker.setPaused(true),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Resume' }));

  expect(runtime.tracker.getSnapshot().state).toEqual({ status: 'idle' });
});

it('warns while trips cannot be stored', async () => {
  await renderWithFullStorage();

  expect(await screen.findByText("Trips can't be saved")).toBeVisible();
});

it('clears the storage warning when a retry succeeds', async () => {
  const write = await renderWithFullStorage();
  write.mockRestore();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(screen.queryByText("Trips can't be saved")).toBeNull();
});
