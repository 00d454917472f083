import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceCard } from '../components/rewards/BalanceCard';
import { CatalogCard } from '../components/rewards/CatalogCard';
import { EarnCard } from '../components/rewards/EarnCard';
import { RedeemSheet } from '../components/rewards/RedeemSheet';
import { ChipGroup, Column, EmptyState, IconButton, PagedList, Screen } from '../components/ui';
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
  const items = listPagedItems(catalogQuery.data);
  const isNothingAffordable =
    catalogQuery.data !== undefined && filterCatalog(items, 'affordable', balance).length === 0;

  return (
    <Screen
      title={common.tabs.rewards}
      isTab
      headerActions={
        <IconButton
          icon="help-circle-outline"
          accessibilityLabel={rewards.earn.title}
          onPress={() => router.push('/earn')}
          style={styles.helpButton}
        />
      }
    >
      <PagedList
        query={catalogQuery}
        data={filterCatalog(items, filter, balance)}
        numColumns={2}
        columnWrapperStyle={styles.row}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <CatalogCard item={item} balance={balance} onPress={() => redemption.open(item)} />
          </View>
        )}
        header={
          <Column gap="sm" style={styles.header}>
            <Column gap="md">
              <BalanceCard />
              {isNothingAffordable && <EarnCard />}
            </Column>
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
  // Aligns the icon, not its touch target, with the screen padding.
  helpButton: { marginRight: -spacing.md },
  // The chips' touch targets are taller than the chips.
  header: { marginBottom: -spacing.xs },
  // Cells have a fixed width, so that the last card of an odd count does not stretch.
  row: { marginHorizontal: -COLUMN_GAP / 2 },
  cell: { width: '50%', paddingHorizontal: COLUMN_GAP / 2 },
});
