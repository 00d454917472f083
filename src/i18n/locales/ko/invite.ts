import type { Locale } from '../en';

export const invite: Locale['invite'] = {};
