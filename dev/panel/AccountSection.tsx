import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { SectionHeader, Stat } from '../../src/components/ui';
import { useIsSignedIn } from '../../src/hooks/auth/useIsSignedIn';
import { useRuntime } from '../../src/hooks/useRuntime';
import type { Credentials } from '../../src/services/tokenStore';
import { codeRequestAtom } from '../../src/state/signIn';
import { TEST_LOGINS } from '../testLogins';
import { ActionButtons } from './ActionButtons';
import type { SectionProps } from './sectionProps';

export function AccountSection({ devServer, closePanel }: SectionProps) {
  const { session } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const codeRequest = useAtomValue(codeRequestAtom);
  const { data: sms } = useQuery({
    queryKey: ['devSms', codeRequest],
    queryFn: () => devServer.request<{ code: string }>('get', `/dev/sms/${codeRequest?.phone}`),
    enabled: !isSignedIn && codeRequest !== null,
  });

  async function signIn(phone: string): Promise<void> {
    await session.signIn(await devServer.request<Credentials>('post', `/dev/sessions/${phone}`));
    closePanel();
  }

  if (isSignedIn) return null;
  return (
    <>
      <SectionHeader title="Test logins" />
      {sms && <Stat label={`SMS code for ${codeRequest?.phone}`} value={sms.code} />}
      <ActionButtons
        actions={[
          { label: 'A month of trips', run: () => signIn(TEST_LOGINS.commuter) },
          { label: 'Empty account', run: () => signIn(TEST_LOGINS.emptyAccount) },
        ]}
      />
    </>
  );
}
