import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

export interface ResetFlow {
  isVisible: boolean;
  /** True while unsent trips get their last upload attempt. */
  isUploading: boolean;
  isResetting: boolean;
  error: Error | null;
  open(): void;
  close(): void;
  confirm(): void;
}

export function useResetAppData(): ResetFlow {
  const { tracker, queryClient } = useRuntime();
  const { account } = useLocale();
  const { showSuccess } = useToast();
  const [isVisible, setIsVisible] = useState(false);
  const upload = useMutation({ mutationFn: () => tracker.uploadPendingTrips() });
  const reset = useMutation({
    mutationFn: () => tracker.clearLocalData(),
    onSuccess: () => {
      void queryClient.resetQueries();
      setIsVisible(false);
      showSuccess(account.resetDone);
    },
  });

  return {
    isVisible,
    isUploading: upload.isPending,
    isResetting: reset.isPending,
    error: reset.error,
    open() {
      reset.reset();
      upload.mutate();
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
    confirm: () => reset.mutate(),
  };
}
