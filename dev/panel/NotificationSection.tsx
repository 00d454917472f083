import { useSyncExternalStore } from 'react';

import { ListGroup, ListRow, SectionHeader, Text } from '../../src/components/ui';
import { ActionButtons } from './ActionButtons';
import type { SectionProps } from './sectionProps';

/** Stands in for the system's notification list and share sheet. */
export function NotificationSection({ services, closePanel }: SectionProps) {
  const { notificationCenter, pushChannel, shareSheet } = services;
  const messages = useSyncExternalStore(
    notificationCenter.subscribe,
    notificationCenter.getShownMessages,
  );
  const lastSharedText = shareSheet.sharedTexts.at(-1);
  return (
    <>
      <SectionHeader title="Notifications" />
      <ActionButtons
        actions={[
          { label: 'Push an event', run: async () => pushChannel.emitScriptedMessage('event') },
          {
            label: 'Push the quiz reminder',
            run: async () => pushChannel.emitScriptedMessage('quizReminder'),
          },
        ]}
      />
      {messages.length > 0 && (
        <ListGroup>
          {messages.map((message) => (
            <ListRow
              key={message.id}
              title={message.title}
              subtitle={message.body}
              onPress={() => {
                closePanel();
                notificationCenter.tapMessage(message);
              }}
            />
          ))}
        </ListGroup>
      )}
      {!!lastSharedText && <Text variant="caption">{`Last shared: ${lastSharedText}`}</Text>}
    </>
  );
}
