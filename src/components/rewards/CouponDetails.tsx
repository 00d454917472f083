import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import type { Coupon } from '../../api/rewards';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { NotificationOffer } from '../notifications/NotificationOffer';
import { Button, Column, Notice, Text } from '../ui';
import { Barcode } from './Barcode';
import { COUPON_STATUS_STYLES } from './couponStatus';
import { ItemHeader } from './ItemHeader';

interface CouponDetailsProps {
  coupon: Coupon;
}

/** The code of an issued coupon, or why there is none. */
export function CouponDetails({ coupon }: CouponDetailsProps) {
  const { common, notifications, rewards } = useLocale();
  const { coupons } = rewards;
  const { formatPoints, formatDate, formatDateTime } = useFormatter();
  const [isCopied, setIsCopied] = useState(false);
  const { code, state, item, refundDueAt } = coupon;

  if (code === null) {
    const cost = formatPoints(coupon.costPoints);
    const cause = state === 'failed' ? coupons.failedHint : coupons.pendingHint;
    const refundTime = formatDateTime(refundDueAt);
    return (
      <>
        <ItemHeader item={item} caption={`${cost} · ${formatDate(coupon.createdAt)}`} />
        <Notice
          {...COUPON_STATUS_STYLES[state]}
          title={coupons.statuses[state]}
          message={
            state === 'refunded'
              ? coupons.refundedHint(cost)
              : `${cause} ${coupons.refundPromise(cost, refundTime)}`
          }
        />
        {state !== 'refunded' && <NotificationOffer message={notifications.offers.coupon} />}
      </>
    );
  }

  return (
    <>
      {coupon.isUsed && <Notice {...COUPON_STATUS_STYLES.used} title={coupons.usedHint} />}
      <Barcode code={code} />
      <Column gap="xxs">
        <Text variant="bodyStrong">{item.partnerName}</Text>
        <Text color="onSurfaceVariant">{item.description}</Text>
      </Column>
      <Button
        label={isCopied ? common.copied : coupons.copyCode}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        variant="secondary"
        onPress={() => void setStringAsync(code).then(setIsCopied)}
      />
    </>
  );
}
