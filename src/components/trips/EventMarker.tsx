import type { DrivingEvent } from '../../api/trips';
import { iconSize } from '../../theme';
import { MarkerDot } from '../map/MarkerDot';
import { Icon } from '../ui';
import { EVENT_APPEARANCE } from './appearance';

const SIZE = 28;

interface EventMarkerProps {
  type: DrivingEvent['type'];
}

export function EventMarker({ type }: EventMarkerProps) {
  const { icon, color } = EVENT_APPEARANCE[type];
  return (
    <MarkerDot size={SIZE} color={type}>
      <Icon name={icon} color={color} size={iconSize.sm} />
    </MarkerDot>
  );
}
