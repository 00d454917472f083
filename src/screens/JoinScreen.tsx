import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { InviteCode } from '../components/invite/InviteCode';
import { InviteIllustration } from '../components/invite/InviteIllustration';
import { Button, Column, Screen, ScrollContent, Text } from '../components/ui';
import { useIsSignedIn } from '../hooks/auth/useIsSignedIn';
import { useLocale } from '../hooks/useLocale';
import { inviteCodeAtom } from '../state/signIn';
import { spacing } from '../theme';

// Messengers can append punctuation or the rest of a sentence to a link.
const CODE_PATTERN = /^[0-9A-Z]{1,16}/;

/** The target of an invite link. */
export function JoinScreen() {
  const { invite } = useLocale();
  const router = useRouter();
  const isSignedIn = useIsSignedIn();
  const setInviteCode = useSetAtom(inviteCodeAtom);
  const { code: parameter = '' } = useLocalSearchParams();
  const code = CODE_PATTERN.exec(String(parameter).trim().toUpperCase())?.[0] ?? '';

  useEffect(() => {
    if (code && !isSignedIn) setInviteCode(code);
  }, [code, isSignedIn, setInviteCode]);

  // The link can be opened in the middle of a sign-up.
  const continueSignUp = () => (router.canGoBack() ? router.back() : router.replace('/welcome'));

  if (!code && !isSignedIn) return <Redirect href="/welcome" />;
  return (
    <Screen
      title={isSignedIn ? '' : undefined}
      footer={
        isSignedIn ? (
          <Button label={invite.title} onPress={() => router.dismissTo('/invite')} />
        ) : (
          <Button label={invite.join.accept} onPress={continueSignUp} />
        )
      }
    >
      <ScrollContent style={styles.content}>
        <InviteIllustration />
        <Column gap="sm">
          <Text variant="title" role="heading" align="center">
            {isSignedIn ? invite.join.memberTitle : invite.join.title}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {isSignedIn ? invite.join.memberMessage : invite.join.message}
          </Text>
        </Column>
        {!isSignedIn && <InviteCode label={invite.join.codeLabel} code={code} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl },
});
