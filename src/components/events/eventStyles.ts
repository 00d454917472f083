import type { RewardEvent } from '../../api/events';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui';

export const RULE_ICONS: Record<RewardEvent['ruleKind'], { name: IconName; color: ColorName }> = {
  check_in: { name: 'gift', color: 'primaryText' },
  trip_count: { name: 'navigate', color: 'primaryText' },
  transit_trip_count: { name: 'train', color: 'transit' },
  distance_km: { name: 'map', color: 'caution' },
  safe_trip_count: { name: 'shield-checkmark', color: 'positive' },
};

export const STATUS_COLORS: Record<RewardEvent['status'], ColorName> = {
  claimable: 'positive',
  inProgress: 'primaryText',
  upcoming: 'primaryText',
  claimed: 'onSurfaceVariant',
  ended: 'onSurfaceVariant',
};
