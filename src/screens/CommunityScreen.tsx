import { Screen } from '../components/ui';
import { useLocale } from '../hooks/useLocale';

export function CommunityScreen() {
  const { common } = useLocale();
  return (
    <Screen title={common.tabs.community} isTab>
      {null}
    </Screen>
  );
}
