import { Screen } from '../components/ui';
import { useLocale } from '../hooks/useLocale';

export function HomeScreen() {
  const { common } = useLocale();
  return (
    <Screen title={common.tabs.home} isTab>
      {null}
    </Screen>
  );
}
