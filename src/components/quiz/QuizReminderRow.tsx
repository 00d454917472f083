import { useAtom } from 'jotai';

import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { usePermissionFlow } from '../../hooks/permissions/usePermissionFlow';
import { useLocale } from '../../hooks/useLocale';
import { quizReminderEnabledAtom } from '../../state/quiz';
import { ListGroup, SwitchRow } from '../ui';

export function QuizReminderRow() {
  const { reminder: strings } = useLocale().quiz;
  const [isSwitchedOn, setIsSwitchedOn] = useAtom(quizReminderEnabledAtom);
  const permission = useNotificationPermission();
  const { requestNotifications, openSettings } = usePermissionFlow();
  const isAllowed = permission?.status === 'granted';
  const isBlocked = !isAllowed && permission?.canAskAgain === false;

  function changeReminder(isOn: boolean): void {
    setIsSwitchedOn(isOn);
    if (!isOn || isAllowed) return;
    if (isBlocked) openSettings();
    else requestNotifications();
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="notifications-outline"
        title={strings.title}
        subtitle={isBlocked ? strings.blockedHint : undefined}
        value={isSwitchedOn && isAllowed}
        onChange={changeReminder}
      />
    </ListGroup>
  );
}
