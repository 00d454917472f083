import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { ConfirmSheet } from '../ui';

interface LeaveQuizSheetProps {
  isPlaying: boolean;
}

/** Asks before Android back, the back gesture or the close button removes a player's screen. */
export function LeaveQuizSheet({ isPlaying }: LeaveQuizSheetProps) {
  const { leave: strings } = useLocale().quiz;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);
  usePreventRemove(isPlaying, ({ data }) => setBlockedAction(data.action));

  function confirmLeaving(): void {
    confirmedAction.current = blockedAction;
    setBlockedAction(null);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={strings.title}
      message={strings.message}
      confirmLabel={strings.confirm}
      onConfirm={confirmLeaving}
      onClose={() => setBlockedAction(null)}
      onClosed={() => confirmedAction.current && navigation.dispatch(confirmedAction.current)}
    />
  );
}
