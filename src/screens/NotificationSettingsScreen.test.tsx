import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { renderApp } from '../../test/renderApp';

const URL = '/settings/notifications';

const findEventSwitch = () => screen.findByRole('switch', { name: 'Event and benefit news' });

it.each([
  ['Allow notifications', true],
  ['Open Settings', false],
])('turns notifications on with "%s"', async (name, canAskAgain) => {
  await renderApp(URL, { permissions: { notifications: { status: 'denied', canAskAgain } } });

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(await screen.findByText('Notifications are on')).toBeVisible();
});

it('saves the opt-in to event news and confirms it with the date', async () => {
  const { server } = await renderApp(URL);

  fireEvent(await findEventSwitch(), 'valueChange', true);

  expect(await screen.findByText('You agreed to event news on Jan 11, 2027.')).toBeVisible();
  expect(server.listRequests('put', '/notifications/preferences')[0].body).toEqual({
    isEventNewsEnabled: true,
  });
});

it('turns the switch back off when saving fails', async () => {
  const server = createDefaultApiServer();
  server.refuse('put', '/notifications/preferences');
  await renderApp(URL, { server });

  fireEvent(await findEventSwitch(), 'valueChange', true);

  expect(await screen.findByText('The server failed.')).toBeVisible();
  expect(await screen.findByRole('switch', { name: /Event/, checked: false })).toBeVisible();
});

it('requests the permission with the opt-in to event news', async () => {
  const notifications = { status: 'undetermined', canAskAgain: true };
  await renderApp(URL, { permissions: { notifications } });

  fireEvent(await findEventSwitch(), 'valueChange', true);

  expect(await screen.findByText('Notifications are on')).toBeVisible();
});
