import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createDefaultApiServer } from '../../test/apiServer';
import { advanceTime, renderApp } from '../../test/renderApp';
import { postDraftAtom } from '../state/community';

async function openEditor({ server = createDefaultApiServer(), permissions = {} } = {}) {
  return renderApp('/posts/new', {
    server,
    prepare: async ({ services: { photoPicker } }) => {
      await photoPicker.permissions.set({ camera: true, library: true, ...permissions });
      photoPicker.createFormPart = async (uri) => new Blob([uri]);
    },
  });
}

function createFailingServer() {
  const server = createDefaultApiServer();
  server.refuse('post', '/posts');
  return server;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

async function writePost(body = 'Smooth ride.') {
  await userEvent.paste(await screen.findByLabelText('Your post'), body);
}

function listSentForms(server) {
  return server.listRequests('post', '/posts').map(({ body }) => body);
}

it('publishes the topic, text and photos', async () => {
  const { server } = await openEditor();
  await writePost();
  await userEvent.press(screen.getByRole('radio', { name: 'Transit' }));
  await pressButton('Library');

  await pressButton('Publish · +10 P');

  const [form] = listSentForms(server);
  expect([form.get('topic'), form.get('body')]).toEqual(['transit', 'Smooth ride.']);
  expect(form.getAll('photos')).toHaveLength(2);
});

it('returns to the feed with the earned points and an empty draft', async () => {
  const { getPathname, runtime } = await openEditor();
  await writePost();

  await pressButton('Publish · +10 P');

  expect(await screen.findByText('Posted · +10 P')).toBeVisible();
  expect(getPathname()).toBe('/community');
  expect(runtime.store.get(postDraftAtom)).toEqual({ body: '', photoUris: [] });
});

it.each([
  ['blank', ' \n'],
  ['over 2,000 characters', 'a'.repeat(2001)],
])('does not publish text that is %s', async (_, body) => {
  await openEditor();

  await writePost(body);

  expect(screen.getByRole('button', { name: /^Publish/ })).toBeDisabled();
});

it('shows the upload progress', async () => {
  const server = createDefaultApiServer();
  const { httpAdapter } = server.transport;
  server.transport.httpAdapter = (config) => {
    if (!config.onUploadProgress) return httpAdapter(config);
    config.onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  };
  await openEditor({ server });
  await writePost();
  await pressButton('Camera');

  await pressButton('Publish · +10 P');

  expect(await screen.findByText('Uploading 40%')).toBeVisible();
});

it('keeps the draft after a failure', async () => {
  await openEditor({ server: createFailingServer() });
  await writePost();

  await pressButton('Publish · +10 P');

  expect(await screen.findByText(/The server failed\.\sNot posted/)).toBeVisible();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Smooth ride.');
});

it('retries an unchanged draft with the same id', async () => {
  const { server } = await openEditor({ server: createFailingServer() });
  await writePost();

  await pressButton('Publish · +10 P');
  await pressButton('Publish · +10 P');

  const [firstForm, secondForm] = listSentForms(server);
  expect(secondForm.get('id')).toBe(firstForm.get('id'));
});

it('sends an edited draft with a new id', async () => {
  const { server } = await openEditor({ server: createFailingServer() });
  await writePost();
  await pressButton('Publish · +10 P');

  await writePost('Very smooth ride.');
  await pressButton('Publish · +10 P');

  const [firstForm, secondForm] = listSentForms(server);
  expect(secondForm.get('id')).not.toBe(firstForm.get('id'));
});

it('restores the draft after a restart', async () => {
  await openEditor();
  await writePost();
  await pressButton('Camera');
  screen.unmount();

  await openEditor();

  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('Smooth ride.');
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
});

it('clears the draft at sign-out', async () => {
  const { runtime } = await openEditor();
  await writePost();

  await act(() => runtime.session.signOut());

  expect(runtime.store.get(postDraftAtom).body).toBe('');
});

it('discards the draft after a confirmation', async () => {
  await openEditor();
  await writePost();

  await pressButton('Discard draft');
  await screen.findByText('Discard this draft?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await advanceTime(1_000);

  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('');
});

it('takes no more than four photos', async () => {
  await openEditor();

  for (const source of ['Camera', 'Library', 'Library']) await pressButton(source);

  expect(screen.getByText('4 / 4')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
});

it('removes a photo', async () => {
  await openEditor();
  await pressButton('Library');

  await pressButton('Remove photo 1');

  expect(screen.getByText('1 / 4')).toBeVisible();
});

it('drops a photo whose file is gone and says so', async () => {
  await openEditor();
  await pressButton('Camera');

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText(/no longer on this phone/)).toBeVisible();
  expect(screen.getByText('0 / 4')).toBeVisible();
});

it('explains a photo that cannot be opened', async () => {
  const { services } = await openEditor();
  jest.spyOn(services.photoPicker, 'pickPhotos').mockRejectedValue(new Error('Decoding failed'));

  await pressButton('Library');

  expect(await screen.findByText(/couldn't open that photo/)).toBeVisible();
});

it('hides only the library when it was refused earlier', async () => {
  await openEditor({ permissions: { library: false } });

  expect(await screen.findByRole('button', { name: 'Camera' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
});

it('hides only the camera when its prompt is refused', async () => {
  const { services } = await openEditor();
  await screen.findByRole('button', { name: 'Camera' });
  await services.photoPicker.permissions.set({ camera: false, library: true });

  await pressButton('Camera');

  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Library' })).toBeVisible();
});
