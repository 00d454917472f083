export interface Draft {
  body: string;
  /**
   * Assigned when the draft is sent and dropped when it is edited, so that a retry cannot publish
   * twice and an edit is never mistaken for a retry.
   */
  id?: string;
}

export const EMPTY_DRAFT: Draft = { body: '' };
