import type { Locale } from '../en';

export const rewards: Locale['rewards'] = {};
