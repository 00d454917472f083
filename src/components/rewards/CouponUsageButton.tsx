import type { Coupon } from '../../api/rewards';
import { useSetCouponUsed } from '../../hooks/rewards/useSetCouponUsed';
import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { Button, ErrorText } from '../ui';

interface CouponUsageButtonProps {
  coupon: Coupon;
  onChanged: () => void;
}

export function CouponUsageButton({ coupon, onChanged }: CouponUsageButtonProps) {
  const { coupons } = useLocale().rewards;
  const setUsed = useSetCouponUsed(coupon.id);
  const { showSuccess } = useToast();

  function confirmChange({ isUsed }: Coupon): void {
    onChanged();
    showSuccess(isUsed ? coupons.markedUsed : coupons.markedUnused);
  }

  return (
    <>
      <ErrorText error={setUsed.error} />
      <Button
        label={coupon.isUsed ? coupons.markUnused : coupons.markUsed}
        variant="link"
        isCompact
        isLoading={setUsed.isPending}
        onPress={() => setUsed.mutate(!coupon.isUsed, { onSuccess: confirmChange })}
      />
    </>
  );
}
