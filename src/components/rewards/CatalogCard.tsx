import { StyleSheet, View } from 'react-native';

import type { CatalogItem } from '../../api/rewards';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { Card, Column, Pill, Row, Text } from '../ui';
import { ITEM_IMAGE_ASPECT_RATIO, ItemImage } from './ItemImage';

const LOW_STOCK_THRESHOLD = 10;

interface CatalogCardProps {
  item: CatalogItem;
  balance: number;
  onPress: () => void;
}

export function CatalogCard({ item, balance, onPress }: CatalogCardProps) {
  const { catalog } = useLocale().rewards;
  const { formatNumber, formatPoints } = useFormatter();
  const isSoldOut = item.stock === 0;
  const missingPoints = item.costPoints - balance;
  const cost = formatPoints(item.costPoints);
  const stockLabel = isSoldOut
    ? catalog.soldOut
    : item.stock <= LOW_STOCK_THRESHOLD && catalog.stockLeft(formatNumber(item.stock));
  const missingLabel =
    !isSoldOut && missingPoints > 0 && catalog.pointsToGo(formatNumber(missingPoints));
  const labels = [item.title, item.partnerName, cost, stockLabel, missingLabel];

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      style={styles.card}
    >
      <ItemImage item={item} isDimmed={isSoldOut} style={styles.image} />
      {stockLabel && (
        <View style={styles.stock}>
          <Pill label={stockLabel} color={isSoldOut ? 'onSurface' : 'caution'} />
        </View>
      )}
      <Column gap="xxs" style={styles.body}>
        <Text variant="caption" numberOfLines={1}>
          {item.partnerName}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.title}
        </Text>
        <Row justify="space-between" align="baseline" isWrapping style={styles.costRow}>
          <Text variant="bodyStrong" color={isSoldOut ? 'onSurfaceVariant' : 'primaryText'}>
            {cost}
          </Text>
          {missingLabel && <Text variant="caption">{missingLabel}</Text>}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  image: { aspectRatio: ITEM_IMAGE_ASPECT_RATIO },
  stock: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  body: { padding: spacing.md },
  costRow: { columnGap: spacing.xs, rowGap: 0 },
});
