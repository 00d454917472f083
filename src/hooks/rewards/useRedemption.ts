import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import {
  createRedemption,
  type CatalogItem,
  type Coupon,
  type RedemptionRequest,
} from '../../api/rewards';
import { listPagedItems } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';
import { useCatalog } from './useCatalog';
import { cacheActiveCoupon, useCoupons } from './useCoupons';

export interface Redemption {
  isVisible: boolean;
  /** The selected item with its latest cost and stock. It stays set while the sheet closes. */
  item: CatalogItem | undefined;
  /** False once the item has left the catalog. */
  isItemListed: boolean;
  /** Set once the server has taken the points. */
  coupon: Coupon | undefined;
  isSubmitting: boolean;
  error: Error | null;
  open(item: CatalogItem): void;
  confirm(): void;
  close(): void;
}

/** The state of the sheet that confirms a redemption and then shows its coupon. */
export function useRedemption(): Redemption {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const items = listPagedItems(useCatalog().data);
  const coupons = listPagedItems(useCoupons('active').data);
  const [isVisible, setIsVisible] = useState(false);
  const [selection, setSelection] = useState<{ item: CatalogItem; redemptionId: string }>();
  // A request without a response may have been charged, so its id is kept for the next attempt.
  const unconfirmedIdByItemId = useRef(new Map<string, string>());

  const mutation = useMutation({
    mutationFn: (request: RedemptionRequest) => createRedemption(api, request),
    onMutate: ({ id, itemId }) => void unconfirmedIdByItemId.current.set(itemId, id),
    onSuccess: (coupon) => {
      unconfirmedIdByItemId.current.delete(coupon.item.id);
      cacheActiveCoupon(queryClient, coupon);
      void notificationAsync(NotificationFeedbackType.Success);
    },
    onError: () => void notificationAsync(NotificationFeedbackType.Error),
    // A refusal also means that the cached cost, stock or balance is out of date.
    onSettled: () => void queryClient.invalidateQueries(),
  });

  // A listed coupon confirms its request. Repeating the id would return that coupon again.
  useEffect(() => {
    const unconfirmedIds = unconfirmedIdByItemId.current;
    for (const { id, item } of coupons) {
      if (unconfirmedIds.get(item.id) === id) unconfirmedIds.delete(item.id);
    }
  }, [coupons]);

  const listedItem = items.find(({ id }) => id === selection?.item.id);
  const item = listedItem ?? selection?.item;

  return {
    isVisible,
    item,
    isItemListed: listedItem !== undefined,
    coupon: coupons.find(({ id }) => id === selection?.redemptionId) ?? mutation.data,
    isSubmitting: mutation.isPending,
    error: mutation.error,
    open: (selectedItem) => {
      const unconfirmedId = unconfirmedIdByItemId.current.get(selectedItem.id);
      setSelection({ item: selectedItem, redemptionId: unconfirmedId ?? randomUUID() });
      setIsVisible(true);
      mutation.reset();
    },
    confirm: () => {
      if (!selection || !item) return;
      mutation.mutate({ id: selection.redemptionId, itemId: item.id, costPoints: item.costPoints });
    },
    close: () => setIsVisible(false),
  };
}
