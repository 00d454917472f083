import { useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { ListRow, SegmentedControl, Sheet, Text, type IconName } from '../ui';

interface PreferenceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting whose default follows the phone. */
export function PreferenceRow<Value extends string>({
  icon,
  title,
  labels,
  value,
  onChange,
}: PreferenceRowProps<Value>) {
  const { account } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const options = (Object.keys(labels) as Value[]).map((key) => ({
    value: key,
    label: labels[key],
  }));
  return (
    <>
      <ListRow icon={icon} title={title} value={labels[value]} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <SegmentedControl
          accessibilityLabel={title}
          options={options}
          value={value}
          onChange={onChange}
        />
        <Text variant="caption">{account.systemHint}</Text>
      </Sheet>
    </>
  );
}
