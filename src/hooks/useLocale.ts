import { useAtomValue } from 'jotai';

import { LOCALES, type Locale } from '../i18n';
import { languageAtom } from '../state/settings';

export function useLocale(): Locale {
  return LOCALES[useAtomValue(languageAtom)];
}
