import { en, type Locale } from './locales/en';
import { ko } from './locales/ko';

export type { Locale };
export type Language = 'en' | 'ko';

export const LOCALES: Record<Language, Locale> = { en, ko };
