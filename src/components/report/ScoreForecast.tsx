import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { Card, Icon, Stat } from '../ui';

interface ScoreForecastProps {
  score: number | null;
  forecastLabel: string;
  forecastScore: number;
}

/** Nothing if the change is too small to alter the rounded score. */
export function ScoreForecast({ score, forecastLabel, forecastScore }: ScoreForecastProps) {
  const { report } = useLocale();
  const { formatScore } = useFormatter();
  if (forecastScore === score) return null;

  return (
    <Card background="surfaceInset" style={styles.card}>
      <Stat label={report.currentScore} value={formatScore(score)} variant="figure" />
      <Icon name="arrow-forward" />
      <Stat
        label={forecastLabel}
        value={formatScore(forecastScore)}
        variant="figure"
        color="positive"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.md,
  },
});
