import { FRESH_INSTALL_PERMISSIONS, GRANTED_PERMISSIONS } from '../../dev/fakes/permissions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const PROBLEMS = [
  {
    problem: 'location',
    step: 'locationSettings',
    permissions: { location: { status: 'denied', canAskAgain: false } },
  },
  {
    problem: 'precision',
    step: 'precisionSettings',
    permissions: { location: { status: 'approximate', canAskAgain: false } },
  },
  {
    problem: 'locationService',
    step: 'locationServiceSettings',
    permissions: { isLocationServiceEnabled: false },
  },
  {
    problem: 'motion',
    step: 'motionSettings',
    permissions: { motion: { status: 'denied', canAskAgain: false } },
  },
];

test('permission prompts', async ({ page, phone, strings }) => {
  await phone.openSignedIn('/permissions', { permissions: FRESH_INSTALL_PERMISSIONS });

  for (const step of ['locationPrompt', 'alwaysPrompt', 'motionPrompt', 'complete']) {
    const { disclosure, action } = strings.permissions.steps[step];
    await expect(phone.getText(disclosure)).toBeVisible();
    await captureScreen(page, `permissions-${step}`);
    await phone.pressButton(action);
  }
});

test('tracking banners and their fixes', async ({ page, phone, strings }) => {
  const { banner, steps, notNow } = strings.permissions;
  await phone.openSignedIn('/trips');

  for (const { problem, step, permissions } of PROBLEMS) {
    await page.evaluate((snapshot) => gilmoaDevTools.services.permissions.update(snapshot), {
      ...GRANTED_PERMISSIONS,
      ...permissions,
    });
    await phone.open('/trips');
    await expect(phone.getText(banner[problem].message)).toBeVisible();
    await captureScreen(page, `permissions-banner-${problem}`);

    await phone.pressButton(banner[problem].action);
    await expect(phone.getText(steps[step].disclosure)).toBeVisible();
    await captureScreen(page, `permissions-${step}`);
    await phone.pressButton(notNow);
  }
});
