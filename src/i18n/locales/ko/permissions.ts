import type { Locale } from '../en';

export const permissions: Locale['permissions'] = {};
