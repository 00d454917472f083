import { atom, useAtomValue } from 'jotai';
import { AccessibilityInfo } from 'react-native';

const isReducedMotionAtom = atom(false);
isReducedMotionAtom.onMount = (setIsReducedMotion) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    setIsReducedMotion,
  );
  return () => subscription.remove();
};

export function useIsReducedMotion(): boolean {
  return useAtomValue(isReducedMotionAtom);
}
