import { StyleSheet } from 'react-native';

import { PermissionChecklist } from '../components/permissions/PermissionChecklist';
import { PermissionDisclosure } from '../components/permissions/PermissionDisclosure';
import { Button, Notice, Screen, ScrollContent, Skeleton } from '../components/ui';
import { getPermissionStep } from '../hooks/permissions/permissionStep';
import { usePermissionFlow } from '../hooks/permissions/usePermissionFlow';
import { useTrackerSnapshot } from '../hooks/tracking/useTrackerSnapshot';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../theme';

export function PermissionsScreen() {
  const strings = useLocale().permissions;
  const permissions = useTrackerSnapshot((snapshot) => snapshot.permissions);
  const { performStep, canSkipStep, requestNotifications, leaveFlow, isRequesting } =
    usePermissionFlow();
  const skipButton = <Button variant="link" label={strings.notNow} onPress={leaveFlow} isCompact />;

  if (permissions === null) {
    return (
      <Screen footer={skipButton}>
        <ScrollContent style={styles.content}>
          <Skeleton heights={[240, 200]} />
        </ScrollContent>
      </Screen>
    );
  }

  const step = getPermissionStep(permissions);
  const isComplete = step === 'complete';
  const { notifications } = permissions;
  const canRequestNotifications = notifications.status !== 'granted' && notifications.canAskAgain;
  return (
    <Screen
      footer={
        <>
          <Button
            label={strings.steps[step].action}
            onPress={() => performStep(step)}
            isLoading={isRequesting}
          />
          {canSkipStep(step) && skipButton}
        </>
      }
    >
      {/* The key resets the scroll position, so each step starts at its disclosure. */}
      <ScrollContent key={step} style={styles.content}>
        <PermissionDisclosure step={step} />
        {isComplete && canRequestNotifications && (
          <Notice
            icon="notifications-outline"
            title={strings.notifications.title}
            message={strings.notifications.purpose}
            action={{ label: strings.notifications.action, onPress: requestNotifications }}
          />
        )}
        <PermissionChecklist permissions={permissions} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
});
