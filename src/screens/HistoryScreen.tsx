import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { Balance } from '../components/rewards/Balance';
import { PointEntryRow } from '../components/rewards/PointEntryRow';
import {
  Card,
  Column,
  EmptyState,
  ListGroup,
  PagedList,
  Screen,
  SegmentedControl,
  Text,
} from '../components/ui';
import {
  ENTRY_FILTERS,
  groupEntriesByDay,
  usePointEntries,
  type EntryFilter,
} from '../hooks/rewards/usePointEntries';
import { useFormatter } from '../hooks/useFormatter';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { listPagedItems } from '../hooks/usePagedQuery';
import { HOUR_MS } from '../utils/time';

export function HistoryScreen() {
  const { earn, entries } = useLocale().rewards;
  const { formatDay } = useFormatter();
  const nowMs = useNow(HOUR_MS);
  const queryClient = useQueryClient();
  const [filter, setFilter] = useState<EntryFilter>('all');
  const query = usePointEntries(filter);

  return (
    <Screen title={entries.title}>
      <PagedList
        query={query}
        data={groupEntriesByDay(listPagedItems(query.data))}
        keyExtractor={(day) => day.date}
        renderItem={({ item: day }) => (
          <Column gap="sm">
            <Text variant="bodyStrong" role="heading">
              {formatDay(day.date, nowMs)}
            </Text>
            <ListGroup>
              {day.items.map((entry) => (
                <PointEntryRow key={entry.id} entry={entry} />
              ))}
            </ListGroup>
          </Column>
        )}
        header={
          <Card>
            <Balance />
            <SegmentedControl
              accessibilityLabel={entries.filterLabel}
              options={ENTRY_FILTERS.map((value) => ({ value, label: entries.filters[value] }))}
              value={filter}
              onChange={setFilter}
            />
          </Card>
        }
        emptyState={
          filter === 'debit' ? (
            <EmptyState
              icon="receipt-outline"
              title={entries.noDebitsTitle}
              message={entries.noDebitsMessage}
            />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={entries.emptyTitle}
              message={entries.emptyMessage}
              action={{ label: earn.title, onPress: () => router.push('/earn') }}
            />
          )
        }
        skeletonHeights={[208, 140]}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      />
    </Screen>
  );
}
