import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useCoupons } from '../../hooks/rewards/useCoupons';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { listPagedItems } from '../../hooks/usePagedQuery';
import { Button, Card, Row } from '../ui';
import { Balance } from './Balance';

export function BalanceCard() {
  const { rewards } = useLocale();
  const { formatNumber } = useFormatter();
  const couponCount = listPagedItems(useCoupons('active').data).length;
  return (
    <Card>
      <Balance />
      <Row isWrapping>
        <Button
          label={
            couponCount ? `${rewards.myCoupons} · ${formatNumber(couponCount)}` : rewards.myCoupons
          }
          icon="ticket-outline"
          variant="secondary"
          isCompact
          onPress={() => router.push('/coupons')}
          style={styles.button}
        />
        <Button
          label={rewards.history}
          icon="receipt-outline"
          variant="secondary"
          isCompact
          onPress={() => router.push('/history')}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
