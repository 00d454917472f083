import { Switch } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  // React Native ignores `activeThumbColor`; without it the browser preview draws a teal thumb.
  const thumbColors = { thumbColor: colors.onPrimary, activeThumbColor: colors.onPrimary };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primary, false: colors.onSurfaceVariant }}
          {...thumbColors}
        />
      }
    />
  );
}
