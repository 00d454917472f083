import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';

const INVITER_PHONE = TEST_LOGINS.emptyAccount;
const FRIEND_PHONE = '010-9876-5432';

async function createAuthorization(api, phone) {
  const { token } = await (await api.post(`/dev/sessions/${phone}`)).json();
  return { headers: { Authorization: `Bearer ${token}` } };
}

async function getUser(api, phone) {
  return (await api.get('/me', await createAuthorization(api, phone))).json();
}

async function getBalances(api) {
  const users = await Promise.all([getUser(api, INVITER_PHONE), getUser(api, FRIEND_PHONE)]);
  return users.map((user) => user.pointsBalance);
}

test('an invite pays both users 1,000 P, and a reused phone number pays nothing', async ({
  phone: inviter,
  createPhone,
  api,
}) => {
  await inviter.openSignedIn('/invite', { phone: INVITER_PHONE });
  await inviter.pressButton('Share invite');
  const [sharedText] = await inviter.page.evaluate(
    () => gilmoaDevTools.services.shareSheet.sharedTexts,
  );
  const [, linkPath, inviteCode] = /gilmoa:\/(\/join\?code=(\w+))/.exec(sharedText);

  const friend = await createPhone();
  await friend.open(linkPath);
  await friend.pressButton('Accept and sign up');
  await friend.signInWithCode(FRIEND_PHONE);

  await expect(friend.getText('Welcome! You and your friend each got 1,000 P.')).toBeVisible();
  // The inviter's open screen is updated through the notification socket.
  await expect(inviter.getText('1 friend · +1,000 P')).toBeVisible();
  expect(await getBalances(api)).toEqual([1000, 1000]);

  await api.delete('/me', await createAuthorization(api, FRIEND_PHONE));
  const returningFriend = await createPhone();
  await returningFriend.open('/');
  await returningFriend.signInWithCode(FRIEND_PHONE, { inviteCode });

  await expect(returningFriend.getText(/no invite bonus/)).toBeVisible();
  expect(await getBalances(api)).toEqual([1000, 0]);
});

test('a mistyped invite code can be corrected without a new SMS code', async ({ phone, api }) => {
  const { inviteCode } = await getUser(api, INVITER_PHONE);
  await phone.open('/');
  await phone.signInWithCode(FRIEND_PHONE, { inviteCode: 'UNKNOWN0' });
  await expect(phone.getText(/couldn't find that invite code/)).toBeVisible();

  await phone.page.getByLabel('Invite code (optional)').fill(inviteCode);
  await phone.pressButton('Sign in');

  await expect(phone.getText('Welcome! You and your friend each got 1,000 P.')).toBeVisible();
});
