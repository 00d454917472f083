import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import type { CodeRequest } from '../../state/signIn';
import { SECOND_MS } from '../../utils/time';
import { Button, Row, Text } from '../ui';

interface ResendCodeRowProps {
  codeRequest: CodeRequest;
  onResent: () => void;
}

export function ResendCodeRow({ codeRequest, onResent }: ResendCodeRowProps) {
  const { auth } = useLocale();
  const { formatTimer } = useFormatter();
  const { showSuccess, showError } = useToast();
  const requestCode = useRequestCode();
  const nowMs = useNow(SECOND_MS);
  const expiresInMs = codeRequest.expiresAtMs - nowMs;
  const resendInMs = codeRequest.resendAtMs - nowMs;

  function resendCode(): void {
    requestCode.mutate(codeRequest.phone, {
      onSuccess: () => {
        showSuccess(auth.codeResent);
        onResent();
      },
      onError: showError,
    });
  }

  return (
    <Row justify="space-between" isWrapping>
      <Text variant="caption" color={expiresInMs > 0 ? undefined : 'caution'}>
        {expiresInMs > 0 ? auth.expiresIn(formatTimer(expiresInMs)) : auth.expired}
      </Text>
      <Button
        label={resendInMs > 0 ? auth.resendIn(formatTimer(resendInMs)) : auth.resend}
        variant="link"
        isCompact
        isDisabled={resendInMs > 0}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </Row>
  );
}
