import { Button } from './Button';
import { Text } from './Text';

interface SubmitButtonProps {
  label: string;
  /** Disables the button and is shown above it. */
  disabledReason: string | null;
  isLoading: boolean;
  onPress: () => void;
}

export function SubmitButton({ disabledReason, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {disabledReason !== null && (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      )}
      <Button {...buttonProps} isDisabled={disabledReason !== null} />
    </>
  );
}
