import { MarkerDot } from '../map/MarkerDot';
import { Text } from '../ui';

const DEFAULT_SIZE = 40;

interface ParkingMarkerProps {
  size?: number;
  isConfirmed?: boolean;
}

export function ParkingMarker({ size = DEFAULT_SIZE, isConfirmed = true }: ParkingMarkerProps) {
  return (
    <MarkerDot size={size} color={isConfirmed ? 'primary' : 'caution'}>
      <Text
        variant={size < DEFAULT_SIZE ? 'bodyStrong' : 'heading'}
        color={isConfirmed ? 'onPrimary' : 'surface'}
        allowFontScaling={false}
      >
        {isConfirmed ? 'P' : '?'}
      </Text>
    </MarkerDot>
  );
}
