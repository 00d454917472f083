import type { RewardEvent } from '../../api/events';
import { addDays, getSeoulDate, HOUR_MS } from '../../utils/time';
import { useFormatter } from '../useFormatter';
import { useLocale } from '../useLocale';
import { useNow } from '../useNow';

interface EventSummary {
  goal: string;
  progress: string;
  /** One line for a card, such as `3 of 5 rides · ends Sunday`. */
  caption: string;
}

/** An end is exclusive: an event that ends at Monday 00:00 is shown as ending on Sunday. */
export function getLastInstantMs(endAt: string): number {
  return Date.parse(endAt) - 1;
}

export function useEventSummary(event: RewardEvent): EventSummary {
  const { events } = useLocale();
  const { formatDate, formatNumber } = useFormatter();
  const today = getSeoulDate(useNow(HOUR_MS));
  const rule = events.rules[event.ruleKind];
  const target = formatNumber(event.target);
  const progress = rule.progress(formatNumber(Math.floor(event.progress)), target);

  function formatNearDay(instant: number | string): string {
    const date = getSeoulDate(instant);
    if (date === today) return events.today;
    const isWithinWeek = date > today && date < addDays(today, 7);
    return formatDate(instant, isWithinWeek ? { weekday: 'long' } : undefined);
  }

  function getCaption(): string {
    if (event.status === 'claimed' || event.status === 'ended')
      return events.statuses[event.status];
    if (event.status === 'upcoming') return events.starts(formatNearDay(event.startAt));
    if (event.status === 'claimable' && event.ruleKind !== 'check_in') {
      return events.claimBy(formatNearDay(getLastInstantMs(event.claimEndAt)));
    }
    return `${progress} · ${events.ends(formatNearDay(getLastInstantMs(event.endAt)))}`;
  }

  return { goal: rule.goal(target), progress, caption: getCaption() };
}
