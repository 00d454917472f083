import type { PointEntry } from '../../../src/api/ledger';
import type { CatalogItem, Coupon } from '../../../src/api/rewards';
import type { ApiServer } from '../createApiServer';

export function buildCatalogItem(overrides: Partial<CatalogItem> = {}): CatalogItem {
  return {
    id: 'item-1',
    title: 'Iced americano',
    partnerName: 'Gureumgil Coffee',
    description: 'Show the barcode at the counter.',
    kind: 'coupon',
    imagePath: null,
    costPoints: 3000,
    stock: 200,
    ...overrides,
  };
}

export function buildCoupon(overrides: Partial<Coupon> = {}): Coupon {
  return {
    id: 'coupon-1',
    item: buildCatalogItem(),
    costPoints: 3000,
    state: 'issued',
    code: '001234567890',
    isUsed: false,
    createdAt: '2027-01-11T00:30:00Z',
    refundDueAt: '2027-01-12T00:30:00Z',
    ...overrides,
  };
}

export function buildPointEntry(overrides: Partial<PointEntry> = {}): PointEntry {
  return {
    id: 'entry-1',
    amount: 18,
    reason: 'trip',
    kind: 'tripBase',
    refId: 'trip-1',
    label: null,
    createdAt: '2027-01-11T00:30:00Z',
    ...overrides,
  };
}

export function addRewardRoutes(server: ApiServer): void {
  server.handle('get', '/rewards', () => ({ items: [buildCatalogItem()], nextCursor: null }));
  server.handle('get', '/redemptions', () => ({ items: [], nextCursor: null }));
  server.handle('post', '/redemptions', ({ body }) => buildCoupon({ id: body.id }));
  server.handle('patch', '/redemptions/{id}', ({ path, body }) =>
    buildCoupon({ ...path, ...body }),
  );
  server.handle('get', '/ledger', () => ({ items: [], nextCursor: null }));
}
