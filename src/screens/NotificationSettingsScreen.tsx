import { EventNewsRow } from '../components/notifications/EventNewsRow';
import { NotificationPermissionCard } from '../components/notifications/NotificationPermissionCard';
import { QuizReminderRow } from '../components/quiz/QuizReminderRow';
import { QueryView, Screen, ScrollContent, SectionHeader, Text } from '../components/ui';
import { useNotificationPreferences } from '../hooks/notifications/useNotificationPreferences';
import { useLocale } from '../hooks/useLocale';

const SKELETON_HEIGHTS = [64];

export function NotificationSettingsScreen() {
  const { notifications } = useLocale();
  const { settings } = notifications;
  const preferences = useNotificationPreferences();
  return (
    <Screen title={settings.title}>
      <ScrollContent>
        <NotificationPermissionCard />
        <SectionHeader title={notifications.kinds.quiz} />
        <QuizReminderRow />
        <SectionHeader title={notifications.kinds.event} />
        <QueryView query={preferences} skeletonHeights={SKELETON_HEIGHTS}>
          {({ isEventNewsEnabled }) => <EventNewsRow isEnabled={isEventNewsEnabled} />}
        </QueryView>
        <Text variant="caption">{settings.deliveryNote}</Text>
      </ScrollContent>
    </Screen>
  );
}
