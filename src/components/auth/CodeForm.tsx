import { useAtom } from 'jotai';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { useVerifyCode } from '../../hooks/auth/useVerifyCode';
import { useLocale } from '../../hooks/useLocale';
import { inviteCodeAtom, type CodeRequest } from '../../state/signIn';
import { spacing } from '../../theme';
import { extractDigits } from '../../utils/phone';
import { Button, Column, Screen, ScrollContent, Text, TextField } from '../ui';
import { ResendCodeRow } from './ResendCodeRow';

const CODE_LENGTH = 6;

interface CodeFormProps {
  codeRequest: CodeRequest;
}

export function CodeForm({ codeRequest }: CodeFormProps) {
  const { auth } = useLocale();
  const [code, setCode] = useState('');
  const [inviteCode, setInviteCode] = useAtom(inviteCodeAtom);
  const verifyCode = useVerifyCode(codeRequest.phone);
  const isInviteCodeRefused = hasErrorCode(verifyCode.error, 'invalid_invite_code');

  function changeCode(text: string): void {
    setCode(extractDigits(text).slice(0, CODE_LENGTH));
    if (verifyCode.isError) verifyCode.reset();
  }

  function changeInviteCode(text: string): void {
    setInviteCode(text);
    if (isInviteCodeRefused) verifyCode.reset();
  }

  return (
    <Screen
      title=""
      footer={
        <Button
          label={auth.signIn}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
        />
      }
    >
      <ScrollContent style={styles.content}>
        <Column gap="sm">
          <Text variant="title" role="heading">
            {auth.codeTitle}
          </Text>
          <Text color="onSurfaceVariant">{auth.codeHint(codeRequest.phone)}</Text>
        </Column>
        <Column>
          <TextField
            label={auth.codeLabel}
            value={code}
            onChangeText={changeCode}
            error={isInviteCodeRefused ? null : verifyCode.error}
            isLarge
            autoFocus
            keyboardType="number-pad"
            textContentType="oneTimeCode"
            autoComplete="sms-otp"
            style={styles.code}
          />
          <ResendCodeRow codeRequest={codeRequest} onResent={() => changeCode('')} />
        </Column>
        <TextField
          label={auth.inviteCodeLabel}
          hint={auth.inviteCodeHint}
          value={inviteCode}
          onChangeText={changeInviteCode}
          error={isInviteCodeRefused ? verifyCode.error : null}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  code: { letterSpacing: spacing.sm },
});
