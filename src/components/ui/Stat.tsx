import type { ColorName } from '../../theme';
import { Column } from './Column';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  variant?: 'bodyStrong' | 'heading' | 'figure';
  color?: ColorName;
}

export function Stat({ label, value, variant = 'heading', color }: StatProps) {
  return (
    <Column gap="xxs" accessible aria-label={`${label} ${value}`}>
      <Text variant="caption">{label}</Text>
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </Column>
  );
}
