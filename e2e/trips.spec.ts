import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { replayScenario } from './support/tracking';

const EMPTY_TEXT = "No trips yet — start moving and we'll log it.";

async function openHardBrakeTrip(phone: Phone) {
  await phone.openSignedIn('/trips', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.getText(EMPTY_TEXT)).toBeVisible();
  await replayScenario(phone, 'hardBrake');
  await phone.pressButton(/^Car, 5\.0 km/);
  await expect(phone.getText('Hard braking')).toBeVisible();
}

test('a new account has no trips, a balance of 0 and grade D', async ({ page, phone, strings }) => {
  await phone.open('/');
  await phone.signInWithCode('010-7777-0001');
  await phone.pressButton(strings.permissions.notNow);

  await expect(page.getByLabel('Balance 0 P')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Grade D' })).toBeVisible();
  await phone.openTab('trips');
  await expect(phone.getText(EMPTY_TEXT)).toBeVisible();
});

test('changing a car trip to transit recomputes CO₂, removes its events and keeps the pin', async ({
  page,
  phone,
}) => {
  await openHardBrakeTrip(phone);
  const { spot } = await phone.fetchJson('/parking');

  await page.getByRole('radio', { name: 'Transit' }).click();

  // 5.0 km at 40 g/km.
  await expect(page.getByLabel(/^CO₂ (199|200|201) g$/)).toBeVisible();
  await expect(phone.getText('Hard braking')).toHaveCount(0);
  await expect(page.getByRole('img', { name: /^Hard braking/ })).toHaveCount(0);
  expect(await phone.fetchJson('/parking')).toEqual({ spot });
  await phone.open('/parking');
  await expect(page.getByRole('img', { name: 'Your parked car' })).toBeVisible();
});

test('deleting a trip removes it from the list and takes its points back', async ({
  page,
  phone,
}) => {
  await openHardBrakeTrip(phone);

  await phone.pressButton('Delete trip');
  await phone.pressButton('Delete');

  await expect(phone.getText(EMPTY_TEXT)).toBeVisible();
  await phone.openTab('home');
  await expect(page.getByLabel('Balance 0 P')).toBeVisible();
});

test('the parking pin shows after a restart without a connection', async ({ page, phone }) => {
  await phone.openSignedIn('/parking');
  await page.waitForFunction(() => localStorage.getItem('gilmoa.queries')?.includes('savedAt'));
  await page.route(
    (url) => url.pathname === '/parking' && url.origin !== new URL(page.url()).origin,
    (route) => route.abort(),
  );

  await phone.open('/parking');

  await expect(page.getByRole('img', { name: 'Your parked car' })).toBeVisible();
});
