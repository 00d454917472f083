import { useRouter } from 'expo-router';

import { Logo } from '../components/auth/Logo';
import { Card, ListGroup, ListRow, Row, Screen, ScrollContent, Text } from '../components/ui';
import { useLocale } from '../hooks/useLocale';
import { APP_VERSION } from '../utils/appVersion';

export function AboutScreen() {
  const { legal } = useLocale();
  const router = useRouter();
  return (
    <Screen title={legal.about}>
      <ScrollContent>
        <Card>
          <Row justify="space-between">
            <Logo />
            <Text variant="caption">{legal.version(APP_VERSION)}</Text>
          </Row>
          <Text color="onSurfaceVariant">{legal.aboutText}</Text>
        </Card>
        <ListGroup>
          <ListRow
            icon="document-text-outline"
            title={legal.terms.title}
            onPress={() => router.push('/legal/terms')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={legal.privacy.title}
            onPress={() => router.push('/legal/privacy')}
          />
          <ListRow
            icon="code-slash-outline"
            title={legal.licenses}
            onPress={() => router.push('/legal/licenses')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
