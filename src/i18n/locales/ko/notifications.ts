import type { Locale } from '../en';

export const notifications: Locale['notifications'] = {};
