import { getLocales } from 'expo-localization';

import type { Language } from '.';

export function getDeviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';
}
