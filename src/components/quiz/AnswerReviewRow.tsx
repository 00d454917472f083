import { View } from 'react-native';

import type { Quiz, QuizEntry, QuizQuestion } from '../../api/quiz';
import { getQuestionOutcome } from '../../hooks/quiz/playerStatus';
import { useLocale } from '../../hooks/useLocale';
import { Icon, ListRow } from '../ui';
import { OUTCOME_STYLES } from './outcomeStyles';

interface AnswerReviewRowProps {
  quiz: Quiz;
  question: QuizQuestion;
  entry: QuizEntry | null;
}

export function AnswerReviewRow({ quiz, question, entry }: AnswerReviewRowProps) {
  const { live, result: strings } = useLocale().quiz;
  const { index, text, options } = question;
  const outcome = getQuestionOutcome(quiz, entry, index) ?? 'watched';
  const { icon, color } = OUTCOME_STYLES[outcome];
  const getOptionText = (answers: number[] = []) =>
    options.find((_, optionIndex) => optionIndex === answers[index]) ?? '';

  const details = [strings.rightAnswer(getOptionText(quiz.revealedAnswers))];
  if (outcome === 'wrong') details.push(strings.chosenAnswer(getOptionText(entry?.answers)));

  return (
    <ListRow
      title={`${index + 1}. ${text}`}
      subtitle={details.join('\n')}
      trailing={
        outcome !== 'watched' && (
          <View accessible role="img" aria-label={live.verdicts[outcome]}>
            <Icon name={icon} color={color} />
          </View>
        )
      }
    />
  );
}
