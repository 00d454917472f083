import type { Locale } from '../en';

export const home: Locale['home'] = {};
