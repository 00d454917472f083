import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../api/errors';
import { ConsentRow } from '../components/auth/ConsentRow';
import { Column, Screen, ScrollContent, SubmitButton, Text, TextField } from '../components/ui';
import { useRequestCode } from '../hooks/auth/useRequestCode';
import { useLocale } from '../hooks/useLocale';
import { codeRequestAtom } from '../state/signIn';
import { spacing } from '../theme';
import { formatPhone } from '../utils/phone';

export function SignInScreen() {
  const { auth } = useLocale();
  const router = useRouter();
  const requestCode = useRequestCode();
  const lastCodeRequest = useAtomValue(codeRequestAtom);
  const [phone, setPhone] = useState('');
  const [hasTermsConsent, setHasTermsConsent] = useState(false);
  const [hasLocationConsent, setHasLocationConsent] = useState(false);

  function getDisabledReason(): string | null {
    if (!phone) return auth.phoneRequired;
    return hasTermsConsent && hasLocationConsent ? null : auth.consentRequired;
  }

  function sendCode(): void {
    requestCode.mutate(phone, {
      onSuccess: () => router.push('/verify'),
      onError: (error) => {
        // The user came back from the code screen, and the code that was sent is still valid.
        if (hasErrorCode(error, 'resend_too_soon') && lastCodeRequest?.phone === phone) {
          requestCode.reset();
          router.push('/verify');
        }
      },
    });
  }

  return (
    <Screen
      title=""
      footer={
        <SubmitButton
          label={auth.sendCode}
          disabledReason={getDisabledReason()}
          isLoading={requestCode.isPending}
          onPress={sendCode}
        />
      }
    >
      <ScrollContent style={styles.content}>
        <Column gap="sm">
          <Text variant="title" role="heading">
            {auth.phoneTitle}
          </Text>
          <Text color="onSurfaceVariant">{auth.phoneHint}</Text>
        </Column>
        <TextField
          label={auth.phoneLabel}
          placeholder={auth.phonePlaceholder}
          value={phone}
          onChangeText={(text) => {
            setPhone(formatPhone(text));
            if (requestCode.isError) requestCode.reset();
          }}
          error={requestCode.error}
          isLarge
          autoFocus
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <Column>
          <ConsentRow
            label={auth.consentToTerms}
            documentLabel={auth.readTerms}
            documentHref="/legal/terms"
            isChecked={hasTermsConsent}
            onChange={setHasTermsConsent}
          />
          <ConsentRow
            label={auth.consentToLocation}
            documentLabel={auth.readPrivacy}
            documentHref="/legal/privacy"
            isChecked={hasLocationConsent}
            onChange={setHasLocationConsent}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
