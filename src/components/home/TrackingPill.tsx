import { useTrackerSnapshot } from '../../hooks/tracking/useTrackerSnapshot';
import { useLocale } from '../../hooks/useLocale';
import { Pill } from '../ui';

/** TrackingBanner shows the off state, with its reason and a fix. */
export function TrackingPill() {
  const { home } = useLocale();
  const status = useTrackerSnapshot(({ state }) => state.status);

  if (status === 'off') return null;
  if (status === 'idle') return <Pill icon="radio-button-on" label={home.ready} />;
  return <Pill icon="radio-button-on" label={home.recording} color="positive" />;
}
