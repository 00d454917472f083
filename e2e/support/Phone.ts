import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { GRANTED_PERMISSIONS } from '../../dev/fakes/permissions';
import { TEST_LOGINS } from '../../dev/testLogins';
import type { Locale } from '../../src/i18n';

/** One installation of the app. */
export class Phone {
  /** The headers that authorize an API request as the signed-in user. */
  authorization = {};

  constructor(
    readonly page: Page,
    private readonly api: APIRequestContext,
    private readonly strings: Locale,
  ) {}

  /** Opens `url` as a user who signed in earlier and has been through the permission flow. */
  async openSignedIn(url: string, { phone = TEST_LOGINS.commuter, permissions = {} } = {}) {
    const credentials = await (await this.api.post(`/dev/sessions/${phone}`)).json();
    this.authorization = { Authorization: `Bearer ${credentials.token}` };
    await this.page.addInitScript(
      (entries) => {
        // The script runs again on every reload, which must keep what the app has stored since.
        if (localStorage.getItem('gilmoa.dev.permissions') !== null) return;
        for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
      },
      Object.entries({
        'gilmoa.dev.credentials': credentials,
        'gilmoa.dev.permissions': { ...GRANTED_PERMISSIONS, ...permissions },
        'gilmoa.account': { hasSeenPermissions: true },
      }),
    );
    await this.open(url);
  }

  async open(url: string) {
    await this.page.goto(url);
    await this.synchronizeClock();
  }

  /** Goes from the onboarding screen to the code screen. */
  async requestCode(phone: string) {
    const { auth } = this.strings;
    await this.pressButton(auth.continueWithPhone);
    await this.page.getByRole('textbox', { name: auth.phoneLabel }).fill(phone);
    await this.page.getByRole('checkbox', { name: auth.consentToTerms }).click();
    await this.page.getByRole('checkbox', { name: auth.consentToLocation }).click();
    await this.pressButton(auth.sendCode);
    await expect(this.page.getByText(auth.codeTitle)).toBeVisible();
  }

  /** Signs in from the onboarding screen with the code that the server sent. */
  async signInWithCode(phone: string, { inviteCode = '' } = {}) {
    const { auth } = this.strings;
    await this.requestCode(phone);
    const { code } = await (await this.api.get(`/dev/sms/${phone}`)).json();
    await this.page.getByRole('textbox', { name: auth.codeLabel, exact: true }).fill(code);
    if (inviteCode) await this.page.getByLabel(auth.inviteCodeLabel).fill(inviteCode);
    await this.pressButton(auth.signIn);
  }

  /** Reads an API route as the signed-in user. */
  async fetchJson(path: string) {
    const options = { headers: this.authorization, failOnStatusCode: true };
    return (await this.api.get(path, options)).json();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async openTab(tab: keyof Locale['common']['tabs']) {
    await this.page.getByRole('tab', { name: this.strings.common.tabs[tab] }).click();
  }

  /** Screens behind the current one stay in the document, so only visible text is matched. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async setOnline(isOnline: boolean) {
    await this.page.evaluate(
      (value) => gilmoaDevTools.services.connectivity.setOnline(value),
      isOnline,
    );
  }

  /** Sets the clock that the app and the server share, and runs the due jobs. */
  async setTime(isoTime: string) {
    await this.page.evaluate((timeMs) => gilmoaDevTools.clock.setTime(timeMs), Date.parse(isoTime));
  }

  async synchronizeClock() {
    await this.page.evaluate(() => gilmoaDevTools.clock.synchronize());
  }
}
