import { createStore } from 'jotai';

import { LOCALES, type Locale } from '../i18n';
import { getDeviceLanguage } from '../i18n/deviceLanguage';
import { deviceLanguageAtom, languageAtom } from './settings';
import { restoreStoredAtoms } from './storedAtoms';

/** Reads the user's locale from storage, for adapters that are constructed before the runtime. */
export async function readStoredLocale(): Promise<Locale> {
  const store = createStore();
  store.set(deviceLanguageAtom, getDeviceLanguage());
  await restoreStoredAtoms(store, 'device');
  return LOCALES[store.get(languageAtom)];
}
