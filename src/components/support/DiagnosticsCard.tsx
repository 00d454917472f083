import { StyleSheet } from 'react-native';

import type { Diagnostics } from '../../api/support';
import { useDiagnosticTexts, type CheckName } from '../../hooks/support/useDiagnosticTexts';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, Row, Text } from '../ui';

interface DiagnosticsCardProps {
  diagnostics: Diagnostics;
}

export function DiagnosticsCard({ diagnostics }: DiagnosticsCardProps) {
  const { support } = useLocale();
  const texts = useDiagnosticTexts(diagnostics);
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong" role="heading">
          {support.diagnostics}
        </Text>
        <Text variant="caption">{support.diagnosticsHint}</Text>
      </Column>
      <Column gap="sm">
        {(Object.keys(texts) as CheckName[]).map((name) => (
          <Row key={name} align="flex-start" accessible>
            <Text variant="caption">{support.checks[name]}</Text>
            <Text variant="captionStrong" align="right" style={styles.value}>
              {texts[name]}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
