import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('onboarding and sign-in', async ({ page, phone, strings: { auth } }) => {
  await phone.open('/');
  await expect(phone.getText(auth.introduction)).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await phone.requestCode('010-9876-5432');
  await captureScreen(page, 'auth-code');

  await page.getByRole('textbox', { name: auth.codeLabel, exact: true }).fill('000000');
  await phone.pressButton(auth.signIn);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-code-wrong');

  await page.goBack();
  await page.getByRole('textbox', { name: auth.phoneLabel }).fill('010123');
  await phone.pressButton(auth.sendCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-phone-invalid');

  await phone.open('/sign-in');
  await expect(phone.getText(auth.phoneRequired)).toBeVisible();
  await captureScreen(page, 'auth-phone');
});

test('unknown link and dev panel', async ({ page, phone, strings: { common } }) => {
  await phone.openSignedIn('/unknown');
  await expect(phone.getText(common.notFoundTitle)).toBeVisible();
  await captureScreen(page, 'not-found');

  await phone.pressButton(common.goHome);
  await phone.pressButton('Open dev panel');
  await expect(phone.getText('Dev panel')).toBeVisible();
  await captureScreen(page, 'dev-panel', { isFullHeight: true });
});
