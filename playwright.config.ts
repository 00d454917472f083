import { defineConfig, type PlaywrightTestOptions, type Project } from '@playwright/test';
import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { findChromiumPath } from './e2e/support/chromium';
import type { TextSizeOptions } from './e2e/support/scaleText';

// Workers evaluate this file again and inherit the variable.
process.env.PREVIEW_PORT ??= String(randomInt(20_000, 30_000));
const previewUrl = `http://127.0.0.1:${process.env.PREVIEW_PORT}`;

const LARGE_PHONE = { width: 390, height: 844 };
const MEDIUM_PHONE = { width: 360, height: 780 };
const SMALL_PHONE = { width: 320, height: 640 };

function defineScreenshotProject(
  name: string,
  use: Project<PlaywrightTestOptions & TextSizeOptions>['use'],
  grep?: RegExp,
): Project {
  return { name: `screenshots-${name}`, testDir: 'e2e/screenshots', use, grep };
}

export default defineConfig<TextSizeOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  // Each worker runs a browser and a server with its own database connections.
  workers: Math.min(Math.ceil(availableParallelism() / 2), 4),
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    viewport: LARGE_PHONE,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `serve dev/dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${process.env.PREVIEW_PORT}`,
    url: previewUrl,
    env: { NO_UPDATE_CHECK: '1' },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    defineScreenshotProject('light-en', { colorScheme: 'light' }),
    defineScreenshotProject('dark-ko', {
      colorScheme: 'dark',
      locale: 'ko-KR',
      viewport: SMALL_PHONE,
    }),
    defineScreenshotProject('dark-en', { colorScheme: 'dark', viewport: SMALL_PHONE }, /@tabs/),
    defineScreenshotProject('light-ko', { colorScheme: 'light', locale: 'ko-KR' }, /@tabs/),
    {
      ...defineScreenshotProject('large-text', { viewport: MEDIUM_PHONE, fontScale: 1.3 }),
      testIgnore: '**/console.spec.ts',
    },
  ],
});
