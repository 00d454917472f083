import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Quiz, QuizEntry, QuizQuestion } from '../../api/quiz';
import { getPlayerStatus, getQuestionOutcome } from '../../hooks/quiz/playerStatus';
import { useOutcomeHaptics } from '../../hooks/quiz/useOutcomeHaptics';
import type { QuizAnswering } from '../../hooks/quiz/useQuizAnswer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoBack } from '../../hooks/useGoBack';
import { useLocale } from '../../hooks/useLocale';
import { sizes, spacing } from '../../theme';
import { Column, IconButton, Pill, Row, Screen, ScrollContent, Text } from '../ui';
import { LiveFooter } from './LiveFooter';
import { OptionList } from './OptionList';
import { QuestionProgress } from './QuestionProgress';
import { QuestionTimer } from './QuestionTimer';
import { QuestionVerdict } from './QuestionVerdict';

// Below this window height, in units of the text size, the full layout would need scrolling.
const MIN_FULL_LAYOUT_HEIGHT = 800;
const TIMER_SIZE = 104;
const COMPACT_TIMER_SIZE = 72;

interface LiveQuestionProps extends QuizAnswering {
  quiz: Quiz;
  question: QuizQuestion;
  entry: QuizEntry | null;
  clockOffsetMs: number;
}

export function LiveQuestion({
  quiz,
  question,
  entry,
  clockOffsetMs,
  pendingAnswer,
  chooseOption,
}: LiveQuestionProps) {
  const { common, quiz: quizStrings } = useLocale();
  const { live: strings } = quizStrings;
  const { formatNumber } = useFormatter();
  const { height, fontScale } = useWindowDimensions();
  const goBack = useGoBack();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const timerSize = isCompact ? COMPACT_TIMER_SIZE : TIMER_SIZE;

  const storedIndex = entry?.answers[question.index];
  const isSending = storedIndex === undefined && pendingAnswer?.questionIndex === question.index;
  // An unconfirmed answer may have arrived, so it does not count as a missing one yet.
  const status = isSending ? 'playing' : getPlayerStatus(quiz, entry);
  const outcome = isSending ? null : getQuestionOutcome(quiz, entry, question.index);
  useOutcomeHaptics(outcome);
  useAnnouncement(outcome ? strings.verdicts[outcome] : question.text);

  return (
    <Screen footer={<LiveFooter status={status} prizePool={quiz.prizePool} />}>
      <Row justify="space-between" style={styles.header}>
        <IconButton icon="close" accessibilityLabel={common.close} onPress={goBack} />
        <Pill icon="people" label={strings.stillIn(formatNumber(quiz.remainingCount))} />
      </Row>
      <ScrollContent style={isCompact ? styles.compactContent : styles.content}>
        <QuestionProgress quiz={quiz} entry={entry} />
        <Column gap={isCompact ? 'sm' : 'lg'} align="center" style={styles.prompt}>
          {quiz.phase === 'reveal' ? (
            <QuestionVerdict outcome={outcome} height={timerSize} />
          ) : (
            <QuestionTimer
              question={question}
              clockOffsetMs={clockOffsetMs}
              size={timerSize}
              isCompact={isCompact}
            />
          )}
          <Column gap={isCompact ? 'xs' : 'sm'}>
            <Text variant="caption" align="center">
              {`${strings.questionNumber(question.index + 1, quiz.questionCount)} · ${quiz.theme}`}
            </Text>
            <Text variant={isCompact ? 'heading' : 'title'} align="center" role="heading">
              {question.text}
            </Text>
          </Column>
        </Column>
        <OptionList
          question={question}
          rightIndex={quiz.revealedAnswers[question.index]}
          chosenIndex={isSending ? pendingAnswer.optionIndex : storedIndex}
          isSending={isSending}
          isPlayer={status === 'playing' || status === 'notJoined'}
          isCompact={isCompact}
          clockOffsetMs={clockOffsetMs}
          onChoose={chooseOption}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.sm, paddingRight: sizes.screenPadding },
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  compactContent: { paddingBottom: spacing.xs },
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
