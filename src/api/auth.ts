import type { ApiClient } from './client';
import type { Schemas } from './types';

// Without a token no keychain read is needed, so an unreadable keychain cannot block a sign-in.
const SIGN_IN_OPTIONS = { token: null, shouldRetry: false };

export function requestSmsCode(api: ApiClient, phone: string): Promise<Schemas['SmsCodeResponse']> {
  return api.post('/auth/sms/request', { ...SIGN_IN_OPTIONS, body: { phone } });
}

export function verifySmsCode(
  api: ApiClient,
  body: Schemas['SignInRequest'],
): Promise<Schemas['SignInResponse']> {
  return api.post('/auth/sms/verify', { ...SIGN_IN_OPTIONS, body });
}

export function revokeSession(api: ApiClient, token: string): Promise<void> {
  return api.delete('/auth/session', { token });
}
