import { expect, test } from './support/fixtures';

const NEW_PHONE = '01098765432';

test('sign-in leads through the permission prompts to Home', async ({ page, phone }) => {
  await phone.open('/');
  await phone.signInWithCode(NEW_PHONE);

  for (const instruction of [
    /Trips need precise location/,
    /is called “Always”/,
    /Motion & Fitness/,
  ]) {
    await expect(phone.getText(instruction)).toBeVisible();
    await phone.pressButton('Continue');
  }
  await phone.pressButton('Done');

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('a skipped permission flow does not reopen after a restart', async ({ page, phone }) => {
  await phone.open('/');
  await phone.signInWithCode(NEW_PHONE);
  await phone.pressButton('Not now');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await phone.open('/trips');

  await expect(phone.getText('Allow location “Always” to log trips.')).toBeVisible();
});
