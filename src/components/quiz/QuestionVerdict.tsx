import { ActivityIndicator, StyleSheet } from 'react-native';

import type { QuestionOutcome } from '../../hooks/quiz/playerStatus';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { Column, Icon, Text } from '../ui';
import { OUTCOME_STYLES } from './outcomeStyles';

const ICON_SIZE_RATIO = 0.6;

interface QuestionVerdictProps {
  /** Null while it is unknown whether the player's answer arrived. */
  outcome: QuestionOutcome | null;
  /** The size of the timer that it replaces, so that the options do not move. */
  height: number;
}

export function QuestionVerdict({ outcome, height }: QuestionVerdictProps) {
  const { colors } = useTheme();
  const { verdicts } = useLocale().quiz.live;
  const outcomeStyle = outcome && OUTCOME_STYLES[outcome];
  return (
    <Column gap="xxs" align="center" style={[styles.verdict, { minHeight: height }]}>
      {outcomeStyle ? (
        <Icon name={outcomeStyle.icon} color={outcomeStyle.color} size={height * ICON_SIZE_RATIO} />
      ) : (
        <ActivityIndicator size="large" color={colors.primaryText} />
      )}
      <Text variant="heading" color={outcomeStyle?.color} align="center" role="alert">
        {verdicts[outcome ?? 'unconfirmed']}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  verdict: { justifyContent: 'center' },
});
