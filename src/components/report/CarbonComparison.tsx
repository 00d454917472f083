import type { CarbonSummary } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { LabelledBar } from '../charts/LabelledBar';

interface CarbonComparisonProps {
  carbon: CarbonSummary;
}

export function CarbonComparison({ carbon }: CarbonComparisonProps) {
  const strings = useLocale().report.carbon;
  const { formatMass } = useFormatter();
  // Harsh driving can take the actual figure above that of driving everything.
  const maximumG = Math.max(carbon.co2G, carbon.allByCarCo2G);

  return (
    <>
      <LabelledBar
        label={strings.yourTrips}
        value={formatMass(carbon.co2G)}
        progress={carbon.co2G / maximumG}
        color={carbon.savedCo2G > 0 ? 'positive' : 'caution'}
      />
      <LabelledBar
        label={strings.allByCar}
        value={formatMass(carbon.allByCarCo2G)}
        progress={carbon.allByCarCo2G / maximumG}
        color="onSurfaceVariant"
      />
    </>
  );
}
