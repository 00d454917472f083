import { StyleSheet, View } from 'react-native';

import type { ReportDay } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { LegendItem } from '../charts/LegendItem';
import { CHART_MODES, MODE_COLORS } from './chartColors';

interface ModeLegendProps {
  distanceKmByMode: ReportDay['distanceKmByMode'];
}

export function ModeLegend({ distanceKmByMode }: ModeLegendProps) {
  const { common } = useLocale();
  const { formatDistance } = useFormatter();
  return (
    <View style={styles.legend}>
      {CHART_MODES.filter((mode) => distanceKmByMode[mode] > 0).map((mode) => (
        <LegendItem
          key={mode}
          color={MODE_COLORS[mode]}
          label={`${common.modes[mode]} ${formatDistance(distanceKmByMode[mode])}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
