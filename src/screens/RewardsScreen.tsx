import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceCard } from '../components/rewards/BalanceCard';
import { CatalogCard } from '../components/rewards/CatalogCard';
import { RedeemSheet } from '../components/rewards/RedeemSheet';
import { ChipGroup, Column, EmptyState, PagedList, Screen } from '../components/ui';
import {
  CATALOG_FILTERS,
  filterCatalog,
  useCatalog,
  type CatalogFilter,
} from '../hooks/rewards/useCatalog';
import { useRedemption } from '../hooks/rewards/useRedemption';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';
import { spacing } from '../theme';

const COLUMN_GAP = spacing.md;

export function RewardsScreen() {
  const { common, rewards } = useLocale();
  const { catalog } = rewards;
  const queryClient = useQueryClient();
  const catalogQuery = useCatalog();
  const balance = useCurrentUser().data?.pointsBalance;
  const redemption = useRedemption();
  const [filter, setFilter] = useState<CatalogFilter>('all');

  return (
    <Screen title={common.tabs.rewards} isTab>
      <PagedList
        query={catalogQuery}
        data={filterCatalog(listPagedItems(catalogQuery.data), filter, balance)}
        numColumns={2}
        columnWrapperStyle={styles.row}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <CatalogCard item={item} balance={balance} onPress={() => redemption.open(item)} />
          </View>
        )}
        header={
          <Column gap="sm" style={styles.header}>
            <BalanceCard />
            <ChipGroup
              accessibilityLabel={catalog.filterLabel}
              options={CATALOG_FILTERS.map((value) => ({ value, label: catalog.filters[value] }))}
              value={filter}
              onChange={setFilter}
            />
          </Column>
        }
        emptyState={
          filter === 'affordable' ? (
            <EmptyState
              icon="gift-outline"
              title={catalog.noneAffordableTitle}
              message={catalog.noneAffordableMessage}
              action={{ label: catalog.seeEvents, onPress: () => router.push('/events') }}
            />
          ) : (
            <EmptyState
              icon="gift-outline"
              title={catalog.emptyTitle}
              message={catalog.emptyMessage}
            />
          )
        }
        skeletonHeights={[184, 184]}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      />
      <RedeemSheet redemption={redemption} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than the chips.
  header: { marginBottom: -spacing.xs },
  // Cells have a fixed width, so that the last card of an odd count does not stretch.
  row: { marginHorizontal: -COLUMN_GAP / 2 },
  cell: { width: '50%', paddingHorizontal: COLUMN_GAP / 2 },
});
