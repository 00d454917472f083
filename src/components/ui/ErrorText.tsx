import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Text } from './Text';

interface ErrorTextProps {
  /** A message, or an error to describe. Nothing is rendered without one. */
  error: string | Error | null | undefined;
}

export function ErrorText({ error }: ErrorTextProps) {
  const getErrorMessage = useErrorMessage();
  const message = error instanceof Error ? getErrorMessage(error) : error;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text variant="caption" color="negative" role="alert">
      {message}
    </Text>
  );
}
