import { StyleSheet, View } from 'react-native';

import type { GradeDetails, GradeStanding } from '../../api/reports';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { radius, sizes } from '../../theme';
import { ListRow, Pill, Text } from '../ui';

interface GradeLevelRowProps {
  level: GradeDetails['levels'][number];
  standing: GradeStanding;
}

export function GradeLevelRow({ level, standing }: GradeLevelRowProps) {
  const { colors } = useTheme();
  const strings = useLocale().report.grade;
  const isCurrent = level.grade === standing.grade;
  const backgroundColor = isCurrent ? colors.primary : colors.surfaceInset;

  return (
    <ListRow
      leading={
        <View style={[styles.badge, { backgroundColor }]}>
          <Text
            variant="heading"
            color={isCurrent ? 'onPrimary' : 'onSurfaceVariant'}
            aria-label={strings.name(level.grade)}
          >
            {level.grade}
          </Text>
        </View>
      }
      title={strings.levelBonus(level.bonusPercent)}
      subtitle={
        level.minSafetyScore > 0 ? strings.threshold(level.minSafetyScore) : strings.lowestLevel
      }
      trailing={isCurrent && <Pill label={strings.currentLevel} />}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
