import type { ApiClient } from './client';
import type { Schemas } from './types';

export function requestSmsCode(api: ApiClient, phone: string): Promise<Schemas['SmsCodeResponse']> {
  return api.post('/auth/sms/request', { body: { phone }, shouldRetry: false });
}

export function verifySmsCode(
  api: ApiClient,
  body: Schemas['SignInRequest'],
): Promise<Schemas['SignInResponse']> {
  return api.post('/auth/sms/verify', { body, shouldRetry: false });
}

export function revokeSession(api: ApiClient, token: string): Promise<void> {
  return api.delete('/auth/session', { token });
}
