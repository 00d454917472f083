import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { useLocale } from '../../hooks/useLocale';
import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  isTab: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab, actions }: ScreenHeaderProps) {
  const { common } = useLocale();
  const goBack = useGoBack();
  return (
    <Row gap="xs" style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton icon="chevron-back" accessibilityLabel={common.back} onPress={goBack} />
      )}
      <Text
        variant={isTab ? 'title' : 'heading'}
        role="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.tabBar, paddingHorizontal: spacing.sm },
  tabHeader: { paddingHorizontal: sizes.screenPadding },
  title: { flex: 1 },
});
