import { ApiError, NetworkError } from '../api/errors';
import { useLocale } from './useLocale';

/** Returns a function that turns any error into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { common } = useLocale();
  return (error) => {
    if (error instanceof NetworkError) return common.offline;
    return (error instanceof ApiError && error.userMessage) || common.unexpectedError;
  };
}
