import { useRouter } from 'expo-router';

import { useReport } from '../../hooks/report/useReport';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { getDisplayedSavingG } from '../../utils/carbon';
import { getCalendarPeriod } from '../../utils/reportPeriod';
import { Card, Row, Skeleton, Stat } from '../ui';

const SKELETON_HEIGHTS = [82];

export function WeekSummaryCard() {
  const { report } = useLocale();
  const { formatDistance, formatMass, formatScore } = useFormatter();
  const router = useRouter();
  const { data, isPending } = useReport(getCalendarPeriod('week', useToday()));

  if (isPending) return <Skeleton heights={SKELETON_HEIGHTS} />;
  // The screen around the card reports a failed connection.
  if (!data) return null;
  const { distanceKm, safetyScore, carbon } = data.current;

  return (
    <Card onPress={() => router.push('/report')}>
      <Row justify="space-between" isWrapping>
        <Stat variant="figure" label={report.thisWeek} value={formatDistance(distanceKm)} />
        <Stat variant="figure" label={report.safetyScore} value={formatScore(safetyScore)} />
        <Stat
          variant="figure"
          label={report.carbon.saved}
          value={formatMass(getDisplayedSavingG(carbon))}
        />
      </Row>
    </Card>
  );
}
