import type { TripDetail, TripMode } from '../../api/trips';
import { useChangeTripMode } from '../../hooks/trips/useTrip';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { MINUTE_MS } from '../../utils/time';
import { Column, ErrorText, SegmentedControl, Text } from '../ui';
import { MODE_APPEARANCE } from './appearance';

const MODES: TripMode[] = ['car', 'transit', 'other'];

interface TripModeControlProps {
  trip: TripDetail;
}

export function TripModeControl({ trip }: TripModeControlProps) {
  const { common, trips } = useLocale();
  const { formatDate } = useFormatter();
  const modeChange = useChangeTripMode(trip.id);
  const isEditable = useNow(MINUTE_MS) <= Date.parse(trip.modeEditableUntil);
  const deadline = formatDate(trip.modeEditableUntil);

  function selectMode(mode: TripMode): void {
    if (mode !== trip.mode) modeChange.mutate(mode);
  }

  return (
    <Column gap="xs">
      <SegmentedControl
        accessibilityLabel={trips.mode.label}
        options={MODES.map((mode) => ({
          value: mode,
          label: common.modes[mode],
          icon: MODE_APPEARANCE[mode].icon,
        }))}
        value={modeChange.isPending ? modeChange.variables : trip.mode}
        isDisabled={!isEditable || modeChange.isPending}
        onChange={selectMode}
      />
      {modeChange.isError ? (
        <ErrorText error={modeChange.error} />
      ) : (
        <Text variant="caption" align="center">
          {isEditable ? trips.mode.editableUntil(deadline) : trips.mode.lockedSince(deadline)}
        </Text>
      )}
    </Column>
  );
}
