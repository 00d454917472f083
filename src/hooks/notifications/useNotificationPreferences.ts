import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  fetchNotificationPreferences,
  saveNotificationPreferences,
  type NotificationPreferences,
} from '../../api/notifications';
import { PERSISTED_QUERY } from '../../runtime/queryCache';
import { useFormatter } from '../useFormatter';
import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

const PREFERENCES_KEY = ['notificationPreferences'];

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: PREFERENCES_KEY,
    queryFn: () => fetchNotificationPreferences(api),
  });
}

/** Confirms with the date, as is required in Korea for a change of consent to advertising. */
export function useSetEventNews(): UseMutationResult<NotificationPreferences, Error, boolean> {
  const { api, queryClient, services } = useRuntime();
  const { settings } = useLocale().notifications;
  const { formatDate } = useFormatter();
  const { showSuccess, showError } = useToast();
  return useMutation({
    mutationFn: (isEventNewsEnabled) => saveNotificationPreferences(api, { isEventNewsEnabled }),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      queryClient.setQueryData(PREFERENCES_KEY, preferences);
      const date = formatDate(services.clock.now(), {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
      });
      const { eventNewsEnabled, eventNewsDisabled } = settings;
      showSuccess(
        preferences.isEventNewsEnabled ? eventNewsEnabled(date) : eventNewsDisabled(date),
      );
    },
    onError: (error) => showError(error),
  });
}
