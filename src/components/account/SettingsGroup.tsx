import { useRouter } from 'expo-router';
import { useAtom } from 'jotai';

import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useTrackerSnapshot } from '../../hooks/tracking/useTrackerSnapshot';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { languagePreferenceAtom, themePreferenceAtom } from '../../state/settings';
import { ListGroup, ListRow, SwitchRow } from '../ui';
import { PreferenceRow } from './PreferenceRow';

export function SettingsGroup() {
  const { account } = useLocale();
  const { tracker } = useRuntime();
  const { showError } = useToast();
  const router = useRouter();
  const [theme, setTheme] = useAtom(themePreferenceAtom);
  const [language, setLanguage] = useAtom(languagePreferenceAtom);
  const isPaused = useTrackerSnapshot((snapshot) => snapshot.isPaused);
  const canNotify = useNotificationPermission()?.status === 'granted';
  return (
    <ListGroup>
      <SwitchRow
        icon="pause-circle-outline"
        title={account.pauseTracking}
        subtitle={isPaused ? account.pausedHint : undefined}
        value={isPaused}
        onChange={(value) => tracker.setPaused(value).catch(showError)}
      />
      <ListRow
        icon="notifications-outline"
        title={account.notifications}
        value={canNotify ? account.on : account.off}
        onPress={() => router.push('/settings/notifications')}
      />
      <PreferenceRow
        icon="contrast-outline"
        title={account.appearance}
        labels={account.themes}
        value={theme}
        onChange={setTheme}
      />
      <PreferenceRow
        icon="language-outline"
        title={account.language}
        labels={account.languages}
        value={language}
        onChange={setLanguage}
      />
      <ListRow
        icon="ban-outline"
        title={account.blockedUsers}
        onPress={() => router.push('/settings/blocked')}
      />
    </ListGroup>
  );
}
