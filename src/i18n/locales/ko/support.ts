import type { Locale } from '../en';

export const support: Locale['support'] = {};
