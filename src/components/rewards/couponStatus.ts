import type { Coupon } from '../../api/rewards';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui';

export type CouponStatus = Coupon['state'] | 'used';

export const COUPON_STATUS_STYLES: Record<CouponStatus, { icon: IconName; color: ColorName }> = {
  issued: { icon: 'barcode-outline', color: 'positive' },
  pending: { icon: 'time-outline', color: 'caution' },
  failed: { icon: 'alert-circle-outline', color: 'negative' },
  refunded: { icon: 'arrow-undo-outline', color: 'onSurfaceVariant' },
  used: { icon: 'checkmark-done-outline', color: 'onSurfaceVariant' },
};

export function getCouponStatus(coupon: Coupon): CouponStatus {
  return coupon.isUsed ? 'used' : coupon.state;
}
