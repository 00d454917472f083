import { TEST_LOGINS } from '../../dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { replayScenario } from '../support/tracking';

test('trip list and details', async ({ page, phone, strings: { common, trips } }) => {
  await phone.openSignedIn('/trips');
  await expect(phone.getText(common.yesterday)).toBeVisible();
  await captureScreen(page, 'trips-list');
  await phone.getText(trips.notCounted).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'trips-list-rejected');

  const { items } = await phone.fetchJson('/trips?limit=100');
  const examples = {
    rejected: items.find((trip) => trip.state === 'rejected'),
    subway: items.find((trip) => trip.mode === 'transit'),
    highway: items.findLast((trip) => trip.distanceKm > 30),
    car: items[0],
  };
  for (const [name, trip] of Object.entries(examples)) {
    await phone.open(`/trips/${trip.id}`);
    await expect(phone.getText(trips.deletion.action)).toBeVisible();
    await captureScreen(page, `trip-${name}`);
    await phone.getText(trips.deletion.action).scrollIntoViewIfNeeded();
    await captureScreen(page, `trip-${name}-end`);
  }

  await phone.pressButton(trips.deletion.action);
  await expect(phone.getText(trips.deletion.title)).toBeVisible();
  await captureScreen(page, 'trip-delete');
  await phone.pressButton(common.delete);
  await expect(phone.getText(trips.deletion.done)).toBeVisible();
  await phone.open(`/trips/${examples.car.id}`);
  await expect(phone.getText(trips.notFound)).toBeVisible();
  await captureScreen(page, 'trip-not-found');
});

test('parking and pending trips', async ({ page, phone, strings: { trips } }) => {
  await phone.openSignedIn('/parking');
  await expect(phone.getText(trips.parking.directions)).toBeVisible();
  await captureScreen(page, 'parking');

  await phone.setOnline(false);
  await replayScenario(phone, 'drive');
  await expect(phone.getText(trips.parking.unconfirmedHint)).toBeVisible();
  await captureScreen(page, 'parking-unconfirmed');

  await page.route('**/points', (route) => route.abort());
  await phone.setOnline(true);
  await phone.open('/trips');
  await replayScenario(phone, 'subwayRide');
  await expect(phone.getText(trips.pending.uploading).first()).toBeVisible();
  await captureScreen(page, 'trips-uploading');
  await phone.getText(trips.pending.uploading).first().click();
  await expect(phone.getText(trips.pending.uploadingTitle)).toBeVisible();
  await captureScreen(page, 'trips-uploading-sheet');
});

test('a new account', async ({ page, phone, strings: { trips } }) => {
  await phone.openSignedIn('/parking', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.getText(trips.parking.empty)).toBeVisible();
  await captureScreen(page, 'parking-empty');

  await phone.open('/trips');
  await expect(phone.getText(trips.empty)).toBeVisible();
  await captureScreen(page, 'trips-empty');

  const json = { code: 'trip_too_long', message: 'This trip is over the limit.' };
  await page.route('**/points', (route) => route.fulfill({ status: 422, json }));
  await replayScenario(phone, 'drive');
  await phone.getText(trips.pending.refused).click();
  await expect(phone.getText(trips.pending.refusedTitle)).toBeVisible();
  await captureScreen(page, 'trips-refused');
});

test('loading, failed and offline', async ({ page, phone, apiUrl, strings: { common, trips } }) => {
  const pattern = new RegExp(`^${apiUrl}/(trips|parking)`);
  // A request that this handler receives is never answered.
  await page.route(pattern, () => {});
  await phone.openSignedIn('/');
  const { items } = await phone.fetchJson('/trips');
  const urls = { trips: '/trips', trip: `/trips/${items[0].id}`, parking: '/parking' };

  for (const [name, url] of Object.entries(urls)) {
    await phone.open(url);
    await expect(page.getByLabel(common.loading).filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  }

  await page.route(pattern, (route) => route.fulfill({ status: 500 }));
  for (const [name, url] of Object.entries(urls)) {
    await phone.open(url);
    await expect(phone.getText(common.retry)).toBeVisible();
    await captureScreen(page, `${name}-error`);
  }

  await page.unrouteAll();
  for (const name of ['trips', 'trip']) {
    await phone.open(urls[name]);
    await expect(phone.getText(new RegExp(trips.safety)).first()).toBeVisible();
    await phone.setOnline(false);
    await expect(phone.getText(common.offline)).toBeVisible();
    await captureScreen(page, `${name}-offline`);
    await phone.setOnline(true);
  }
});
