import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act } from 'react';

import { FRESH_INSTALL_PERMISSIONS, GRANTED_PERMISSIONS } from '../../dev/fakes/permissions';
import { mockAppState } from '../../test/appState';
import { advanceTime, renderApp } from '../../test/renderApp';
import { hasSeenPermissionsAtom } from '../state/permissions';

function renderAfterSignIn(permissions = FRESH_INSTALL_PERMISSIONS) {
  return renderApp('/', {
    permissions,
    prepare: async ({ store }) => store.set(hasSeenPermissionsAtom, false),
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

describe('after sign-in', () => {
  it('discloses background collection before any prompt', async () => {
    const { services } = await renderAfterSignIn();

    expect(await screen.findByText(/even when the app is closed or not in use/)).toBeVisible();
    expect(await services.permissions.getSnapshot()).toEqual(FRESH_INSTALL_PERMISSIONS);
  });

  it('asks for When In Use, then Always, then motion, one prompt per press', async () => {
    const { services } = await renderAfterSignIn();
    const statuses = [];

    for (let pressCount = 0; pressCount < 3; pressCount++) {
      await pressButton('Continue');
      const { location, motion } = await services.permissions.getSnapshot();
      statuses.push([location.status, motion.status]);
    }

    expect(statuses).toEqual([
      ['whenInUse', 'undetermined'],
      ['always', 'undetermined'],
      ['always', 'granted'],
    ]);
  });

  it('leads to Home with tracking on', async () => {
    const { runtime, getPathname } = await renderAfterSignIn();

    for (const name of ['Continue', 'Continue', 'Continue', 'Done']) await pressButton(name);

    expect(getPathname()).toBe('/');
    expect(runtime.tracker.getSnapshot().state).toEqual({ status: 'idle' });
  });

  it('offers no way around the system prompt', async () => {
    await renderAfterSignIn();

    await screen.findByRole('button', { name: 'Continue' });

    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });

  it('leads to Home on "Not now" once the prompt was declined', async () => {
    const { getPathname } = await renderAfterSignIn({
      ...FRESH_INSTALL_PERMISSIONS,
      location: { status: 'denied', canAskAgain: false },
    });

    await pressButton('Not now');

    expect(getPathname()).toBe('/');
  });

  it('offers "Not now" when the system showed no prompt', async () => {
    const { services } = await renderAfterSignIn();
    jest.spyOn(services.permissions, 'requestForegroundLocation').mockResolvedValue();

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Not now' })).toBeVisible();
  });

  it('is skipped when nothing is missing', async () => {
    const { getPathname } = await renderAfterSignIn(GRANTED_PERMISSIONS);

    expect(getPathname()).toBe('/');
  });
});

describe('without a prompt to show', () => {
  it.each([
    [{ location: { status: 'denied', canAskAgain: false } }, /choose “Always”/],
    [{ location: { status: 'whenInUse', canAskAgain: false } }, /choose “Always”/],
    [{ location: { status: 'approximate', canAskAgain: false } }, /turn on “Precise Location”/],
    [{ motion: { status: 'denied', canAskAgain: false } }, /turn on “Motion & Fitness”/],
    [{ isLocationServiceEnabled: false }, /turn on Location Services/],
  ])('names the setting to change for %j', async (permissions, expectedInstruction) => {
    await renderApp('/permissions', { permissions });

    expect(await screen.findByText(expectedInstruction)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  });

  it('recovers on return from Settings', async () => {
    const setAppState = mockAppState();
    const { services } = await renderApp('/permissions', {
      permissions: { location: { status: 'denied', canAskAgain: false } },
    });
    const openSettings = jest.spyOn(services.permissions, 'openSettings').mockResolvedValue();
    await pressButton('Open Settings');
    await services.permissions.update(GRANTED_PERMISSIONS);

    await act(async () => setAppState('active'));

    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(await screen.findByRole('button', { name: 'Done' })).toBeVisible();
  });
});

it('marks which permissions are allowed', async () => {
  await renderApp('/permissions', {
    permissions: { location: { status: 'whenInUse', canAskAgain: true } },
  });

  expect(await screen.findByLabelText('Precise location: allowed')).toBeVisible();
  expect(screen.getByLabelText('Background location: not allowed')).toBeVisible();
});

it('works offline', async () => {
  const { services } = await renderAfterSignIn();
  await act(async () => services.connectivity.setOnline(false));

  await pressButton('Continue');

  expect(await screen.findByText(/is called “Always”/)).toBeVisible();
});

it('offers notifications once tracking works', async () => {
  const { services } = await renderApp('/permissions', {
    permissions: { notifications: { status: 'undetermined', canAskAgain: true } },
  });

  await pressButton('Turn on');

  expect((await services.permissions.getSnapshot()).notifications.status).toBe('granted');
});

it('returns to the screen that opened it', async () => {
  const { getPathname } = await renderApp('/trips');
  await act(async () => router.push('/permissions'));

  await pressButton('Done');

  expect(getPathname()).toBe('/trips');
});
