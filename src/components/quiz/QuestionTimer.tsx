import type { QuizQuestion } from '../../api/quiz';
import { useServerNow } from '../../hooks/quiz/useServerNow';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { useLocale } from '../../hooks/useLocale';
import { clamp } from '../../utils/clamp';
import { SECOND_MS } from '../../utils/time';
import { ProgressRing, Text } from '../ui';

const FRAME_INTERVAL_MS = 50;
const URGENT_REMAINING_S = 3;

interface QuestionTimerProps {
  question: QuizQuestion;
  clockOffsetMs: number;
  size: number;
  isCompact: boolean;
}

export function QuestionTimer({ question, clockOffsetMs, size, isCompact }: QuestionTimerProps) {
  const { secondsLeft } = useLocale().quiz.live;
  const nowMs = useServerNow(clockOffsetMs, useIsReducedMotion() ? SECOND_MS : FRAME_INTERVAL_MS);
  const closesAtMs = Date.parse(question.closesAt);
  const durationMs = closesAtMs - Date.parse(question.opensAt);
  const remainingMs = clamp(closesAtMs - nowMs, 0, durationMs);
  const remainingS = Math.ceil(remainingMs / SECOND_MS);
  return (
    <ProgressRing
      progress={remainingMs / durationMs}
      size={size}
      color={remainingS <= URGENT_REMAINING_S ? 'negative' : 'caution'}
      accessibilityLabel={secondsLeft(remainingS)}
    >
      <Text variant={isCompact ? 'title' : 'display'}>{remainingS}</Text>
    </ProgressRing>
  );
}
