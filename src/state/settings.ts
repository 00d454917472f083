import { atom } from 'jotai';

import type { Language } from '../i18n';
import { createStoredAtom } from './storedAtoms';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

export const themePreferenceAtom = createStoredAtom<ThemePreference>('device', 'theme', 'system');

export const languagePreferenceAtom = createStoredAtom<LanguagePreference>(
  'device',
  'language',
  'system',
);

export const deviceLanguageAtom = atom<Language>('en');

export const languageAtom = atom((get) => {
  const preference = get(languagePreferenceAtom);
  return preference === 'system' ? get(deviceLanguageAtom) : preference;
});
