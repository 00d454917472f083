import { useState } from 'react';

import type { DrivingEvent } from '../../api/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Button, ListGroup, ListRow, Notice, SectionHeader, Text } from '../ui';
import { EventMarker } from './EventMarker';

const COLLAPSED_EVENT_COUNT = 5;
// On a long trip a penalty falls below this, and one decimal would show it as 0.0.
const MIN_ONE_DECIMAL_PENALTY = 0.1;
const NO_BREAK_SPACE = '\u00a0';

interface DrivingEventListProps {
  events: DrivingEvent[];
}

export function DrivingEventList({ events }: DrivingEventListProps) {
  const { eventList, eventTypes } = useLocale().trips;
  const { formatNumber, formatSignedNumber, formatSpeed, formatTime } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);

  function describeSpeed(event: DrivingEvent): string {
    if (event.type === 'speeding') return eventList.speedingPeak(formatSpeed(event.value));
    const change = `${formatNumber(event.fromSpeedKmh)} → ${formatSpeed(event.toSpeedKmh)}`;
    return change.replaceAll(' ', NO_BREAK_SPACE);
  }

  function formatPenalty(penalty: number): string {
    return formatSignedNumber(-penalty, penalty < MIN_ONE_DECIMAL_PENALTY ? 2 : 1);
  }

  if (events.length === 0) {
    return (
      <Notice icon="shield-checkmark" title={eventList.noneTitle} message={eventList.noneHint} />
    );
  }
  return (
    <>
      <SectionHeader
        title={eventList.title}
        trailing={<Text variant="caption">{eventList.penaltyHeading}</Text>}
      />
      <ListGroup>
        {shownEvents.map((event, index) => (
          <ListRow
            key={index}
            leading={<EventMarker type={event.type} />}
            title={eventTypes[event.type]}
            subtitle={`${formatTime(event.t)} · ${describeSpeed(event)}`}
            trailing={<Text variant="bodyStrong">{formatPenalty(event.penalty)}</Text>}
          />
        ))}
        {shownEvents.length < events.length && (
          <Button
            label={eventList.showAll(events.length)}
            variant="link"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}
