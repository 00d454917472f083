import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { renderApp } from '../../test/renderApp';
import { bufferTrip, buildPendingTrip } from '../../test/tracking/pendingTrips';

it('lists location, restart, reset and support in that order', async () => {
  await renderApp('/troubleshooting');

  const steps = await screen.findAllByText(/^(Turn on location|Restart the|Reset app|Contact sup)/);

  expect(steps.map((step) => step.props.children)).toEqual([
    'Turn on location',
    'Restart the app',
    'Reset app data',
    'Contact support',
  ]);
});

it('opens the permission flow for a missing location permission', async () => {
  const { getPathname } = await renderApp('/troubleshooting', {
    permissions: { location: { status: 'whenInUse', canAskAgain: true } },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Fix: Location' }));

  expect(getPathname()).toBe('/permissions');
});

it('resumes paused tracking', async () => {
  await renderApp('/troubleshooting', { prepare: ({ tracker }) => tracker.setPaused(true) });

  await userEvent.press(await screen.findByRole('button', { name: 'Resume: Tracking' }));

  expect(await screen.findByText('Ready to track')).toBeVisible();
});

it('reports a server that does not answer although the phone is online', async () => {
  const server = createDefaultApiServer();
  server.refuse('get', '/me');

  await renderApp('/troubleshooting', { server });

  expect(await screen.findByText("Can't reach Gilmoa")).toBeVisible();
});

it('opens the Trips tab for a trip that cannot be sent again', async () => {
  const { getPathname } = await renderApp('/troubleshooting', {
    prepare: (runtime) => bufferTrip(runtime, buildPendingTrip({ refusalMessage: 'Too long.' })),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'View: Unsent trips' }));

  expect(getPathname()).toBe('/trips');
});
