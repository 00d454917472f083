import type { Coupon } from '../../api/rewards';
import { useSetCouponUsed } from '../../hooks/rewards/useSetCouponUsed';
import { useLocale } from '../../hooks/useLocale';
import { Button, ErrorText } from '../ui';

interface CouponUsageButtonProps {
  coupon: Coupon;
  onChanged: () => void;
}

export function CouponUsageButton({ coupon, onChanged }: CouponUsageButtonProps) {
  const { coupons } = useLocale().rewards;
  const setUsed = useSetCouponUsed(coupon.id);
  return (
    <>
      <ErrorText error={setUsed.error} />
      <Button
        label={coupon.isUsed ? coupons.markUnused : coupons.markUsed}
        variant="link"
        isCompact
        isLoading={setUsed.isPending}
        onPress={() => setUsed.mutate(!coupon.isUsed, { onSuccess: onChanged })}
      />
    </>
  );
}
