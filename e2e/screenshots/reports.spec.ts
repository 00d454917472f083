import { TEST_LOGINS } from '../../dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { replayScenario } from '../support/tracking';

const FULL_HEIGHT = { isFullHeight: true };

test('Home and the grade of a commuter', async ({ page, phone, strings }) => {
  const { common, home, report } = strings;
  await phone.openSignedIn('/');
  await expect(phone.getText(home.todaysPoints)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'home', FULL_HEIGHT);

  await phone.setOnline(false);
  await expect(phone.getText(common.offline)).toBeVisible();
  await captureScreen(page, 'home-offline');
  await phone.setOnline(true);

  await phone.getText(report.safetyScore).click();
  await expect(phone.getText(report.grade.levels)).toBeVisible();
  await captureScreen(page, 'grade', FULL_HEIGHT);
});

test('Home during a trip', async ({ page, phone, strings: { home } }) => {
  await phone.openSignedIn('/');
  await expect(phone.getText(home.ready)).toBeVisible();

  await replayScenario(phone, 'unfinishedDrive');

  await expect(phone.getText(home.tripInProgress)).toBeVisible();
  await captureScreen(page, 'home-recording');
});

test('Home after an offline trip and after midnight', async ({
  page,
  phone,
  strings: { home },
}) => {
  await phone.openSignedIn('/');
  await expect(phone.getText(home.todaysPoints)).toBeVisible();

  await phone.setOnline(false);
  await replayScenario(phone, 'drive');
  await expect(phone.getText(home.pendingTrips(1))).toBeVisible();
  await captureScreen(page, 'home-pending-trip');

  await phone.setOnline(true);
  await expect(phone.getText(home.pendingTrips(1))).toBeHidden();
  await phone.setTime('2027-01-15T00:00:00+09:00');
  await expect(phone.getText(home.capProgress(0, '100 P'))).toBeVisible();
  await captureScreen(page, 'home-midnight');
});

test('Home with tracking off', async ({ page, phone, strings: { home } }) => {
  const permissions = { location: { status: 'denied', canAskAgain: false } };
  await phone.openSignedIn('/', { permissions });
  await expect(phone.getText(home.todaysPoints)).toBeVisible();
  await captureScreen(page, 'home-tracking-off');
});

test('Home with the longest nickname', async ({ api, page, phone, strings: { home } }) => {
  const nickname = '매일아침한강다리를건너출근하는안전운전자';
  await phone.openSignedIn('/');
  await api.patch('/me', { headers: phone.authorization, data: { nickname } });
  await phone.open('/');
  await expect(phone.getText(home.greeting(nickname))).toBeVisible();
  await captureScreen(page, 'home-long-nickname');
});

test('the reports of a commuter', async ({ page, phone, strings: { report } }) => {
  await phone.openSignedIn('/report?range=week&startDate=2027-01-04');
  await expect(phone.getText(report.eventRates)).toBeVisible();
  await captureScreen(page, 'report-week', FULL_HEIGHT);

  await page.getByRole('radio', { name: report.ranges.month }).click();
  await phone.pressButton(report.periodSteps.previous);
  await phone.pressButton(/Dec 22|12월 22일/);
  await captureScreen(page, 'report-month-day', FULL_HEIGHT);

  await phone.pressButton(report.picker.title);
  await phone.pressButton(/December 9,|2026년 12월 9일/);
  await phone.pressButton(/December 24,|2026년 12월 24일/);
  await captureScreen(page, 'report-picker');

  await phone.pressButton(new RegExp(report.picker.submit('.+–.+')));
  await phone.getText(report.carbon.yourTrips).click();
  await expect(phone.getText(report.carbon.byMode)).toBeVisible();
  await captureScreen(page, 'report-carbon', FULL_HEIGHT);
});

test('a new account before and after its first drive', async ({ page, phone, strings }) => {
  const { home, report } = strings;
  await phone.openSignedIn('/report', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.getText(report.empty.title)).toBeVisible();
  await captureScreen(page, 'report-empty');

  await phone.open('/grade');
  await expect(phone.getText(report.grade.levels)).toBeVisible();
  await captureScreen(page, 'grade-new', FULL_HEIGHT);

  await phone.open('/');
  await expect(phone.getText(home.todaysPoints)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'home-new');

  await replayScenario(phone, 'hardBrake');
  await phone.open('/report/carbon?range=month');
  await expect(phone.getText(report.carbon.zeroScoreTitle)).toBeVisible();
  await captureScreen(page, 'report-carbon-car-only', FULL_HEIGHT);

  await phone.open('/grade');
  await expect(phone.getText(report.carbon.zeroScoreTitle)).toBeVisible();
  await captureScreen(page, 'grade-car-only', FULL_HEIGHT);
});

test('loading and failure', async ({ apiUrl, page, phone, strings: { common } }) => {
  await page.route(`${apiUrl}/reports?*`, () => {});
  await page.route(`${apiUrl}/home`, (route) => route.abort());
  await phone.openSignedIn('/report');
  await expect(page.getByRole('progressbar', { name: common.loading })).toBeVisible();
  await captureScreen(page, 'report-loading');

  await phone.open('/');
  await expect(phone.getText(common.retry)).toBeVisible();
  await captureScreen(page, 'home-error');
});
