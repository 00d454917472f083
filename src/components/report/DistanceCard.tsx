import { useState } from 'react';

import type { Report } from '../../api/reports';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { Card, Column, Text } from '../ui';
import { DayDetails } from './DayDetails';
import { DistanceChart } from './DistanceChart';
import { ModeLegend } from './ModeLegend';

interface DistanceCardProps {
  report: Report;
}

export function DistanceCard({ report }: DistanceCardProps) {
  const strings = useLocale().report;
  const { formatDistance, formatSignedNumber } = useFormatter();
  const today = useToday();
  const [tappedDate, setTappedDate] = useState<string | null>(null);
  const { range, current, previous, days } = report;
  const selectedDay = days.find((day) => day.date === tappedDate);
  const changeKm = Math.round(current.distanceKm - previous.distanceKm);
  // A period that is still running has not fallen short of the previous one yet.
  const isCatchingUp = changeKm < 0 && current.endDate >= today;
  const comparison =
    changeKm === 0 || isCatchingUp
      ? strings.previousValue[range](formatDistance(previous.distanceKm))
      : strings.change[range](`${formatSignedNumber(changeKm)} km`);

  return (
    <Card>
      <Column gap="xxs">
        <Text variant="caption">
          {strings.distance} · {strings.tripCount(current.tripCount)}
        </Text>
        <Text variant="title">{formatDistance(current.distanceKm)}</Text>
        {previous.tripCount > 0 && <Text variant="caption">{comparison}</Text>}
      </Column>
      <DistanceChart
        days={days}
        selectedDate={selectedDay?.date ?? null}
        onSelectDate={setTappedDate}
      />
      <ModeLegend distanceKmByMode={current.distanceKmByMode} />
      {selectedDay && (
        <DayDetails
          day={selectedDay}
          hasPrevious={selectedDay.date > current.startDate}
          hasNext={selectedDay.date < current.endDate}
          onSelectDate={setTappedDate}
        />
      )}
    </Card>
  );
}
