import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import { replayScenario } from './support/tracking';

// Thursday morning in Seoul is Wednesday evening here.
test.use({ timezoneId: 'America/Los_Angeles' });

test('a phone in another time zone reports a trip on the picked Seoul day', async ({ phone }) => {
  await phone.openSignedIn('/report', { phone: TEST_LOGINS.emptyAccount });
  await expect(phone.getText('No trips in this period')).toBeVisible();
  await replayScenario(phone, 'drive');

  await phone.pressButton('Choose dates');
  await phone.page.getByRole('button', { name: 'January 14, 2027' }).getByText('14').click();
  await phone.pressButton('Show Jan 14');

  await expect(phone.getText('Jan 14')).toBeVisible();
  await expect(phone.getText('Car 5.0 km')).toBeVisible();
});
