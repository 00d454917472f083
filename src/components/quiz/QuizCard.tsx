import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { listQuizzes } from '../../hooks/quiz/quizSnapshot';
import { useQuizSnapshot } from '../../hooks/quiz/useQuizSnapshot';
import { useServerNow } from '../../hooks/quiz/useServerNow';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { getSeoulDate, SECOND_MS } from '../../utils/time';
import { Card, Column, IconTile, Text } from '../ui';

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
    return getSeoulDate(quiz.startsAt) === getSeoulDate(nowMs)
      ? { label: strings.startsIn, value: formatTimer(Date.parse(quiz.startsAt) - nowMs) }
      : { label: strings.next, value: formatDate(quiz.startsAt) };
  }

  const { label, value } = getHeadline();
  const detail = quiz ? strings.prize(formatPoints(quiz.prizePool)) : strings.schedule;
  return (
    <Card
      onPress={() => router.push('/quiz')}
      accessibilityLabel={`${label} ${value}, ${detail}`}
      border={isLive ? 'primary' : undefined}
      style={styles.card}
    >
      <IconTile name="trophy" color="caution" />
      <Column gap="xxs">
        <Text variant="caption">{label}</Text>
        <Text variant="heading" color={isLive ? 'primaryText' : undefined}>
          {value}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
