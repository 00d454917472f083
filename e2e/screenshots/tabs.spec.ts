import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('the five tabs', { tag: '@tabs' }, async ({ page, phone, strings: { common } }) => {
  await phone.openSignedIn('/');
  for (const tab of Object.keys(common.tabs)) {
    await phone.openTab(tab);
    await expect(page.getByRole('progressbar', { name: common.loading })).toHaveCount(0);
    await captureScreen(page, `tab-${tab}`);
  }
});
