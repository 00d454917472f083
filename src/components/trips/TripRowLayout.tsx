import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '../../theme';
import type { Coordinate } from '../../utils/geo';
import { Column, Row, Text, Touchable } from '../ui';
import type { Appearance } from './appearance';
import { RouteThumbnail } from './RouteThumbnail';

interface TripRowLayoutProps {
  route: Coordinate[];
  appearance: Appearance;
  /** Says to a screen reader what the icon shows. */
  modeLabel?: string;
  title: string;
  timeRange: string;
  status: string;
  statusColor: ColorName;
  statusDetail: string;
  onPress: () => void;
}

export function TripRowLayout({
  route,
  appearance,
  modeLabel,
  title,
  timeRange,
  status,
  statusColor,
  statusDetail,
  onPress,
}: TripRowLayoutProps) {
  const labelParts = new Set([modeLabel, title, timeRange, status, statusDetail]);
  return (
    <Touchable
      aria-label={[...labelParts].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <RouteThumbnail route={route} appearance={appearance} />
      <Column gap="xxs" isFlexible>
        <Row gap="xxs" justify="space-between" isWrapping>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="bodyStrong" color={statusColor}>
            {status}
          </Text>
        </Row>
        <Row gap="xxs" justify="space-between" isWrapping>
          <Text variant="caption">{timeRange}</Text>
          <Text variant="caption">{statusDetail}</Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
