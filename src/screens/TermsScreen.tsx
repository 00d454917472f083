import { LegalDocument } from '../components/legal/LegalDocument';
import { useLocale } from '../hooks/useLocale';

export function TermsScreen() {
  return <LegalDocument content={useLocale().legal.terms} />;
}
