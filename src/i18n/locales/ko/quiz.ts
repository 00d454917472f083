import type { Locale } from '../en';

export const quiz: Locale['quiz'] = {};
