import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSize, sizes, spacing } from '../../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AccordionProps {
  title: string;
  subtitle?: string;
  text: string;
}

export function Accordion({ title, subtitle, text }: AccordionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={iconSize.sm} />
      </Touchable>
      {isExpanded && (
        <Text color="onSurfaceVariant" style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { paddingBottom: spacing.lg },
});
