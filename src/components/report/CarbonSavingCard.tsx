import type { Report } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { chartSizes } from '../../theme';
import { getDisplayedSavingG } from '../../utils/carbon';
import { MAX_SCORE } from '../../utils/score';
import { Card, Column, ProgressRing, Row, Text } from '../ui';
import { CarbonComparison } from './CarbonComparison';

interface CarbonSavingCardProps {
  report: Report;
}

export function CarbonSavingCard({ report }: CarbonSavingCardProps) {
  const strings = useLocale().report;
  const { formatMass, formatScore } = useFormatter();
  const { carbon, ecoScore } = report.current;
  const previousSaving = formatMass(getDisplayedSavingG(report.previous.carbon));

  return (
    <Card>
      <Row gap="md">
        <Column gap="xxs" isFlexible>
          <Text variant="caption">{strings.carbon.saved}</Text>
          <Text variant="display" color={carbon.savedCo2G > 0 ? 'positive' : 'onSurface'}>
            {formatMass(getDisplayedSavingG(carbon))}
          </Text>
          {report.previous.tripCount > 0 && (
            <Text variant="caption">{strings.previousValue[report.range](previousSaving)}</Text>
          )}
        </Column>
        <ProgressRing
          progress={(ecoScore ?? 0) / MAX_SCORE}
          size={chartSizes.ring}
          color="positive"
          accessibilityLabel={`${strings.ecoScore} ${formatScore(ecoScore)}`}
        >
          <Text variant="title">{formatScore(ecoScore)}</Text>
          <Text variant="caption">{strings.ecoScore}</Text>
        </ProgressRing>
      </Row>
      <CarbonComparison carbon={carbon} />
    </Card>
  );
}
