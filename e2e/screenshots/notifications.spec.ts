import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const isInboxUrl = (url) => url.pathname === '/notifications';

test('inbox and settings', async ({ page, phone, strings }) => {
  const { notifications, common } = strings;
  const { settings } = notifications;
  const permissions = { notifications: { status: 'undetermined', canAskAgain: true } };
  await phone.openSignedIn('/inbox', { permissions });
  await expect(page.getByRole('button', { name: notifications.markAllRead })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'inbox-offer');
  await phone.pressButton(strings.permissions.notifications.action);
  await expect(phone.getText(notifications.offers.inbox)).toBeHidden();
  await captureScreen(page, 'inbox');

  await phone.pressButton(settings.title);
  await page.getByRole('switch', { name: settings.eventNews }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'notification-settings');

  await phone.pressButton(common.back);
  await expect(page.getByRole('alert')).toBeHidden();
  await phone.setOnline(false);
  await expect(phone.getText(common.offline)).toBeVisible();
  await captureScreen(page, 'inbox-offline');
});

test('inbox and settings of a refusing user', async ({ page, phone, strings }) => {
  const { notifications, common } = strings;
  const permissions = { notifications: { status: 'denied', canAskAgain: false } };
  await page.route(isInboxUrl, (route) => route.fulfill({ status: 500 }));
  await phone.openSignedIn('/inbox', { permissions });
  await expect(page.getByRole('button', { name: common.retry })).toBeVisible();
  await captureScreen(page, 'inbox-error');

  await page.route(isInboxUrl, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await phone.pressButton(notifications.markAllRead);
  await expect(phone.getText(notifications.emptyTitle)).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  await phone.pressButton(notifications.settings.title);
  await expect(phone.getText(notifications.settings.eventNewsHint)).toBeVisible();
  await captureScreen(page, 'notification-settings-denied');
});
