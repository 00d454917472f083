import { reloadAppAsync } from 'expo';
import { useRouter } from 'expo-router';

import { useResetAppData } from '../../hooks/account/useResetAppData';
import { useLocale } from '../../hooks/useLocale';
import { sizes } from '../../theme';
import { ResetSheet } from '../account/ResetSheet';
import { Avatar, ListGroup, ListRow } from '../ui';

export function TroubleshootingSteps() {
  const { support } = useLocale();
  const router = useRouter();
  const resetFlow = useResetAppData();
  const steps = [
    { ...support.steps.location, onPress: () => router.push('/permissions') },
    { ...support.steps.restart, onPress: () => void reloadAppAsync() },
    { ...support.steps.reset, onPress: resetFlow.open },
    { ...support.steps.support, onPress: () => router.push('/support') },
  ];
  return (
    <>
      <ListGroup>
        {steps.map(({ title, hint, onPress }, index) => (
          <ListRow
            key={title}
            title={title}
            subtitle={hint}
            leading={<Avatar nickname={String(index + 1)} size={sizes.chip} />}
            onPress={onPress}
          />
        ))}
      </ListGroup>
      <ResetSheet flow={resetFlow} />
    </>
  );
}
