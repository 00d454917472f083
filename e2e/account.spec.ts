import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import { replayScenario } from './support/tracking';

test('resetting app data reloads the trips and keeps the balance', async ({ page, phone, api }) => {
  await phone.openSignedIn('/trips', { phone: TEST_LOGINS.emptyAccount });
  await replayScenario(phone, 'drive');
  await expect(phone.getText('+5 P')).toBeVisible();

  await phone.openTab('my');
  await phone.pressButton('Reset app data');
  const tripsReload = page.waitForResponse(
    (response) => new URL(response.url()).pathname === '/trips',
  );
  await phone.pressButton('Reset');
  await tripsReload;

  await phone.openTab('trips');
  await expect(phone.getText('+5 P')).toBeVisible();
  const user = await (await api.get('/me', { headers: phone.authorization })).json();
  expect(user.pointsBalance).toBe(5);
});

test('resetting app data offline names the unsent trips first', async ({ phone }) => {
  await phone.openSignedIn('/my');
  await phone.setOnline(false);
  await replayScenario(phone, 'drive');

  await phone.pressButton('Reset app data');

  await expect(phone.getText('1 unsent trip will be deleted')).toBeVisible();
});

test('deleting the account signs out and invalidates the token', async ({ page, phone, api }) => {
  await phone.openSignedIn('/my');

  await phone.pressButton('Delete account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(phone.getText('Continue with phone number')).toBeVisible();
  expect((await api.get('/me', { headers: phone.authorization })).status()).toBe(401);
});

test('signing out leaves no coupon or trip in the cache', async ({ page, phone }) => {
  const countCachedQueries = () =>
    page.evaluate(
      () => JSON.parse(localStorage.getItem('gilmoa.queries') ?? '{}').clientState?.queries.length,
    );
  await phone.openSignedIn('/rewards');
  await expect.poll(countCachedQueries).toBeGreaterThan(0);

  await phone.openTab('my');
  await phone.pressButton('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(countCachedQueries).toBe(0);
});
