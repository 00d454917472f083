import * as Haptics from 'expo-haptics';
import { useEffect, useRef } from 'react';

import type { QuestionOutcome } from './playerStatus';

/** Vibrates when the player sees an own outcome being revealed. */
export function useOutcomeHaptics(outcome: QuestionOutcome | null): void {
  const previousOutcome = useRef(outcome);
  useEffect(() => {
    if (outcome !== previousOutcome.current && outcome !== null && outcome !== 'watched') {
      const { Success, Error } = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(outcome === 'right' ? Success : Error);
    }
    previousOutcome.current = outcome;
  }, [outcome]);
}
