import type { DrivingEvent, TripMode } from '../../api/trips';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui';

export interface Appearance {
  icon: IconName;
  color: ColorName;
}

export const MODE_APPEARANCE: Record<TripMode, Appearance> = {
  car: { icon: 'car', color: 'primaryText' },
  transit: { icon: 'subway', color: 'transit' },
  other: { icon: 'bicycle', color: 'positive' },
};

/** An event's colour is the theme colour of the same name; `color` is that of its icon. */
export const EVENT_APPEARANCE: Record<DrivingEvent['type'], Appearance> = {
  suddenStart: { icon: 'flash', color: 'scrim' },
  hardAccel: { icon: 'trending-up', color: 'scrim' },
  hardBrake: { icon: 'alert', color: 'onPrimary' },
  speeding: { icon: 'speedometer', color: 'onPrimary' },
};
