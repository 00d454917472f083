import { StyleSheet } from 'react-native';

import { iconSize, radius, spacing, type ColorName } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Colours the icon and the border. */
  color?: ColorName;
  action?: Action;
}

export function Notice({ icon, title, message, color, action }: NoticeProps) {
  return (
    <Card border={color} style={styles.notice}>
      <Icon name={icon} color={color} size={iconSize.lg} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {!!message && <Text variant="caption">{message}</Text>}
      </Column>
      {action && <Button {...action} isCompact style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  button: { borderRadius: radius.full, paddingHorizontal: spacing.lg },
});
