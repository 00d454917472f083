import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const RIVERSIDE_POST = /^Left twenty minutes earlier/;

async function publishPost(phone: Phone, body: string, { buttonSuffix = ' · +10 P' } = {}) {
  await phone.pressButton(`Post${buttonSuffix}`);
  await phone.page.getByRole('textbox', { name: 'Your post' }).fill(body);
  await phone.pressButton(`Publish${buttonSuffix}`);
  await expect(phone.page).toHaveURL(/\/community$/);
}

test('a fourth post of the day publishes but adds no points', async ({ phone, api }) => {
  await phone.openSignedIn('/community', { phone: TEST_LOGINS.emptyAccount });
  const getBalance = async () =>
    (await (await api.get('/me', { headers: phone.authorization })).json()).pointsBalance;
  for (const body of ['First post', 'Second post', 'Third post']) await publishPost(phone, body);
  expect(await getBalance()).toBe(30);

  await publishPost(phone, 'Fourth post', { buttonSuffix: '' });

  await expect(phone.getText('Posted')).toBeVisible();
  await expect(phone.getText('Fourth post')).toBeVisible();
  expect(await getBalance()).toBe(30);
});

test('a photo draft survives a failure and a restart, then publishes', async ({ page, phone }) => {
  await phone.openSignedIn('/posts/new');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Three views from my commute');
  await phone.pressButton('Library');
  await phone.pressButton('Camera');
  await phone.setOnline(false);
  await phone.pressButton(/^Publish/);
  await expect(phone.getText(/Not posted, but your draft is safe/)).toBeVisible();
  await phone.setOnline(true);
  await page.reload();

  await phone.pressButton('Publish · +10 P');

  await expect(page).toHaveURL(/\/community$/);
  await phone.getText('Three views from my commute').click();
  await phone.pressButton('Photo 3 of 3');
  await expect(phone.getText('3 / 3')).toBeVisible();
  const photo = page.getByRole('img', { name: 'Photo 3 of 3' }).and(page.locator('[src$=full]'));
  await expect(photo).toBeInViewport({ ratio: 0.9 });
  await expect(photo).toHaveJSProperty('naturalWidth', 1000);
});

test('a like and a comment show in the feed', async ({ page, phone }) => {
  await phone.openSignedIn('/community');
  await phone.getText(RIVERSIDE_POST).click();

  await phone.pressButton('Like, 6 likes');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Beautiful!');
  await phone.pressButton('Send comment');
  await expect(phone.getText('Comment added · +2 P')).toBeVisible();
  await expect(phone.getText('Beautiful!')).toBeInViewport({ ratio: 1 });
  await phone.pressButton('Back');

  await expect(page.getByRole('button', { name: 'Unlike, 7 likes' })).toBeVisible();
  await expect(page.getByRole('button', { name: '4 comments' })).toBeVisible();
});

test("a blocked user's posts return after unblocking", async ({ page, phone }) => {
  await phone.openSignedIn('/community');
  await phone.getText(RIVERSIDE_POST).click();
  await phone.pressButton('Report or block');
  await phone.pressButton(/Block Haneul/);
  await phone.pressButton('Block');
  await expect(page).toHaveURL(/\/community$/);
  await expect(phone.getText(RIVERSIDE_POST)).toBeHidden();

  await phone.open('/settings/blocked');
  await phone.pressButton('Unblock Haneul');
  await expect(phone.getText("You haven't blocked anyone")).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('community');

  await expect(phone.getText(RIVERSIDE_POST)).toBeVisible();
});
