import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from './Notice';

interface StaleDataNoticeProps {
  query: { data: unknown; isRefetchError: boolean; refetch(): unknown };
}

export function hasStaleData(query: StaleDataNoticeProps['query'], isOnline: boolean): boolean {
  return query.data !== undefined && (!isOnline || query.isRefetchError);
}

/** Says that cached data is shown because the phone is offline or the last refresh failed. */
export function StaleDataNotice({ query }: StaleDataNoticeProps) {
  const { common } = useLocale();
  const isOnline = useIsOnline();
  if (!hasStaleData(query, isOnline)) return null;
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={common.offline}
        message={common.savedContentHint}
      />
    );
  }
  return (
    <Notice
      icon="alert-circle-outline"
      title={common.refreshFailed}
      message={common.savedContentHint}
      action={{ label: common.retry, onPress: () => query.refetch() }}
    />
  );
}
