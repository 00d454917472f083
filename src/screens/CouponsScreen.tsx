import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CouponCard } from '../components/rewards/CouponCard';
import { CouponDetails } from '../components/rewards/CouponDetails';
import { CouponUsageButton } from '../components/rewards/CouponUsageButton';
import { EmptyState, PagedList, Screen, SegmentedControl, Sheet } from '../components/ui';
import { COUPON_FILTERS, useCoupons, type CouponFilter } from '../hooks/rewards/useCoupons';
import { useLocale } from '../hooks/useLocale';
import { listPagedItems } from '../hooks/usePagedQuery';

/** The optional `id` parameter opens that coupon. */
export function CouponsScreen() {
  const { rewards } = useLocale();
  const { coupons } = rewards;
  const { id: linkedId } = useLocalSearchParams<{ id?: string }>();
  const queries = { active: useCoupons('active'), past: useCoupons('past') };
  const [filter, setFilter] = useState<CouponFilter>('active');
  const [sheet, setSheet] = useState({ couponId: linkedId, isOpen: linkedId !== undefined });

  const selectedCoupon = Object.values(queries)
    .flatMap((query) => listPagedItems(query.data))
    .find(({ id }) => id === sheet.couponId);
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  return (
    <Screen title={rewards.myCoupons}>
      <PagedList
        query={queries[filter]}
        data={listPagedItems(queries[filter].data)}
        renderItem={({ item }) => (
          <CouponCard coupon={item} onPress={() => setSheet({ couponId: item.id, isOpen: true })} />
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
        isVisible={sheet.isOpen && selectedCoupon !== undefined}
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
