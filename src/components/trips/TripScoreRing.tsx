import type { TripDetail } from '../../api/trips';
import { useLocale } from '../../hooks/useLocale';
import type { ColorName } from '../../theme';
import { MAX_SCORE } from '../../utils/score';
import { ProgressRing, Text } from '../ui';

const SIZE = 80;
const MIN_GOOD_SAFETY_SCORE = 90;
const MIN_FAIR_SAFETY_SCORE = 70;

interface TripScoreRingProps {
  trip: TripDetail;
}

/** Shows the safety score of a car trip, and the eco score of any other scored trip. */
export function TripScoreRing({ trip }: TripScoreRingProps) {
  const { trips } = useLocale();
  const score = trip.safetyScore ?? trip.ecoScore;
  if (score === null) return null;

  const isSafety = trip.safetyScore !== null;
  const label = isSafety ? trips.safety : trips.eco;
  return (
    <ProgressRing
      size={SIZE}
      progress={score / MAX_SCORE}
      color={isSafety ? getSafetyColor(score) : 'positive'}
      accessibilityLabel={`${label} ${score}`}
    >
      <Text variant="figure" allowFontScaling={false}>
        {score}
      </Text>
      <Text variant="tabLabel" color="onSurfaceVariant" allowFontScaling={false}>
        {label}
      </Text>
    </ProgressRing>
  );
}

function getSafetyColor(score: number): ColorName {
  if (score >= MIN_GOOD_SAFETY_SCORE) return 'positive';
  return score >= MIN_FAIR_SAFETY_SCORE ? 'caution' : 'negative';
}
