import { useSetAtom } from 'jotai';

import { toastAtom } from '../state/toast';
import { useErrorMessage } from './useErrorMessage';

interface ToastActions {
  showSuccess(text: string): void;
  showError(error: unknown): void;
}

/** A sheet covers the toast, so show a sheet's own errors inside it. */
export function useToast(): ToastActions {
  const setToast = useSetAtom(toastAtom);
  const getErrorMessage = useErrorMessage();
  return {
    showSuccess: (text) => setToast({ text, tone: 'positive' }),
    showError: (error) => setToast({ text: getErrorMessage(error), tone: 'negative' }),
  };
}
