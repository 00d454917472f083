import { useRouter } from 'expo-router';

import {
  type TrackingProblem,
  useTrackingProblem,
} from '../../hooks/permissions/useTrackingProblem';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { type IconName, Notice } from '../ui';

const PROBLEM_ICONS: Record<TrackingProblem, IconName> = {
  paused: 'pause-circle',
  locationService: 'warning',
  precision: 'warning',
  location: 'warning',
  storage: 'alert-circle',
  motion: 'walk',
};

export function TrackingBanner() {
  const { banner } = useLocale().permissions;
  const { tracker } = useRuntime();
  const router = useRouter();
  const problem = useTrackingProblem();
  if (problem === null) return null;

  function fixProblem(): void {
    if (problem === 'paused') void tracker.setPaused(false);
    else if (problem === 'storage') void tracker.refresh();
    else router.push('/permissions');
  }

  const { title, message, action } = banner[problem];
  return (
    <Notice
      icon={PROBLEM_ICONS[problem]}
      color={problem === 'storage' ? 'negative' : 'caution'}
      title={title}
      message={message}
      action={{ label: action, onPress: fixProblem }}
    />
  );
}
