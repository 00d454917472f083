import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to Home if a link opened the screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
