import { StyleSheet, View } from 'react-native';

import type { Quiz, QuizEntry } from '../../api/quiz';
import { getQuestionOutcome } from '../../hooks/quiz/playerStatus';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing, type ColorName } from '../../theme';
import { Row } from '../ui';
import { OUTCOME_STYLES } from './outcomeStyles';

interface QuestionProgressProps {
  quiz: Quiz;
  entry: QuizEntry | null;
}

/** Decorative: the question number is also shown as text. */
export function QuestionProgress({ quiz, entry }: QuestionProgressProps) {
  const { colors } = useTheme();

  function getSegmentColor(index: number): ColorName {
    const outcome = getQuestionOutcome(quiz, entry, index);
    if (outcome) return OUTCOME_STYLES[outcome].color;
    return index === quiz.question?.index ? 'primary' : 'outline';
  }

  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: quiz.questionCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: colors[getSegmentColor(index)] }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs, borderRadius: radius.full },
});
