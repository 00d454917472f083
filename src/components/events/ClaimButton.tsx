import { router } from 'expo-router';

import type { RewardEvent } from '../../api/events';
import { useClaimEvent } from '../../hooks/events/useEvents';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { Button, Text } from '../ui';

interface ClaimButtonProps {
  event: RewardEvent;
}

export function ClaimButton({ event }: ClaimButtonProps) {
  const { events } = useLocale();
  const { formatPoints } = useFormatter();
  const { showSuccess, showError } = useToast();
  const claim = useClaimEvent(event.id);
  const reward = formatPoints(event.rewardPoints);

  if (event.status === 'claimed') {
    return (
      <Button
        label={events.seeHistory}
        variant="secondary"
        onPress={() => router.push('/history')}
      />
    );
  }
  return (
    <>
      {event.status !== 'claimable' && (
        <Text variant="caption" align="center">
          {events.claimHints[event.status]}
        </Text>
      )}
      <Button
        label={event.ruleKind === 'check_in' ? events.checkIn(reward) : events.claim(reward)}
        isDisabled={event.status !== 'claimable'}
        isLoading={claim.isPending}
        onPress={() =>
          claim.mutate(undefined, {
            onSuccess: ({ rewardPoints }) =>
              showSuccess(events.claimed(formatPoints(rewardPoints))),
            onError: showError,
          })
        }
      />
    </>
  );
}
