import type { APIRequestContext } from '@playwright/test';

import type { Phone } from './Phone';

export async function fetchJson(api: APIRequestContext, phone: Phone, path: string) {
  const response = await api.get(path, { headers: phone.authorization, failOnStatusCode: true });
  return response.json();
}
