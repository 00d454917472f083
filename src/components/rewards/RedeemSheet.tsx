import type { Redemption } from '../../hooks/rewards/useRedemption';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Button, Notice, Sheet } from '../ui';
import { CouponDetails } from './CouponDetails';
import { RedeemForm } from './RedeemForm';

interface RedeemSheetProps {
  redemption: Redemption;
}

/** The confirmation and the coupon share one sheet, because swapping two modals freezes iOS. */
export function RedeemSheet({ redemption }: RedeemSheetProps) {
  const { common, rewards } = useLocale();
  const { formatPoints } = useFormatter();
  const { item, coupon, isVisible, close } = redemption;
  return (
    <Sheet isVisible={isVisible} title={item?.title ?? ''} onClose={close}>
      {coupon ? (
        <>
          {coupon.code !== null && (
            <Notice
              icon="checkmark-circle"
              color="positive"
              title={rewards.redeem.redeemed}
              message={rewards.redeem.spent(formatPoints(coupon.costPoints))}
            />
          )}
          <CouponDetails coupon={coupon} />
          <Button label={common.done} onPress={close} />
        </>
      ) : (
        item && <RedeemForm item={item} redemption={redemption} />
      )}
    </Sheet>
  );
}
