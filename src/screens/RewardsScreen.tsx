import { Screen } from '../components/ui';
import { useLocale } from '../hooks/useLocale';

export function RewardsScreen() {
  const { common } = useLocale();
  return (
    <Screen title={common.tabs.rewards} isTab>
      {null}
    </Screen>
  );
}
