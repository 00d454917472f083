import { TEST_LOGINS } from '../../dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { replayScenario } from '../support/tracking';

test('My and its sheets', async ({ page, phone, strings: { account, common } }) => {
  async function captureSheet(buttonName, screenName) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('dialog').getByRole('heading')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(page, screenName);
    await phone.pressButton(common.close);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await phone.openSignedIn('/my');
  await expect(phone.getText('Jiwoo')).toBeVisible();
  await captureScreen(page, 'my', { isFullHeight: true });
  await captureSheet(account.editNickname, 'my-nickname');
  await captureSheet(account.appearance, 'my-appearance');
  await captureSheet(account.deleteAccount, 'my-delete-account');
  await captureSheet(account.reset, 'my-reset');

  await phone.setOnline(false);
  await replayScenario(phone, 'drive');
  await captureSheet(account.reset, 'my-reset-unsent');
  await captureSheet(account.signOut, 'my-sign-out');

  await page.getByRole('switch', { name: account.pauseTracking }).click();
  await captureSheet(account.reset, 'my-reset-paused');
});

test('troubleshooting and support', async ({ page, phone, strings: { support } }) => {
  await phone.openSignedIn('/troubleshooting', {
    permissions: { location: { status: 'whenInUse', canAskAgain: true } },
  });
  await phone.pressButton(support.faq[1].question);
  await captureScreen(page, 'troubleshooting', { isFullHeight: true });

  await phone.open('/support');
  await expect(phone.getText(support.diagnostics)).toBeVisible();
  await captureScreen(page, 'support-form');

  await page.route('**/support', (route) => route.abort(), { times: 3 });
  await page.getByRole('textbox', { name: support.descriptionLabel }).fill('A trip is missing.');
  await phone.pressButton(support.send);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'support-form-failed');

  await phone.pressButton(support.myRequests);
  await expect(phone.getText(support.ticketStatuses.answered)).toBeVisible();
  await captureScreen(page, 'support-tickets');

  await phone.getText(support.ticketStatuses.answered).click();
  await expect(phone.getText(support.replyAuthor)).toBeVisible();
  await captureScreen(page, 'support-ticket', { isFullHeight: true });
});

test('no tickets, and the legal screens', async ({ page, phone, strings: { legal, support } }) => {
  await phone.openSignedIn('/support/tickets', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.getText(support.noRequests)).toBeVisible();
  await captureScreen(page, 'support-tickets-empty');

  for (const [url, title, screenName] of [
    ['/legal', legal.about, 'legal-about'],
    ['/legal/terms', legal.terms.title, 'legal-terms'],
    ['/legal/privacy', legal.privacy.title, 'legal-privacy'],
    ['/legal/licenses', legal.licenses, 'legal-licenses'],
  ]) {
    await phone.open(url);
    await expect(phone.getText(title)).toBeVisible();
    await captureScreen(page, screenName);
  }
});
