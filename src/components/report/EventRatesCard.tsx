import type { Report } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { LegendItem } from '../charts/LegendItem';
import { Card, Column, StatGrid, Text } from '../ui';
import { ChangeLabel } from './ChangeLabel';

interface EventRatesCardProps {
  report: Report;
}

export function EventRatesCard({ report }: EventRatesCardProps) {
  const strings = useLocale().report;
  const { formatDistance, formatNumber } = useFormatter();
  const { range, current, previous } = report;
  if (current.distanceKmByMode.car === 0) return null;

  return (
    <Card>
      <Column>
        <Text variant="bodyStrong" role="heading">
          {strings.eventRates}
        </Text>
        <Text variant="caption">
          {strings.eventRatesSource(formatDistance(current.distanceKmByMode.car))}
        </Text>
      </Column>
      <StatGrid>
        {current.events.map(({ type, rate }) => (
          <Column key={type} gap="xxs" accessible>
            <LegendItem color={type} label={strings.eventShortNames[type]} />
            <Text variant="figure">{rate ? formatNumber(rate, 1) : 0}</Text>
            <ChangeLabel
              value={rate}
              previousValue={previous.events.find((event) => event.type === type)?.rate ?? null}
              range={range}
              fractionDigits={1}
              isLowerBetter
            />
          </Column>
        ))}
      </StatGrid>
    </Card>
  );
}
