import { Screen } from '../components/ui';
import { useLocale } from '../hooks/useLocale';

export function MyScreen() {
  const { common } = useLocale();
  return (
    <Screen title={common.tabs.my} isTab>
      {null}
    </Screen>
  );
}
