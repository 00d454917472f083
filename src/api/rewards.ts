import type { ApiClient } from './client';
import type { Page, Schemas } from './types';

export type CatalogItem = Schemas['CatalogItemResponse'];
export type ItemSummary = Schemas['ItemSummary'];
export type Coupon = Schemas['RedemptionResponse'];
export type RedemptionRequest = Schemas['RedemptionRequest'];

// The largest page size, because only the first page is stored for offline use.
const COUPON_PAGE_SIZE = 100;

export function fetchCatalog(api: ApiClient): Promise<Page<CatalogItem>> {
  return api.get('/rewards');
}

export function createRedemption(api: ApiClient, body: RedemptionRequest): Promise<Coupon> {
  return api.post('/redemptions', { body });
}

export function fetchCoupons(
  api: ApiClient,
  query: { isActive: boolean; cursor: string | undefined },
): Promise<Page<Coupon>> {
  return api.get('/redemptions', { query: { ...query, limit: COUPON_PAGE_SIZE } });
}

export function setCouponUsed(api: ApiClient, id: string, isUsed: boolean): Promise<Coupon> {
  return api.patch('/redemptions/{id}', { path: { id }, body: { isUsed } });
}
