import { NetworkError } from '../../api/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { common } = useLocale();
  const getErrorMessage = useErrorMessage();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? common.offline : common.loadFailed}
      message={isOffline ? common.offlineHint : getErrorMessage(error)}
      action={{ label: common.retry, onPress: onRetry }}
    />
  );
}
