import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Content } from '../../api/community';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { useLabelWithPoints } from './useLabelWithPoints';

/** Returns a function that confirms new content with its points and reloads what it changed. */
export function useAnnouncePublished(): (message: string, content: Content) => void {
  const { queryClient } = useRuntime();
  const { showSuccess } = useToast();
  const labelWithPoints = useLabelWithPoints();
  return (message, content) => {
    showSuccess(labelWithPoints(message, content.pointsAwarded));
    if (content.pointsAwarded > 0) void notificationAsync(NotificationFeedbackType.Success);
    void queryClient.invalidateQueries();
  };
}
