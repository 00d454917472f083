import { expect, test } from './support/fixtures';

const LOCATION_DENIED = { location: { status: 'denied', canAskAgain: false } };

test('with location refused, Home shows "Tracking off" and Rewards and Community still work', async ({
  api,
  phone,
}) => {
  await phone.openSignedIn('/', { permissions: LOCATION_DENIED });
  const fetchFirstItem = async (path) =>
    (await (await api.get(path, { headers: phone.authorization })).json()).items[0];

  await expect(phone.getText('Tracking off')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Fix' })).toBeVisible();

  await phone.openTab('rewards');
  await expect(phone.getText((await fetchFirstItem('/rewards')).title)).toBeVisible();

  await phone.openTab('community');
  await expect(phone.getText((await fetchFirstItem('/posts')).body)).toBeVisible();
});
