import type { QuizSummary } from '../../api/quiz';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, IconTile, Row, Text } from '../ui';

interface NextQuizCardProps {
  quiz: QuizSummary;
}

export function NextQuizCard({ quiz }: NextQuizCardProps) {
  const { card: strings } = useLocale().quiz;
  const { formatPoints, formatTime, formatWeekdayDate } = useFormatter();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="calendar" />
        <Column isFlexible>
          <Text variant="caption">{`${strings.next} · ${quiz.theme}`}</Text>
          <Text variant="bodyStrong">
            {`${formatWeekdayDate(quiz.startsAt)} · ${formatTime(quiz.startsAt)}`}
          </Text>
          <Text variant="caption">{strings.prize(formatPoints(quiz.prizePool))}</Text>
        </Column>
      </Row>
    </Card>
  );
}
