import { expect, test } from './support/fixtures';

test('a tap on a missed notification opens its screen', async ({ phone }) => {
  await phone.openSignedIn('/');
  await phone.pressButton('Open dev panel');

  await phone.pressButton(/^A friend joined Gilmoa/);

  await expect(phone.getText('Your invite code')).toBeVisible();
});

test('marking all as read clears the unread dot on Home', async ({ phone, page }) => {
  await phone.openSignedIn('/');
  await phone.pressButton(/^Notifications, \d+ unread/);

  await phone.pressButton('Mark all as read');
  await phone.pressButton('Back');

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
