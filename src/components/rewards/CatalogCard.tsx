import { StyleSheet } from 'react-native';

import type { CatalogItem } from '../../api/rewards';
import { getMissingPoints } from '../../hooks/rewards/useCatalog';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { Card, Column, Row, Text } from '../ui';
import { ITEM_IMAGE_ASPECT_RATIO, ItemImage } from './ItemImage';

const LOW_STOCK_THRESHOLD = 10;

interface CatalogCardProps {
  item: CatalogItem;
  balance: number | undefined;
  onPress: () => void;
}

export function CatalogCard({ item, balance, onPress }: CatalogCardProps) {
  const { catalog } = useLocale().rewards;
  const { formatNumber, formatPoints } = useFormatter();
  const isSoldOut = item.stock === 0;
  const missingPoints = getMissingPoints(item, balance);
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
      <Column gap="xxs" style={styles.body}>
        <Text variant="caption" numberOfLines={2}>
          {item.partnerName}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.title}
        </Text>
        <Row justify="space-between" align="baseline" gap="xxs" isWrapping style={styles.costRow}>
          <Text variant="bodyStrong" color={isSoldOut ? 'onSurfaceVariant' : 'primaryText'}>
            {cost}
          </Text>
          {stockLabel && (
            <Text variant="captionStrong" color={isSoldOut ? 'onSurface' : 'caution'}>
              {stockLabel}
            </Text>
          )}
          {missingLabel && <Text variant="caption">{missingLabel}</Text>}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  image: { aspectRatio: ITEM_IMAGE_ASPECT_RATIO },
  body: { flexGrow: 1, padding: spacing.md },
  // Aligns the costs of neighbouring cards whose titles differ in line count.
  costRow: { marginTop: 'auto' },
});
