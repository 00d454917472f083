import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';

const CODE_PATTERN = /^\d{4}( \d{4}){3}$/;

test.beforeEach(async ({ phone, api }) => {
  const { token } = await (await api.post(`/dev/sessions/${TEST_LOGINS.emptyAccount}`)).json();
  const headers = { Authorization: `Bearer ${token}` };
  await api.post('/dev/points', { headers, data: { amount: 5000 } });
  await phone.openSignedIn('/rewards', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.page.getByLabel('Your points 5,000 P')).toBeVisible();
});

test('redeeming a 3,000 P coupon leaves 2,000 P, saves its code and disables the button', async ({
  page,
  phone,
}) => {
  await phone.pressButton(/^Iced americano/);
  await phone.pressButton('Redeem for 3,000 P');
  const code = await phone.getText(CODE_PATTERN).innerText();
  await phone.pressButton('Done');

  await expect(page.getByLabel('Your points 2,000 P')).toBeVisible();

  await phone.pressButton(/^Iced americano/);
  await expect(page.getByRole('button', { name: 'Redeem for 3,000 P' })).toBeDisabled();
  await phone.pressButton('Close');

  await phone.pressButton('My coupons · 1');
  await phone.pressButton(/^Iced americano, Ready to use/);
  await expect(phone.getText(code)).toBeVisible();
});

test('a redemption whose response is lost is charged once', async ({ page, phone }) => {
  await page.route(
    (url) => url.pathname === '/redemptions' && url.search === '',
    async (route) => {
      await route.fetch();
      await route.abort('timedout');
    },
  );

  await phone.pressButton(/^Berry doughnut/);
  await phone.pressButton('Redeem for 1,500 P');

  await expect(phone.getText(CODE_PATTERN)).toBeVisible();
  await phone.pressButton('Done');
  await expect(page.getByLabel('Your points 3,500 P')).toBeVisible();
});

test('an issued code is readable after a restart without the server', async ({
  page,
  phone,
  apiUrl,
}) => {
  await phone.pressButton(/^Iced americano/);
  await phone.pressButton('Redeem for 3,000 P');
  const code = await phone.getText(CODE_PATTERN).innerText();
  await page.waitForFunction(
    (digits) => localStorage.getItem('gilmoa.queries')?.includes(digits),
    code.replaceAll(' ', ''),
  );

  await page.route(
    (url) => url.origin === apiUrl && !url.pathname.startsWith('/dev/'),
    (route) => route.abort(),
  );
  await phone.open('/coupons');
  await phone.pressButton(/^Iced americano, Ready to use/);

  await expect(phone.getText(code)).toBeVisible();
});

test('a coupon that gets no code is refunded after 24 hours', async ({ page, phone }) => {
  await phone.pressButton(/^Mint chip cone/);
  await phone.pressButton('Redeem for 2,000 P');
  await expect(phone.getText('Code on its way')).toBeVisible();

  await phone.setTime('2027-01-15T12:00:00+09:00');
  await phone.open('/history');

  await expect(page.getByLabel('Your points 5,000 P')).toBeVisible();
  await phone.pressButton(/Refund.*\+2,000 P/);
  await expect(phone.getText(/2,000 P went back to your balance/)).toBeVisible();
});

test('a failed coupon gets its code once the issuer recovers', async ({ page, phone, api }) => {
  await api.put('/dev/coupon-issuer', { data: { isFailing: true } });
  await phone.pressButton(/^Iced americano/);
  await phone.pressButton('Redeem for 3,000 P');
  await expect(phone.getText('Issuing failed')).toBeVisible();

  await api.put('/dev/coupon-issuer', { data: { isFailing: false } });

  await expect(phone.getText(CODE_PATTERN)).toBeVisible();
  await expect(page.getByLabel('Your points 2,000 P')).toBeAttached();
});

test('the dev panel adds points', async ({ page, phone }) => {
  await phone.pressButton('Open dev panel');

  await phone.pressButton('Add 5,000 P');

  await expect(page.getByLabel('Your points 10,000 P')).toBeAttached();
});

test('the dev panel makes the coupon issuer fail', async ({ page, phone }) => {
  await phone.pressButton('Open dev panel');

  await page.getByRole('switch', { name: 'Coupon issuer fails' }).click();

  await expect.poll(() => phone.fetchJson('/dev/coupon-issuer')).toEqual({ isFailing: true });
});

test('checking in to an event adds its reward to the balance', async ({ page, phone }) => {
  await phone.open('/events');

  await phone.pressButton(/^Say hello/);
  await phone.pressButton('Check in for 50 P');
  await phone.pressButton('See point history');

  await expect(page.getByLabel('Your points 5,050 P')).toBeVisible();
});
