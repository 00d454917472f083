import { randomUUID } from 'expo-crypto';

import type { PushChannel, PushMessage } from '../../src/services/pushChannel';
import { createEmitter } from '../../src/utils/createEmitter';

export const SCRIPTED_MESSAGES = {
  event: {
    kind: 'event',
    title: 'Transit week has started',
    body: 'Take 5 bus or subway rides by Sunday for 300 P.',
    target: { type: 'event', id: null },
  },
  quizReminder: {
    kind: 'quiz',
    title: 'The quiz starts at 12:30',
    body: 'Answer 10 questions to share the prize.',
    target: { type: 'quiz', id: null },
  },
} satisfies Record<string, Partial<PushMessage>>;

export interface ScriptedPushChannel extends PushChannel {
  /** Throws unless the channel is registered. */
  emitScriptedMessage(name: keyof typeof SCRIPTED_MESSAGES): void;
}

/** Adds scripted messages to those that `serverChannel` delivers. */
export function createScriptedPushChannel(serverChannel: PushChannel): ScriptedPushChannel {
  const messages = createEmitter<PushMessage>();
  serverChannel.onMessage(messages.emit);
  let isRegistered = false;

  return {
    async register(registration) {
      const result = await serverChannel.register(registration);
      isRegistered = result === 'registered';
      return result;
    },
    onMessage: messages.subscribe,
    unregister() {
      isRegistered = false;
      serverChannel.unregister();
    },
    emitScriptedMessage(name) {
      if (!isRegistered) throw new Error('Sign in and allow notifications first.');
      const createdAt = new Date().toISOString();
      messages.emit({ ...SCRIPTED_MESSAGES[name], id: randomUUID(), isRead: false, createdAt });
    },
  };
}
