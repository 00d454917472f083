import { test as baseTest, expect, type APIRequestContext, type Page } from '@playwright/test';

import { LOCALES, type Locale } from '../../src/i18n';
import { Phone } from './Phone';
import { startPythonServer } from './pythonProcess';
import { scaleText, type TextSizeOptions } from './scaleText';

export { expect };

// The notch and the home indicator of a current iPhone, and the status bar of a small one.
const LARGE_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
const SMALL_PHONE_WIDTH = 320;

interface Fixtures {
  /** The address of this test's own server, on a copy of the seeded database. */
  apiUrl: string;
  api: APIRequestContext;
  strings: Locale;
  phone: Phone;
  /** Adds another installation on the same server. */
  createPhone: (page?: Page) => Promise<Phone>;
}

export const test = baseTest.extend<TextSizeOptions & Fixtures>({
  fontScale: [1, { option: true }],

  apiUrl: async ({}, provide) => {
    const server = await startPythonServer([
      'dev.e2e',
      'serve-copy',
      process.env.E2E_TEMPLATE_NAME,
      process.env.E2E_MEDIA_DIRECTORY,
    ]);
    await provide(server.url);
    await server.stop();
  },

  api: async ({ playwright, apiUrl }, provide) => {
    const api = await playwright.request.newContext({ baseURL: apiUrl });
    await provide(api);
    await api.dispose();
  },

  strings: async ({ locale }, provide) => provide(LOCALES[locale === 'ko-KR' ? 'ko' : 'en']),

  createPhone: async ({ browser, apiUrl, api, strings, viewport, fontScale }, provide) => {
    const consoleProblems = [];
    const additionalPages = [];
    await provide(async (existingPage) => {
      const page = existingPage ?? (await browser.newPage());
      if (!existingPage) additionalPages.push(page);
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        if (isConsoleProblem(message)) consoleProblems.push(message.text());
      });
      await page.addInitScript((url) => (globalThis.gilmoaTestOptions = { apiUrl: url }), apiUrl);
      if (fontScale !== 1) await scaleText(page, fontScale);
      const insets = viewport.width === SMALL_PHONE_WIDTH ? SMALL_PHONE_INSETS : LARGE_PHONE_INSETS;
      const devToolsSession = await page.context().newCDPSession(page);
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      return new Phone(page, api, strings);
    });
    await Promise.all(additionalPages.map((page) => page.close()));
    expect(consoleProblems).toEqual([]);
  },

  phone: async ({ page, createPhone }, provide) => provide(await createPhone(page)),
});

function isConsoleProblem(message): boolean {
  // The browser itself logs refused requests and closed sockets, which tests cause on purpose.
  const isFromBrowser = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
  return ['error', 'warning'].includes(message.type()) && !isFromBrowser;
}
