import { expect, type Page } from '@playwright/test';

import { test as baseTest } from './fixtures';

const DESKTOP = { width: 1280, height: 800 };
// The login that server/dev/seed/console.py creates.
const TEST_OPERATOR = { Username: 'operator', Password: 'gilmoa-console' };

/** An operator's browser. */
export class OperatorConsole {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  async open(path: string) {
    await this.page.goto(`${this.apiUrl}/console${path}`);
  }

  async signIn() {
    await this.open('');
    await this.fillFields(TEST_OPERATOR);
    await this.pressButton('Sign in');
    await expect(this.page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  }

  async fillFields(valueByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valueByLabel)) {
      await this.page.getByLabel(label, { exact: true }).fill(value);
    }
  }

  async chooseCsv(rows: string[]) {
    const file = { name: 'upload.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) };
    await this.page.getByLabel('(CSV)').setInputFiles(file);
  }

  async followLink(name: string | RegExp) {
    await this.page.getByRole('link', { name, exact: true }).first().click();
  }

  async pressButton(name: string) {
    await this.page.getByRole('button', { name, exact: true }).first().click();
  }

  async expectNotice(text: string) {
    await expect(this.page.getByRole('status')).toContainText(text);
  }
}

export const QUESTION_ROWS = [
  'question,option_a,option_b,option_c,option_d,answer',
  ...Array.from(
    { length: 10 },
    (_, index) => `Where does ferry ${index + 1} dock?,Yeouido,Jamsil,Ttukseom,Mangwon,B`,
  ),
];

export const test = baseTest.extend<{ operator: OperatorConsole }>({
  operator: async ({ browser, apiUrl }, provide) => {
    const page = await browser.newPage({ viewport: DESKTOP, locale: 'en-US' });
    await provide(new OperatorConsole(page, apiUrl));
    await page.close();
  },
});
