import type { Locale } from '../en';

export const trips: Locale['trips'] = {};
