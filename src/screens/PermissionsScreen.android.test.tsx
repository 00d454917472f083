import { screen, userEvent } from '@testing-library/react-native';

import { FRESH_INSTALL_PERMISSIONS } from '../../dev/fakes/permissions';
import { renderApp } from '../../test/renderApp';

it('leads to Home without a prompt when the disclosure is declined', async () => {
  const { services, getPathname } = await renderApp('/permissions', {
    permissions: FRESH_INSTALL_PERMISSIONS,
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  expect(getPathname()).toBe('/');
  expect(await services.permissions.getSnapshot()).toEqual(FRESH_INSTALL_PERMISSIONS);
});
