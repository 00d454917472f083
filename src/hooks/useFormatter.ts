import { useAtomValue } from 'jotai';

import { LOCALES } from '../i18n';
import { createFormatter, type Formatter } from '../i18n/createFormatter';
import { languageAtom } from '../state/settings';

const FORMATTERS = { en: createFormatter(LOCALES.en), ko: createFormatter(LOCALES.ko) };

export function useFormatter(): Formatter {
  return FORMATTERS[useAtomValue(languageAtom)];
}
