import { LegalDocument } from '../components/legal/LegalDocument';
import { useLocale } from '../hooks/useLocale';

export function PrivacyScreen() {
  return <LegalDocument content={useLocale().legal.privacy} />;
}
