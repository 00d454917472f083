import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import { replayScenario } from './support/tracking';

test.beforeEach(async ({ phone, strings }) => {
  await phone.openSignedIn('/trips', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.getText(strings.trips.empty)).toBeVisible();
});

test('a 5 km drive appears as a scored car trip with points, and the pin is at its end', async ({
  phone,
  page,
  strings,
}) => {
  await phone.pressButton('Open dev panel');
  await phone.pressButton('5 km drive');

  const row = page.getByRole('button', { name: /5\.0 km ·/ });
  await expect(row).toContainText('Safety 100');
  await expect(row).toContainText('+5 P');
  await phone.open('/parking');
  await expect(page.getByRole('img', { name: strings.trips.parking.pin })).toBeVisible();
  expect((await phone.fetchJson('/parking')).spot).toMatchObject({
    lat: expect.closeTo(37.53468, 4),
    lon: expect.closeTo(126.9774, 4),
  });
});

test('a 300 m move in a vehicle saves no trip', async ({ phone, strings }) => {
  await replayScenario(phone, 'shortMove');

  await expect(phone.getText(strings.trips.empty)).toBeVisible();
  expect((await phone.fetchJson('/trips')).items).toEqual([]);
});

test('a drop from 60 to 40 km/h in 1 s is one hard brake that costs 4 points of safety', async ({
  phone,
  page,
}) => {
  await replayScenario(phone, 'hardBrake');

  await page.getByRole('button').filter({ hasText: 'Safety 96' }).click();

  await expect(page.getByRole('img', { name: /^Hard braking/ })).toHaveCount(1);
  await expect(phone.getText('96')).toBeVisible();
});

test('an offline trip shows as uploading and is scored on reconnect', async ({
  phone,
  strings,
}) => {
  await phone.setOnline(false);
  await replayScenario(phone, 'drive');
  await expect(phone.getText(strings.trips.pending.uploading)).toBeVisible();
  expect((await phone.fetchJson('/me')).pointsBalance).toBe(0);

  await phone.setOnline(true);

  await expect(phone.getText('Safety 100')).toBeVisible();
  await expect(phone.getText(strings.trips.pending.uploading)).toBeHidden();
  expect((await phone.fetchJson('/me')).pointsBalance).toBe(5);
});

test('a trip whose finish response was lost is paid once', async ({ phone, page }) => {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/trips/*/finish', dropResponse, { times: 1 });

  await replayScenario(phone, 'drive');

  await expect(page.getByRole('button', { name: /5\.0 km ·/ })).toContainText('Safety 100');
  expect((await phone.fetchJson('/me')).pointsBalance).toBe(5);
});

test('a subway ride is scored as transit and sets no parking pin', async ({ phone }) => {
  await replayScenario(phone, 'subwayRide');

  await expect(phone.getText('Transit')).toBeVisible();
  expect((await phone.fetchJson('/parking')).spot).toBeNull();
});
