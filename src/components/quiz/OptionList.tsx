import type { QuizQuestion } from '../../api/quiz';
import { useClockValue } from '../../hooks/quiz/useClockValue';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Column } from '../ui';
import { OptionButton, type OptionTone } from './OptionButton';

interface OptionListProps {
  question: QuizQuestion;
  rightIndex: number | undefined;
  chosenIndex: number | undefined;
  isSending: boolean;
  isPlayer: boolean;
  isCompact: boolean;
  clockOffsetMs: number;
  onChoose: (optionIndex: number) => void;
}

export function OptionList({
  question: { options, answerCounts, closesAt },
  rightIndex,
  chosenIndex,
  isSending,
  isPlayer,
  isCompact,
  clockOffsetMs,
  onChoose,
}: OptionListProps) {
  const { live: strings } = useLocale().quiz;
  const { formatNumber } = useFormatter();
  const hasTimeLeft = useClockValue(
    (phoneTimeMs) => phoneTimeMs + clockOffsetMs < Date.parse(closesAt),
  );
  const canChoose = isPlayer && hasTimeLeft && !answerCounts && chosenIndex === undefined;
  const totalCount = answerCounts?.reduce((sum, count) => sum + count, 0);

  function getTone(index: number): OptionTone {
    if (index === rightIndex) return 'right';
    if (index !== chosenIndex) return 'neutral';
    return rightIndex === undefined ? 'chosen' : 'wrong';
  }

  function getNote(index: number): string | undefined {
    const count = answerCounts?.[index];
    if (count !== undefined) return strings.playerCount(count, formatNumber(count));
    if (index === chosenIndex) return isSending ? strings.sending : strings.lockedIn;
  }

  return (
    <Column gap={isCompact ? 'sm' : 'md'} role="list">
      {options.map((text, index) => {
        const [tone, note] = [getTone(index), getNote(index)];
        const verdict = tone === 'right' || tone === 'wrong' ? strings.optionVerdicts[tone] : null;
        return (
          <OptionButton
            key={index}
            index={index}
            text={text}
            tone={tone}
            note={note}
            share={totalCount ? (answerCounts?.[index] ?? 0) / totalCount : 0}
            accessibilityLabel={[text, verdict, note].filter(Boolean).join(', ')}
            isCompact={isCompact}
            onPress={canChoose ? () => onChoose(index) : undefined}
          />
        );
      })}
    </Column>
  );
}
