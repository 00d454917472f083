import { Screen } from '../components/ui';
import { useLocale } from '../hooks/useLocale';

export function TripsScreen() {
  const { common } = useLocale();
  return (
    <Screen title={common.tabs.trips} isTab>
      {null}
    </Screen>
  );
}
