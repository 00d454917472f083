/** Counts like the server's length limits: code points of the trimmed, composed text. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}
