import { StyleSheet } from 'react-native';

import type { Locale } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Column, Screen, ScrollContent, Text } from '../ui';

interface LegalDocumentProps {
  content: Locale['legal']['terms'];
}

export function LegalDocument({ content }: LegalDocumentProps) {
  return (
    <Screen title={content.title}>
      <ScrollContent style={styles.content}>
        <Card background="primaryContainer">
          <Text variant="bodyStrong">{content.summary}</Text>
        </Card>
        {content.sections.map(({ heading, text }) => (
          <Column key={heading} gap="xs">
            <Text variant="heading" role="heading">
              {heading}
            </Text>
            <Text color="onSurfaceVariant">{text}</Text>
          </Column>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
