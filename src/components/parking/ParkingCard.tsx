import { useRouter } from 'expo-router';

import { useParking } from '../../hooks/parking/useParking';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { MINUTE_MS } from '../../utils/time';
import { HomeTile } from '../home/HomeTile';

/** The tile on Home. */
export function ParkingCard() {
  const { common, trips } = useLocale();
  const { formatTime, formatTimeAgo } = useFormatter();
  const router = useRouter();
  const nowMs = useNow(MINUTE_MS);
  const { query, locations } = useParking();
  const [location] = locations;
  const { parking } = trips;

  function describeLocation(): [value: string, detail: string] {
    if (location) {
      const { timeMs, isConfirmed } = location;
      return [formatTime(timeMs), isConfirmed ? formatTimeAgo(timeMs, nowMs) : parking.unconfirmed];
    }
    if (query.data === null) return [parking.noneYet, parking.savedAfterDrive];
    return ['–', query.isError ? common.loadFailed : common.loading];
  }

  const [value, detail] = describeLocation();
  return (
    <HomeTile
      icon="location"
      label={parking.lastParking}
      value={value}
      detail={detail}
      onPress={() => router.push('/parking')}
    />
  );
}
