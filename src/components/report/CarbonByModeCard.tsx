import type { CarbonSummary } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { MODE_APPEARANCE } from '../trips/appearance';
import { Card, Column, IconTile, ProgressBar, Row, Text } from '../ui';

interface CarbonByModeCardProps {
  carbon: CarbonSummary;
}

export function CarbonByModeCard({ carbon }: CarbonByModeCardProps) {
  const { common, report } = useLocale();
  const { formatDistance, formatMass } = useFormatter();

  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {report.carbon.byMode}
      </Text>
      {carbon.modes.map(({ mode, distanceKm, co2G, co2GPerKm }) => (
        <Row key={mode} gap="md" accessible>
          <IconTile name={MODE_APPEARANCE[mode].icon} color={MODE_APPEARANCE[mode].color} />
          <Column gap="xxs" isFlexible>
            <Row justify="space-between">
              <Text>{common.modes[mode]}</Text>
              <Text variant="bodyStrong">{formatMass(co2G)}</Text>
            </Row>
            <ProgressBar
              progress={co2G && co2G / carbon.co2G}
              color={MODE_APPEARANCE[mode].color}
            />
            <Text variant="caption">
              {formatDistance(distanceKm)} · {formatMass(co2GPerKm)}/km
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
