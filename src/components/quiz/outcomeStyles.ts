import type { QuestionOutcome } from '../../hooks/quiz/playerStatus';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui';

export const OUTCOME_STYLES: Record<QuestionOutcome, { icon: IconName; color: ColorName }> = {
  right: { icon: 'checkmark-circle', color: 'positive' },
  wrong: { icon: 'close-circle', color: 'negative' },
  timedOut: { icon: 'time', color: 'negative' },
  watched: { icon: 'eye', color: 'onSurfaceVariant' },
};
