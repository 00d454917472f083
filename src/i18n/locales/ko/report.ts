import type { Locale } from '../en';

export const report: Locale['report'] = {};
