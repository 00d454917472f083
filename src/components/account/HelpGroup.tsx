import { useRouter } from 'expo-router';

import { useResetAppData } from '../../hooks/account/useResetAppData';
import { useLocale } from '../../hooks/useLocale';
import { ListGroup, ListRow } from '../ui';
import { ResetSheet } from './ResetSheet';

export function HelpGroup() {
  const { account, support } = useLocale();
  const router = useRouter();
  const resetFlow = useResetAppData();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="construct-outline"
          title={support.troubleshooting}
          onPress={() => router.push('/troubleshooting')}
        />
        <ListRow
          icon="mail-outline"
          title={support.contact}
          onPress={() => router.push('/support')}
        />
        <ListRow icon="refresh-outline" title={account.reset} onPress={resetFlow.open} />
        <ListRow
          icon="document-text-outline"
          title={account.legal}
          onPress={() => router.push('/legal')}
        />
      </ListGroup>
      <ResetSheet flow={resetFlow} />
    </>
  );
}
