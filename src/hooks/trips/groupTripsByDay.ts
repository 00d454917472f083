import type { TripDayTotals, TripListItem, TripPage } from '../../api/trips';
import type { PendingTrip } from '../../tracking/tracker';
import { getSeoulDate } from '../../utils/time';

export type TripEntry =
  | { kind: 'pending'; startMs: number; trip: PendingTrip }
  | { kind: 'finished'; startMs: number; trip: TripListItem };

export interface TripDay {
  date: string;
  /** Undefined while the day has only pending trips. */
  totals: TripDayTotals | undefined;
  entries: TripEntry[];
}

/** Merges the server's trips with those still on the phone, newest first. */
export function groupTripsByDay(pages: TripPage[], pendingTrips: PendingTrip[]): TripDay[] {
  const finishedTrips = pages.flatMap((page) => page.items);
  const finishedIds = new Set(finishedTrips.map((trip) => trip.id));
  const totalsByDate = new Map(pages.flatMap((page) => page.days).map((day) => [day.date, day]));
  const entries = [
    ...finishedTrips.map((trip): TripEntry => ({
      kind: 'finished',
      startMs: Date.parse(trip.startAt),
      trip,
    })),
    ...pendingTrips
      .filter((trip) => !finishedIds.has(trip.id))
      .map((trip): TripEntry => ({ kind: 'pending', startMs: trip.startMs, trip })),
  ].sort((first, second) => second.startMs - first.startMs);

  const days = new Map<string, TripDay>();
  for (const entry of entries) {
    const date = getSeoulDate(entry.startMs);
    const day = days.get(date) ?? { date, totals: totalsByDate.get(date), entries: [] };
    day.entries.push(entry);
    days.set(date, day);
  }
  return [...days.values()];
}
