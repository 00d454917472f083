import type { PeriodSummary } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { MODE_APPEARANCE } from '../trips/appearance';
import { InsightCard } from './InsightCard';
import { ScoreForecast } from './ScoreForecast';

interface CarbonInsightsProps {
  summary: PeriodSummary;
}

/** What a driver can change; nothing for a period without car trips. */
export function CarbonInsights({ summary }: CarbonInsightsProps) {
  const strings = useLocale().report.carbon;
  const { formatDistance, formatMass } = useFormatter();
  const { suggestion, harshDrivingCo2G } = summary.carbon;
  const eventCount = summary.events.reduce((sum, event) => sum + event.count, 0);
  if (summary.distanceKmByMode.car === 0) return null;

  return (
    <>
      {eventCount > 0 ? (
        <InsightCard
          icon="speedometer"
          color="caution"
          title={strings.harshTitle(formatMass(harshDrivingCo2G))}
          message={strings.harshMessage(eventCount)}
        />
      ) : (
        <InsightCard
          icon="checkmark-circle"
          color="positive"
          title={strings.smoothTitle}
          message={strings.smoothMessage}
        />
      )}
      {suggestion && (
        <InsightCard
          icon={MODE_APPEARANCE.transit.icon}
          color={MODE_APPEARANCE.transit.color}
          title={strings.suggestionTitle}
          message={strings.suggestionMessage(
            formatDistance(suggestion.distanceKm),
            formatMass(suggestion.savedCo2G),
          )}
        >
          <ScoreForecast
            score={summary.ecoScore}
            forecastLabel={strings.withTransit}
            forecastScore={suggestion.ecoScore}
          />
        </InsightCard>
      )}
    </>
  );
}
