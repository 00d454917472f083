import { TEST_LOGINS } from '../../dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const NEVER_ASKED = { notifications: { status: 'undetermined', canAskAgain: true } };

test('catalog and redemption @tabs', async ({ page, phone, strings: { common, rewards } }) => {
  await phone.openSignedIn('/rewards');
  await expect(phone.getText('Iced americano')).toBeVisible();
  await captureScreen(page, 'rewards');
  await captureScreen(page, 'rewards-full', { isFullHeight: true });

  await phone.pressButton(/^Steel tumbler/);
  await expect(phone.getText(rewards.redeem.missingPoints)).toBeVisible();
  await captureScreen(page, 'rewards-sheet-insufficient');
  await phone.pressButton(common.close);

  await phone.pressButton(/^Iced americano/);
  await expect(phone.getText(rewards.redeem.finalHint)).toBeVisible();
  await captureScreen(page, 'rewards-sheet-confirm');
  await phone.setOnline(false);
  await captureScreen(page, 'rewards-sheet-offline');
  await phone.setOnline(true);

  await phone.pressButton(rewards.redeem.confirm('3,000 P'));
  await expect(phone.getText(rewards.redeem.redeemed)).toBeVisible();
  await captureScreen(page, 'rewards-sheet-issued');
});

test('coupons and history', async ({ page, phone, api, strings: { common, rewards } }) => {
  const { statuses, filters } = rewards.coupons;
  await phone.openSignedIn('/rewards', { permissions: NEVER_ASKED });
  await api.put('/dev/coupon-issuer', { data: { isFailing: true } });
  await phone.pressButton(/^Parking/);
  await phone.pressButton(rewards.redeem.confirm('1,000 P'));
  await expect(phone.getText(statuses.failed)).toBeVisible();
  await captureScreen(page, 'rewards-sheet-failed');
  await api.put('/dev/coupon-issuer', { data: { isFailing: false } });
  await phone.open('/coupons');
  await expect(phone.getText(statuses.pending)).toBeVisible();
  await captureScreen(page, 'coupons');

  for (const status of ['issued', 'pending']) {
    await phone.getText(statuses[status]).first().click();
    await captureScreen(page, `coupons-${status}`);
    await phone.pressButton(common.close);
  }

  await page.getByRole('radio', { name: filters.past }).click();
  await captureScreen(page, 'coupons-past');
  await phone.getText(statuses.used).click();
  await captureScreen(page, 'coupons-used');

  await phone.open('/history');
  await expect(phone.getText(common.today)).toBeVisible();
  await captureScreen(page, 'history');
});

test('rewards without content', async ({ page, phone, apiUrl, strings: { common, rewards } }) => {
  await phone.openSignedIn('/coupons', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.getText(rewards.coupons.empty.active.title)).toBeVisible();
  await captureScreen(page, 'coupons-empty');

  await phone.open('/history');
  await expect(phone.getText(rewards.entries.emptyTitle)).toBeVisible();
  await captureScreen(page, 'history-empty');

  const heldRoute = new Promise((resolve) =>
    page.route(`${apiUrl}/rewards`, resolve, { times: 1 }),
  );
  await phone.open('/rewards');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'rewards-loading');

  await (await heldRoute).fulfill({ status: 500 });
  await expect(phone.getText(common.loadFailed)).toBeVisible();
  await captureScreen(page, 'rewards-error');

  await phone.pressButton(common.retry);
  await expect(phone.getText(rewards.earn.card.title)).toBeVisible();
  await captureScreen(page, 'rewards-new-user');

  await page.getByRole('radio', { name: rewards.catalog.filters.affordable }).click();
  await expect(phone.getText(rewards.catalog.noneAffordableTitle)).toBeVisible();
  await captureScreen(page, 'rewards-none-affordable');

  await phone.pressButton(rewards.earn.title);
  await expect(phone.getText(rewards.earn.extraTitle)).toBeVisible();
  await captureScreen(page, 'earn', { isFullHeight: true });
});

test('loading states', async ({ page, phone, apiUrl }) => {
  const screens = [
    ['coupons', '/coupons'],
    ['history', '/history'],
    ['events', '/events'],
    ['event', '/events/event-1'],
    ['invite', '/invite'],
    ['inbox', '/inbox'],
    ['notification-settings', '/settings/notifications'],
  ];
  const heldPathPattern = /^\/(redemptions|ledger|events|invites|notifications)/;
  await page.route(
    (url) => url.origin === apiUrl && heldPathPattern.test(url.pathname),
    () => {},
  );

  for (const [name, url] of screens) {
    await phone.openSignedIn(url);
    await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  }
});
