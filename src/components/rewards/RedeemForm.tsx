import { NetworkError } from '../../api/errors';
import type { CatalogItem } from '../../api/rewards';
import { getMissingPoints } from '../../hooks/rewards/useCatalog';
import type { Redemption } from '../../hooks/rewards/useRedemption';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { Button, ErrorText, Notice, Text } from '../ui';
import { CostSummary } from './CostSummary';
import { ItemHeader } from './ItemHeader';

interface RedeemFormProps {
  item: CatalogItem;
  redemption: Redemption;
}

export function RedeemForm({ item, redemption }: RedeemFormProps) {
  const { common, rewards } = useLocale();
  const { redeem, catalog } = rewards;
  const { formatNumber, formatPoints } = useFormatter();
  const isOnline = useIsOnline();
  const balance = useCurrentUser().data?.pointsBalance;
  const { error } = redemption;

  function getRefusalReason(): string | null {
    if (!redemption.isItemListed) return redeem.unavailableHint;
    if (item.stock === 0) return redeem.soldOutHint;
    const missingPoints = getMissingPoints(item, balance);
    return missingPoints > 0 ? redeem.needMore(formatPoints(missingPoints)) : null;
  }

  const refusalReason = getRefusalReason();
  const stockLabel = item.stock ? catalog.stockLeft(formatNumber(item.stock)) : catalog.soldOut;

  return (
    <>
      <ItemHeader item={item} caption={`${catalog.kinds[item.kind]} · ${stockLabel}`} />
      <Text color="onSurfaceVariant">{item.description}</Text>
      {balance !== undefined && <CostSummary balance={balance} costPoints={item.costPoints} />}
      {!isOnline && (
        <Notice icon="cloud-offline-outline" title={common.offline} message={redeem.offlineHint} />
      )}
      <ErrorText error={error instanceof NetworkError ? redeem.unconfirmed : error} />
      <Button
        label={redeem.confirm(formatPoints(item.costPoints))}
        isDisabled={!isOnline || refusalReason !== null}
        isLoading={redemption.isSubmitting}
        onPress={redemption.confirm}
      />
      <Text variant="caption" align="center">
        {refusalReason ?? redeem.finalHint}
      </Text>
    </>
  );
}
