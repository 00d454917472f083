import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../ui';

export function OfflineNotice() {
  const { common, quiz } = useLocale();
  return (
    <Notice
      icon="cloud-offline-outline"
      color="caution"
      title={common.offline}
      message={quiz.offlineHint}
    />
  );
}
