import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Logo } from '../components/auth/Logo';
import { WelcomeIllustration } from '../components/auth/WelcomeIllustration';
import { Button, Pill, Row, Screen, ScrollContent, Text } from '../components/ui';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../theme';

export function WelcomeScreen() {
  const { auth } = useLocale();
  const router = useRouter();
  return (
    <Screen
      footer={<Button label={auth.continueWithPhone} onPress={() => router.push('/sign-in')} />}
    >
      <ScrollContent style={styles.content}>
        <Logo />
        <WelcomeIllustration />
        <Text variant="display" role="heading">
          {`${auth.headlineStart}\n`}
          <Text variant="display" color="primaryText">
            {auth.headlineAccent}
          </Text>
          {`\n${auth.headlineEnd}`}
        </Text>
        <Text color="onSurfaceVariant">{auth.introduction}</Text>
        <Row isWrapping>
          <Pill icon="flash-outline" label={auth.noTapping} />
          <Pill icon="shield-checkmark-outline" label={auth.privateRoutes} />
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
