import type { PeriodSummary } from '../../api/reports';
import { useLocale } from '../../hooks/useLocale';
import { MAX_SCORE } from '../../utils/score';
import { LabelledBar } from '../charts/LabelledBar';
import { MODE_APPEARANCE } from '../trips/appearance';
import { InsightCard } from './InsightCard';

interface EcoScoreExplanationProps {
  summary: PeriodSummary;
}

export function EcoScoreExplanation({ summary }: EcoScoreExplanationProps) {
  const { carbon } = useLocale().report;
  return (
    <InsightCard
      icon="leaf"
      color="positive"
      title={summary.ecoScore === 0 ? carbon.zeroScoreTitle : carbon.scoreTitle}
      message={summary.ecoScore === 0 ? carbon.zeroScoreMessage : carbon.scoreMessage}
    >
      {summary.carbon.modes.map(({ mode, ecoScore }) => (
        <LabelledBar
          key={mode}
          label={carbon.tripOfMode[mode]}
          value={String(ecoScore)}
          progress={ecoScore / MAX_SCORE}
          color={MODE_APPEARANCE[mode].color}
        />
      ))}
    </InsightCard>
  );
}
