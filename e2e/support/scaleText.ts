import type { Page } from '@playwright/test';

export interface TextSizeOptions {
  /** The system text size, where 1 is the default. */
  fontScale: number;
}

// react-native-web sets `dir` on outermost text elements and inputs. Icons and tab bar labels
// disable font scaling, which leaves no attribute in the DOM, so the selector excludes them.
const SCALABLE_TEXT_SELECTOR = '[dir="auto"]:not([style*="ionicons"], a[role="tab"] *)';

/** Emulates the system text size. `useWindowDimensions().fontScale` remains 1 in a browser. */
export async function scaleText(page: Page, fontScale: number) {
  await page.addInitScript((rule) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(rule);
    document.adoptedStyleSheets.push(styleSheet);
  }, `${SCALABLE_TEXT_SELECTOR} { zoom: ${fontScale}; }`);
}
