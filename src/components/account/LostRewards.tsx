import { useCoupons } from '../../hooks/rewards/useCoupons';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { listPagedItems } from '../../hooks/usePagedQuery';
import { sizes } from '../../theme';
import { ErrorText, ListGroup, ListRow, Skeleton, Text } from '../ui';

/** The points and coupons that deleting the account forfeits. */
export function LostRewards() {
  const { account } = useLocale();
  const { formatNumber, formatPoints } = useFormatter();
  const userQuery = useCurrentUser();
  const couponsQuery = useCoupons('active');
  const coupons = listPagedItems(couponsQuery.data);
  const couponCountText = formatNumber(coupons.length) + (couponsQuery.hasNextPage ? '+' : '');

  if (!userQuery.data || !couponsQuery.data) {
    const error = userQuery.error ?? couponsQuery.error;
    return error ? <ErrorText error={error} /> : <Skeleton heights={[2 * sizes.listRow]} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon="wallet-outline"
        title={account.lostPoints}
        trailing={<Text variant="bodyStrong">{formatPoints(userQuery.data.pointsBalance)}</Text>}
      />
      <ListRow
        icon="ticket-outline"
        title={account.lostCoupons}
        subtitle={[...new Set(coupons.map(({ item }) => item.title))].join(' · ')}
        trailing={<Text variant="bodyStrong">{couponCountText}</Text>}
      />
    </ListGroup>
  );
}
