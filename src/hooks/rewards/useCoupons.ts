import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { fetchCoupons, type Coupon } from '../../api/rewards';
import type { Page } from '../../api/types';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

export const COUPONS_KEY = ['coupons'];
export const COUPON_FILTERS = ['active', 'past'] as const;
export type CouponFilter = (typeof COUPON_FILTERS)[number];

export function useCoupons(filter: CouponFilter): PagedQuery<Page<Coupon>> {
  const { api } = useRuntime();
  return usePagedQuery([...COUPONS_KEY, filter], (cursor) =>
    fetchCoupons(api, { isActive: filter === 'active', cursor }),
  );
}

/** Stores a new coupon without a refetch, so that its code survives a connection lost just after. */
export function cacheActiveCoupon(queryClient: QueryClient, coupon: Coupon): void {
  queryClient.setQueryData<InfiniteData<Page<Coupon>>>([...COUPONS_KEY, 'active'], (data) => {
    const [firstPage = { items: [], nextCursor: null }, ...otherPages] = data?.pages ?? [];
    const items = [coupon, ...firstPage.items.filter(({ id }) => id !== coupon.id)];
    return {
      pages: [{ ...firstPage, items }, ...otherPages],
      pageParams: data?.pageParams ?? [null],
    };
  });
}
