import { StyleSheet } from 'react-native';

import type { ItemSummary } from '../../api/rewards';
import { radius } from '../../theme';
import { Column, Row, Text } from '../ui';
import { ITEM_IMAGE_ASPECT_RATIO, ItemImage } from './ItemImage';

const IMAGE_WIDTH = 120;

interface ItemHeaderProps {
  item: ItemSummary;
  caption: string;
}

export function ItemHeader({ item, caption }: ItemHeaderProps) {
  return (
    <Row gap="md">
      <ItemImage item={item} style={styles.image} />
      <Column isFlexible gap="xxs">
        <Text variant="bodyStrong">{item.partnerName}</Text>
        <Text variant="caption">{caption}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { width: IMAGE_WIDTH, aspectRatio: ITEM_IMAGE_ASPECT_RATIO, borderRadius: radius.md },
});
