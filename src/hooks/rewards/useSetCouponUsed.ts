import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { setCouponUsed, type Coupon } from '../../api/rewards';
import { useRuntime } from '../useRuntime';
import { COUPONS_KEY } from './useCoupons';

export function useSetCouponUsed(couponId: string): UseMutationResult<Coupon, Error, boolean> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isUsed) => setCouponUsed(api, couponId, isUsed),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: COUPONS_KEY }),
  });
}
