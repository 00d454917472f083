import { getSeoulDate } from './time';

export interface DayGroup<Item> {
  /** `YYYY-MM-DD`. */
  date: string;
  items: Item[];
}

/** Groups `items`, which must be sorted by time, and keeps their order. */
export function groupBySeoulDate<Item>(
  items: Item[],
  getInstant: (item: Item) => number | string,
): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  for (const item of items) {
    const date = getSeoulDate(getInstant(item));
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === date) lastGroup.items.push(item);
    else groups.push({ date, items: [item] });
  }
  return groups;
}
