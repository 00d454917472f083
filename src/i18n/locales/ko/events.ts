import type { Locale } from '../en';

export const events: Locale['events'] = {};
