import { atom } from 'jotai';

export interface ToastMessage {
  text: string;
  tone: 'positive' | 'negative';
}

export const toastAtom = atom<ToastMessage | null>(null);
