import { atom } from 'jotai';

export interface CodeRequest {
  phone: string;
  expiresAtMs: number;
  resendAtMs: number;
}

/** The SMS code that the user is about to enter. */
export const codeRequestAtom = atom<CodeRequest | null>(null);

/** Typed by the user or filled in by an invite link. */
export const inviteCodeAtom = atom('');
