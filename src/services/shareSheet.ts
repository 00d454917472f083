export interface ShareSheet {
  /** Also resolves when the user closes the sheet without sharing. */
  shareText(text: string): Promise<void>;
}
