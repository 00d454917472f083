import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Text } from './Text';

interface ErrorTextProps {
  /** A message, or an error to describe. Nothing is rendered without one. */
  error: string | Error | null | undefined;
}

export function ErrorText({ error }: ErrorTextProps) {
  const getErrorMessage = useErrorMessage();
  const message = error instanceof Error ? getErrorMessage(error) : error;
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Text variant="caption" color="negative" role="alert">
      {message}
    </Text>
  );
}
