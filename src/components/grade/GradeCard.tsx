import type { GradeStanding } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { chartSizes } from '../../theme';
import { MAX_SCORE } from '../../utils/score';
import { LabelledBar } from '../charts/LabelledBar';
import { SCORE_COLORS, SCORE_NAMES } from '../report/chartColors';
import { Card, Column, ProgressRing, Row, Text } from '../ui';

interface GradeCardProps {
  standing: GradeStanding;
  onPress?: () => void;
}

export function GradeCard({ standing, onPress }: GradeCardProps) {
  const { report } = useLocale();
  const { formatRemainingDistance, formatScore } = useFormatter();
  const { grade, safetyScore, bonusPercent, qualifyingDistanceKm, requiredDistanceKm } = standing;
  const remainingKm = requiredDistanceKm - qualifyingDistanceKm;
  const progress =
    remainingKm > 0 ? qualifyingDistanceKm / requiredDistanceKm : (safetyScore ?? 0) / MAX_SCORE;

  function getStatusText(): string {
    if (remainingKm > 0) return report.grade.qualifying(formatRemainingDistance(remainingKm));
    if (safetyScore === null) return report.grade.noRecentDrive;
    return bonusPercent > 0 ? report.grade.bonus(grade, bonusPercent) : report.grade.noBonus;
  }

  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <ProgressRing
          progress={progress}
          size={chartSizes.ring}
          accessibilityLabel={report.grade.name(grade)}
        >
          <Text variant="display">{grade}</Text>
        </ProgressRing>
        <Column gap="sm" isFlexible>
          {SCORE_NAMES.map((scoreName) => (
            <LabelledBar
              key={scoreName}
              label={report[scoreName]}
              value={formatScore(standing[scoreName])}
              progress={(standing[scoreName] ?? 0) / MAX_SCORE}
              color={SCORE_COLORS[scoreName]}
            />
          ))}
          <Text variant="caption">{getStatusText()}</Text>
        </Column>
      </Row>
    </Card>
  );
}
