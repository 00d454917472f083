import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CouponCard } from '../components/rewards/CouponCard';
import { CouponDetails } from '../components/rewards/CouponDetails';
import { CouponUsageButton } from '../components/rewards/CouponUsageButton';
import { EmptyState, PagedList, Screen, SegmentedControl, Sheet } from '../components/ui';
import { COUPON_FILTERS, useCoupons, type CouponFilter } from '../hooks/rewards/useCoupons';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';

/** The `id` parameter is the open coupon, so a link also works while this screen is showing. */
export function CouponsScreen() {
  const { rewards } = useLocale();
  const { coupons } = rewards;
  const { id: openId } = useLocalSearchParams<{ id?: string }>();
  const queries = { active: useCoupons('active'), past: useCoupons('past') };
  const [filter, setFilter] = useState<CouponFilter>('active');
  // Keeps the sheet's content during its closing animation.
  const [closingId, setClosingId] = useState<string>();

  const selectedCoupon = Object.values(queries)
    .flatMap((query) => listPagedItems(query.data))
    .find(({ id }) => id === (openId ?? closingId));

  function closeSheet(): void {
    setClosingId(openId);
    router.setParams({ id: undefined });
  }

  return (
    <Screen title={rewards.myCoupons}>
      <PagedList
        query={queries[filter]}
        data={listPagedItems(queries[filter].data)}
        renderItem={({ item }) => (
          <CouponCard coupon={item} onPress={() => router.setParams({ id: item.id })} />
        )}
        header={
          <SegmentedControl
            accessibilityLabel={coupons.filterLabel}
            options={COUPON_FILTERS.map((value) => ({ value, label: coupons.filters[value] }))}
            value={filter}
            onChange={setFilter}
          />
        }
        emptyState={
          <EmptyState
            icon="ticket-outline"
            {...coupons.empty[filter]}
            action={{ label: coupons.browse, onPress: () => router.dismissTo('/rewards') }}
          />
        }
        skeletonHeights={[98, 98, 98]}
      />
      <Sheet
        isVisible={openId !== undefined && selectedCoupon !== undefined}
        title={selectedCoupon?.item.title ?? ''}
        onClose={closeSheet}
      >
        {selectedCoupon && <CouponDetails coupon={selectedCoupon} />}
        {selectedCoupon?.state === 'issued' && (
          <CouponUsageButton coupon={selectedCoupon} onChanged={closeSheet} />
        )}
      </Sheet>
    </Screen>
  );
}
