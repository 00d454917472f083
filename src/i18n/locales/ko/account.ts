import type { Locale } from '../en';

export const account: Locale['account'] = {};
