import { useRouter } from 'expo-router';

import { listQuizzes } from '../../hooks/quiz/quizSnapshot';
import { useQuizSnapshot } from '../../hooks/quiz/useQuizSnapshot';
import { useServerNow } from '../../hooks/quiz/useServerNow';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { DAY_MS, SECOND_MS } from '../../utils/time';
import { HomeTile } from '../home/HomeTile';

const UNKNOWN_VALUE = '–';

/** The half-width tile on Home. */
export function QuizCard() {
  const router = useRouter();
  const { title, card: strings } = useLocale().quiz;
  const { formatPoints, formatTimer, formatDate } = useFormatter();
  const { data: snapshot } = useQuizSnapshot();
  const nowMs = useServerNow(snapshot?.clockOffsetMs ?? 0, SECOND_MS);
  const quiz = snapshot && listQuizzes(snapshot).find(({ endsAt }) => Date.parse(endsAt) > nowMs);
  const isLive = !!quiz && Date.parse(quiz.startsAt) <= nowMs;

  function getHeadline(): { label: string; value: string } {
    if (!quiz) return { label: title, value: snapshot ? strings.noneScheduled : UNKNOWN_VALUE };
    if (isLive) return { label: title, value: strings.live };
    const remainingMs = Date.parse(quiz.startsAt) - nowMs;
    return remainingMs < DAY_MS
      ? { label: strings.startsIn, value: formatTimer(remainingMs) }
      : { label: strings.next, value: formatDate(quiz.startsAt) };
  }

  const { label, value } = getHeadline();
  const detail = quiz ? strings.prize(formatPoints(quiz.prizePool)) : strings.schedule;
  return (
    <HomeTile
      icon="trophy"
      iconColor="caution"
      label={label}
      value={value}
      detail={detail}
      isHighlighted={isLive}
      onPress={() => router.push('/quiz')}
    />
  );
}
