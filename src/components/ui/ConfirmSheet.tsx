import { useLocale } from '../../hooks/useLocale';
import { Button } from './Button';
import { Column } from './Column';
import { ErrorText } from './ErrorText';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirming?: boolean;
  error?: Error | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = true,
  isConfirming,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { common } = useLocale();
  return (
    <Sheet {...sheetProps}>
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
      <ErrorText error={error} />
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isConfirming}
          onPress={onConfirm}
        />
        <Button label={common.cancel} variant="secondary" onPress={sheetProps.onClose} />
      </Column>
    </Sheet>
  );
}
