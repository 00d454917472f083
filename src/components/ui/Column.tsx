import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...props }: ColumnProps) {
  const layout: ViewStyle = { gap: gap && spacing[gap], alignItems: align };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}
