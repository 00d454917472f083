/** The accounts that server/dev/seed/users.py creates. */
export const TEST_LOGINS = {
  commuter: '010-1234-5678',
  emptyAccount: '010-2222-0000',
};
