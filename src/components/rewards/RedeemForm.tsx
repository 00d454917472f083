import { StyleSheet } from 'react-native';

import { NetworkError } from '../../api/errors';
import type { CatalogItem } from '../../api/rewards';
import type { Redemption } from '../../hooks/rewards/useRedemption';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { radius, spacing } from '../../theme';
import { Button, Card, Column, Divider, ErrorText, Notice, Row, Text } from '../ui';
import { ITEM_IMAGE_ASPECT_RATIO, ItemImage } from './ItemImage';

const IMAGE_WIDTH = 120;

interface RedeemFormProps {
  item: CatalogItem;
  balance: number;
  redemption: Redemption;
}

export function RedeemForm({ item, balance, redemption }: RedeemFormProps) {
  const { common, rewards } = useLocale();
  const { redeem, catalog } = rewards;
  const { formatNumber, formatPoints } = useFormatter();
  const isOnline = useIsOnline();
  const { error } = redemption;
  const balanceAfter = balance - item.costPoints;

  function getRefusalReason(): string | null {
    if (!redemption.isItemListed) return redeem.unavailableHint;
    if (item.stock === 0) return redeem.soldOutHint;
    return balanceAfter < 0 ? redeem.needMore(formatPoints(-balanceAfter)) : null;
  }

  function renderAmount(label: string, points: number) {
    return (
      <Row justify="space-between" isWrapping>
        <Text color="onSurfaceVariant">{label}</Text>
        <Text variant="bodyStrong">{formatPoints(points)}</Text>
      </Row>
    );
  }

  const refusalReason = getRefusalReason();
  const stockLabel = item.stock ? catalog.stockLeft(formatNumber(item.stock)) : catalog.soldOut;

  return (
    <>
      <Row gap="md">
        <ItemImage item={item} style={styles.image} />
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong">{item.partnerName}</Text>
          <Text variant="caption">{`${catalog.kinds[item.kind]} · ${stockLabel}`}</Text>
        </Column>
      </Row>
      <Text color="onSurfaceVariant">{item.description}</Text>
      <Card style={styles.amounts}>
        {renderAmount(rewards.balance, balance)}
        {renderAmount(redeem.cost, item.costPoints)}
        <Divider />
        {renderAmount(
          balanceAfter < 0 ? redeem.missingPoints : redeem.balanceAfter,
          Math.abs(balanceAfter),
        )}
      </Card>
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

const styles = StyleSheet.create({
  image: { width: IMAGE_WIDTH, aspectRatio: ITEM_IMAGE_ASPECT_RATIO, borderRadius: radius.md },
  amounts: { gap: spacing.sm },
});
