import { screen, userEvent } from '@testing-library/react-native';

import { createDefaultApiServer } from '../../test/apiServer';
import { advanceTime, renderApp } from '../../test/renderApp';
import { supportDraftAtom } from '../state/support';

async function sendRequest(server = createDefaultApiServer()) {
  await renderApp('/support', {
    server,
    permissions: { motion: { status: 'denied', canAskAgain: false } },
  });
  await userEvent.paste(await screen.findByLabelText('What happened?'), 'A trip is missing');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  return server;
}

function createFailingServer() {
  const server = createDefaultApiServer();
  server.refuse('post', '/support');
  return server;
}

it('attaches the diagnostics to the description', async () => {
  const server = await sendRequest();

  expect(server.listRequests('post', '/support')[0].body).toMatchObject({
    body: 'A trip is missing',
    diagnostics: { locationPermission: 'always', motionPermission: 'denied', unsentTripCount: 0 },
  });
});

it('opens the ticket after sending', async () => {
  await sendRequest();

  expect(await screen.findByText('Waiting for reply')).toBeVisible();
});

it('keeps the description when sending fails', async () => {
  await sendRequest(createFailingServer());

  expect(await screen.findByText('The server failed.')).toBeVisible();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('A trip is missing');
});

it('sends the same ticket id again after a failure', async () => {
  const server = await sendRequest(createFailingServer());
  await screen.findByText('The server failed.');

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  const [firstRequest, secondRequest] = server.listRequests('post', '/support');
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

it('sends the same ticket id again after a restart', async () => {
  const server = await sendRequest(createFailingServer());
  await screen.findByText('The server failed.');
  screen.unmount();
  await renderApp('/support', { server });

  await userEvent.press(await screen.findByRole('button', { name: 'Send' }));

  const [firstRequest, secondRequest] = server.listRequests('post', '/support');
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

it('keeps what is typed while the request runs', async () => {
  const server = createDefaultApiServer();
  server.handle('post', '/support', async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, 5_000));
    return { ...body, status: 'open', replies: [], createdAt: '2027-01-11T01:00:00Z' };
  });
  const { runtime } = await renderApp('/support', { server });
  await userEvent.paste(await screen.findByLabelText('What happened?'), 'A trip is missing');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  await userEvent.paste(screen.getByLabelText('What happened?'), 'Two trips are missing');
  await advanceTime(5_000);

  expect(runtime.store.get(supportDraftAtom).body).toBe('Two trips are missing');
});
