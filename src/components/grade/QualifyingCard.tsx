import type { GradeStanding } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { LabelledBar } from '../charts/LabelledBar';
import { InsightCard } from '../report/InsightCard';

interface QualifyingCardProps {
  standing: GradeStanding;
}

export function QualifyingCard({ standing }: QualifyingCardProps) {
  const { grade } = useLocale().report;
  const { formatNumber } = useFormatter();
  const { qualifyingDistanceKm, requiredDistanceKm } = standing;
  if (qualifyingDistanceKm >= requiredDistanceKm) return null;
  // Rounded down, so that 49.96 km does not read as complete.
  const drivenKm = Math.floor(qualifyingDistanceKm * 10) / 10;

  return (
    <InsightCard
      icon="flag"
      title={grade.qualifyingTitle(requiredDistanceKm)}
      message={grade.qualifyingMessage(requiredDistanceKm)}
    >
      <LabelledBar
        label={grade.drivenSoFar}
        value={`${formatNumber(drivenKm, 1)} / ${requiredDistanceKm} km`}
        progress={qualifyingDistanceKm / requiredDistanceKm}
      />
    </InsightCard>
  );
}
