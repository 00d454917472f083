import type { Content } from '../../api/community';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { useLabelWithPoints } from './useLabelWithPoints';

/** Returns a function that confirms new content with its points and reloads what it changed. */
export function useAnnouncePublished(): (message: string, content: Content) => Promise<void> {
  const { queryClient } = useRuntime();
  const { showSuccess } = useToast();
  const labelWithPoints = useLabelWithPoints();
  return (message, content) => {
    showSuccess(labelWithPoints(message, content.pointsAwarded));
    return queryClient.invalidateQueries();
  };
}
