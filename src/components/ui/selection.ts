import type { IconName } from './Icon';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SelectionProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}
