import { StyleSheet } from 'react-native';

import type { Quiz } from '../../api/quiz';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { iconSize, spacing } from '../../theme';
import {
  Card,
  Column,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  Stat,
  Text,
} from '../ui';
import { LobbyCountdown } from './LobbyCountdown';
import { LobbyFooter } from './LobbyFooter';
import { QuizReminderRow } from './QuizReminderRow';

interface QuizLobbyProps {
  quiz: Quiz;
  hasJoined: boolean;
  clockOffsetMs: number;
}

export function QuizLobby({ quiz, hasJoined, clockOffsetMs }: QuizLobbyProps) {
  const { title, prize, players, lobby: strings } = useLocale().quiz;
  const { formatNumber, formatPoints } = useFormatter();
  return (
    <Screen title={title} footer={<LobbyFooter quizId={quiz.id} hasJoined={hasJoined} />}>
      <ScrollContent>
        <Card background="primary" style={styles.hero}>
          <Row align="flex-start">
            <Column gap="xxs" isFlexible>
              <Text variant="caption" color="onPrimary">
                {strings.theme}
              </Text>
              <Text variant="title" color="onPrimary">
                {quiz.theme}
              </Text>
            </Column>
            <Icon name="trophy" color="onPrimary" size={iconSize.xl} />
          </Row>
          <Column>
            <Text variant="caption" color="onPrimary">
              {strings.startsIn}
            </Text>
            <LobbyCountdown startsAt={quiz.startsAt} clockOffsetMs={clockOffsetMs} />
          </Column>
        </Card>

        <Card>
          <Row gap="xl" isWrapping>
            <Column style={styles.stat}>
              <Stat label={prize} value={formatPoints(quiz.prizePool)} variant="figure" />
            </Column>
            <Column style={styles.stat}>
              <Stat label={players} value={formatNumber(quiz.playerCount)} variant="figure" />
            </Column>
          </Row>
          {quiz.rollover > 0 && (
            <Text variant="captionStrong" color="caution">
              {strings.rollover(formatPoints(quiz.rollover))}
            </Text>
          )}
        </Card>

        <QuizReminderRow />

        <SectionHeader title={strings.rulesTitle} />
        <ListGroup>
          <ListRow icon="timer-outline" {...strings.rules.timer} />
          <ListRow icon="close-circle-outline" {...strings.rules.elimination} />
          <ListRow icon="people-outline" {...strings.rules.prize} />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.xl, gap: spacing.lg },
  stat: { flexGrow: 1 },
});
