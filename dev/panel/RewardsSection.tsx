import { useMutation, useQuery } from '@tanstack/react-query';

import { ErrorText, ListGroup, SectionHeader, SwitchRow } from '../../src/components/ui';
import { useIsSignedIn } from '../../src/hooks/auth/useIsSignedIn';
import { useRuntime } from '../../src/hooks/useRuntime';
import { ActionButtons } from './ActionButtons';
import type { SectionProps } from './sectionProps';

const ISSUER_PATH = '/dev/coupon-issuer';

export function RewardsSection({ devServer }: SectionProps) {
  const { queryClient, session } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const { data: issuer } = useQuery({
    queryKey: ['devCouponIssuer'],
    queryFn: () => devServer.request<{ isFailing: boolean }>('get', ISSUER_PATH),
    enabled: isSignedIn,
  });
  const setIssuerFailing = useMutation({
    mutationFn: (isFailing: boolean) => devServer.request('put', ISSUER_PATH, { isFailing }),
    onSuccess: () => queryClient.invalidateQueries(),
  });

  async function grantPoints(amount: number): Promise<void> {
    const credentials = await session.getCredentials();
    await devServer.request('post', '/dev/points', { amount }, credentials?.token);
    await queryClient.invalidateQueries();
  }

  if (!isSignedIn) return null;
  return (
    <>
      <SectionHeader title="Rewards" />
      <ActionButtons actions={[{ label: 'Add 5,000 P', run: () => grantPoints(5000) }]} />
      <ListGroup>
        <SwitchRow
          title="Coupon issuer fails"
          value={issuer?.isFailing ?? false}
          onChange={(isFailing) => setIssuerFailing.mutate(isFailing)}
        />
      </ListGroup>
      <ErrorText error={setIssuerFailing.error?.message} />
    </>
  );
}
