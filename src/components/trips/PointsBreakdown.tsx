import type { TripDetail } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { ListGroup, ListRow, SectionHeader, Text } from '../ui';

interface PointsBreakdownProps {
  trip: TripDetail;
}

export function PointsBreakdown({ trip }: PointsBreakdownProps) {
  const { points } = useLocale().trips;
  const { formatDistance, formatPoints, formatSignedPoints } = useFormatter();
  const breakdown = trip.pointsBreakdown;
  const rows = [
    {
      title: points.base,
      subtitle: breakdown.isBaseCapped
        ? points.cappedBaseHint(formatPoints(breakdown.dailyBaseCap))
        : points.baseHint(formatDistance(trip.distanceKm)),
      amount: breakdown.base,
    },
    {
      title: points.gradeBonus(breakdown.grade),
      subtitle:
        breakdown.gradeBonusPercent > 0
          ? points.gradeBonusHint(breakdown.gradeBonusPercent)
          : points.noGradeBonusHint,
      amount: breakdown.gradeBonus,
    },
    {
      title: points.distanceBonus,
      subtitle: points.distanceBonusHint(breakdown.distanceBonusStepKm),
      amount: breakdown.distanceBonus,
    },
  ];

  return (
    <>
      <SectionHeader
        title={points.title}
        trailing={
          <Text variant="bodyStrong" color="primaryText">
            {formatSignedPoints(trip.pointsAwarded)}
          </Text>
        }
      />
      <ListGroup>
        {rows.map(({ title, subtitle, amount }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            trailing={
              <Text variant="bodyStrong" color={amount > 0 ? 'onSurface' : 'onSurfaceVariant'}>
                {formatSignedPoints(amount)}
              </Text>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
