import { StyleSheet } from 'react-native';

import type { Coupon } from '../../api/rewards';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { iconSize, radius, spacing } from '../../theme';
import { Card, Column, Icon, Row, Text } from '../ui';
import { COUPON_STATUS_STYLES, getCouponStatus } from './couponStatus';
import { ItemImage } from './ItemImage';

const IMAGE_SIZE = 72;

interface CouponCardProps {
  coupon: Coupon;
  onPress: () => void;
}

export function CouponCard({ coupon, onPress }: CouponCardProps) {
  const { statuses } = useLocale().rewards.coupons;
  const { formatDate } = useFormatter();
  const { item } = coupon;
  const status = getCouponStatus(coupon);
  const { icon, color } = COUPON_STATUS_STYLES[status];
  const origin = `${formatDate(coupon.createdAt)} · ${item.partnerName}`;
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${item.title}, ${statuses[status]}, ${origin}`}
      style={styles.card}
    >
      <ItemImage
        item={item}
        isDimmed={status === 'used' || status === 'refunded'}
        style={styles.image}
      />
      <Column isFlexible gap="xxs">
        <Text variant="bodyStrong">{item.title}</Text>
        <Text variant="caption" numberOfLines={2}>
          {origin}
        </Text>
        <Row gap="xs">
          <Icon name={icon} color={color} size={iconSize.sm} />
          <Text variant="captionStrong" color={color} style={styles.status}>
            {statuses[status]}
          </Text>
        </Row>
      </Column>
      <Icon name="chevron-forward" size={iconSize.sm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.md },
  status: { flexShrink: 1 },
});
