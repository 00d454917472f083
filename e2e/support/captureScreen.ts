import { test, type Page } from '@playwright/test';

/** Writes screenshots/VARIANT/NAME.png. `isFullHeight` grows the viewport to the scrolled content. */
export async function captureScreen(page: Page, name: string, { isFullHeight = false } = {}) {
  const variant = test.info().project.name.replace('screenshots-', '');
  const viewport = page.viewportSize();
  if (isFullHeight) {
    const overflowHeight = await page.evaluate(() =>
      Math.max(
        ...[...document.querySelectorAll('div')].map((element) =>
          getComputedStyle(element).overflowY === 'auto'
            ? element.scrollHeight - element.clientHeight
            : 0,
        ),
      ),
    );
    await page.setViewportSize({ ...viewport, height: viewport.height + overflowHeight });
  }
  await waitForStableFrame(page);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  await page.setViewportSize(viewport);
}

/** Waits until images have loaded and layout callbacks have had some frames to run. */
async function waitForStableFrame(page: Page) {
  // A lazy image far outside the viewport would never complete.
  await page.waitForFunction(() => {
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
  await page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 8; frameCount++) await new Promise(requestAnimationFrame);
  });
}
