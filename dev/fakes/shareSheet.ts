import type { ShareSheet } from '../../src/services/shareSheet';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedTexts: string[] = [];
  return { sharedTexts, shareText: async (text) => void sharedTexts.push(text) };
}
