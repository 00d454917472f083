import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('events', async ({ page, phone, strings: { common, events } }) => {
  await phone.openSignedIn('/');
  await phone.getText('Smooth driver').scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-banners');

  await phone.pressButton(events.seeAll);
  await expect(phone.getText('Weekend explorer')).toBeVisible();
  await captureScreen(page, 'events', { isFullHeight: true });

  for (const [title, name] of [
    ['The long way round', 'event-in-progress'],
    ['Commute streak', 'event-upcoming'],
  ]) {
    await phone.getText(title).click();
    await expect(phone.getText(events.claimEndLabel)).toBeVisible();
    await captureScreen(page, name);
    await phone.pressButton(common.back);
  }

  await phone.getText('Say hello').click();
  await expect(phone.getText(events.checkIn('50 P'))).toBeVisible();
  await captureScreen(page, 'event-claimable');

  await phone.pressButton(events.checkIn('50 P'));
  await expect(phone.getText(events.seeHistory)).toBeVisible();
  await captureScreen(page, 'event-claimed');
});
