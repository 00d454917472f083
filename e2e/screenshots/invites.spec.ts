import { TEST_LOGINS } from '../../dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const JOIN_URL = '/join?code=WMQ2XWMA';

test('invite with friends', async ({ page, phone, strings: { invite } }) => {
  await phone.openSignedIn(JOIN_URL);
  await expect(phone.getText(invite.join.memberTitle)).toBeVisible();
  await captureScreen(page, 'join-member');

  await phone.pressButton(invite.title);
  await expect(phone.getText('Yuna')).toBeVisible();
  await captureScreen(page, 'invite', { isFullHeight: true });
});

test('invite link and invite without friends', async ({ page, phone, strings: { invite } }) => {
  await phone.open(JOIN_URL);
  await expect(phone.getText(invite.join.title)).toBeVisible();
  await captureScreen(page, 'join');

  await phone.openSignedIn('/invite', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.getText(invite.emptyTitle)).toBeVisible();
  await captureScreen(page, 'invite-empty', { isFullHeight: true });
});
