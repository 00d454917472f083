import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { User } from '../../api/users';
import { useLocale } from '../../hooks/useLocale';
import { iconSize, sizes } from '../../theme';
import { maskPhone } from '../../utils/phone';
import { Avatar, Card, Column, Icon, Pill, Row, Text } from '../ui';
import { NicknameSheet } from './NicknameSheet';

interface ProfileCardProps {
  user: User;
}

export function ProfileCard({ user }: ProfileCardProps) {
  const { account } = useLocale();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        onPress={() => setIsEditing(true)}
        accessibilityLabel={`${user.nickname}, ${account.editNickname}`}
        style={styles.card}
      >
        <Avatar nickname={user.nickname} size={sizes.button} />
        <Column isFlexible>
          <Row gap="xs">
            <Text variant="heading" numberOfLines={1} style={styles.nickname}>
              {user.nickname}
            </Text>
            <Icon name="pencil" size={iconSize.sm} />
          </Row>
          <Text variant="caption">{maskPhone(user.phone)}</Text>
        </Column>
        <Pill label={account.grade(user.grade)} />
      </Card>
      <NicknameSheet
        nickname={user.nickname}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  nickname: { flexShrink: 1 },
});
