import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportReason } from '../../api/community';
import { useLocale } from '../../hooks/useLocale';
import { iconSize, sizes, spacing } from '../../theme';
import { Button, Column, ErrorText, Icon, Text, Touchable } from '../ui';

const REASONS: ReportReason[] = ['spam', 'abuse', 'inappropriate', 'privacy', 'other'];

interface ReportFormProps {
  isSending: boolean;
  error: Error | null;
  onSubmit: (reason: ReportReason) => void;
}

export function ReportForm({ isSending, error, onSubmit }: ReportFormProps) {
  const { report: text } = useLocale().community;
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  return (
    <>
      <Text color="onSurfaceVariant">{text.hint}</Text>
      <Column role="radiogroup" aria-label={text.reason}>
        {REASONS.map((reason) => {
          const isSelected = reason === selectedReason;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedReason(reason)}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? 'primaryText' : undefined}
                size={iconSize.lg}
              />
              <Text style={styles.label}>{text.reasons[reason]}</Text>
            </Touchable>
          );
        })}
      </Column>
      <ErrorText error={error} />
      <Button
        label={text.send}
        isDisabled={selectedReason === null}
        isLoading={isSending}
        onPress={() => selectedReason && onSubmit(selectedReason)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
