import { useJoinQuiz } from '../../hooks/quiz/useJoinQuiz';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { Button, ErrorText, Notice } from '../ui';
import { OfflineNotice } from './OfflineNotice';

interface LobbyFooterProps {
  quizId: string;
  hasJoined: boolean;
}

export function LobbyFooter({ quizId, hasJoined }: LobbyFooterProps) {
  const { lobby: strings } = useLocale().quiz;
  const isOnline = useIsOnline();
  const joining = useJoinQuiz(quizId);

  if (!isOnline) return <OfflineNotice />;
  if (hasJoined) {
    return (
      <Notice
        icon="checkmark-circle"
        color="positive"
        title={strings.joined}
        message={strings.joinedHint}
      />
    );
  }
  return (
    <>
      <ErrorText error={joining.error} />
      <Button label={strings.join} isLoading={joining.isPending} onPress={() => joining.mutate()} />
    </>
  );
}
