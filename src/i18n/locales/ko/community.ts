import type { Locale } from '../en';

export const community: Locale['community'] = {};
