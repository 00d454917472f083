import { StyleSheet } from 'react-native';

import type { Quiz, QuizEntry, QuizResult } from '../../api/quiz';
import { countRightAnswers, getPlayerStatus } from '../../hooks/quiz/playerStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { iconSize, spacing } from '../../theme';
import { Card, Column, Icon, Text } from '../ui';

interface ResultHeroProps {
  quiz: Quiz;
  result: QuizResult;
  entry: QuizEntry | null;
}

export function ResultHero({ quiz, result, entry }: ResultHeroProps) {
  const { result: strings } = useLocale().quiz;
  const { formatNumber, formatPoints, formatSignedPoints } = useFormatter();
  const isWinner = getPlayerStatus(quiz, entry) === 'playing';
  const pool = formatPoints(quiz.prizePool);
  const textColor = isWinner ? 'onPrimary' : undefined;

  function getHeadline(): { title: string; figure: string } {
    if (isWinner) return { title: strings.won, figure: formatSignedPoints(result.prizeShare) };
    if (!entry) return { title: strings.finished, figure: quiz.theme };
    const rightCount = countRightAnswers(quiz, entry);
    return {
      title: strings.outAt(rightCount + 1),
      figure: strings.rightCount(rightCount, quiz.questionCount),
    };
  }

  const { title, figure } = getHeadline();
  return (
    <Card background={isWinner ? 'primary' : 'surface'} style={styles.hero}>
      <Icon
        name={isWinner ? 'trophy' : 'flag'}
        color={textColor ?? 'primaryText'}
        size={iconSize.xl}
      />
      <Column gap="xs">
        <Text variant="bodyStrong" color={textColor} align="center" role="heading">
          {title}
        </Text>
        <Text variant={isWinner ? 'display' : 'title'} color={textColor} align="center">
          {figure}
        </Text>
        <Text variant="caption" color={textColor} align="center">
          {result.winnerCount === 0
            ? strings.rollsOver(pool)
            : strings.shared(pool, result.winnerCount, formatNumber(result.winnerCount))}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', padding: spacing.xxl },
});
