import type { GradeDetails } from '../../api/reports';
import { useLocale } from '../../hooks/useLocale';
import { InsightCard } from '../report/InsightCard';
import { ScoreForecast } from '../report/ScoreForecast';

interface HabitCardProps {
  details: GradeDetails;
}

export function HabitCard({ details: { standing, costliestHabit: habit } }: HabitCardProps) {
  const { report, trips } = useLocale();
  const strings = report.grade;
  if (standing.safetyScore === null) return null;
  if (habit === null) {
    return (
      <InsightCard
        icon="shield-checkmark"
        color="positive"
        title={strings.noHabitTitle}
        message={strings.noHabitMessage}
      />
    );
  }

  const tip = strings.tips[habit.type];
  const isPromotion = habit.gradeWithout !== standing.grade;
  return (
    <InsightCard
      icon="warning"
      color="caution"
      caption={strings.habitCaption}
      title={strings.habitTitle(trips.eventTypes[habit.type], habit.eventCount)}
      message={isPromotion ? `${strings.promotion(habit.gradeWithout)} ${tip}` : tip}
    >
      <ScoreForecast
        score={standing.safetyScore}
        forecastLabel={strings.withoutHabit}
        forecastScore={habit.safetyScoreWithout}
      />
    </InsightCard>
  );
}
