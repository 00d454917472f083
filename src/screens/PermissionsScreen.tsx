import { StyleSheet } from 'react-native';

import { NotificationOffer } from '../components/notifications/NotificationOffer';
import { PermissionChecklist } from '../components/permissions/PermissionChecklist';
import { PermissionDisclosure } from '../components/permissions/PermissionDisclosure';
import { Button, Screen, ScrollContent, Skeleton } from '../components/ui';
import { getPermissionStep } from '../hooks/permissions/permissionStep';
import { usePermissionFlow } from '../hooks/permissions/usePermissionFlow';
import { useTrackerSnapshot } from '../hooks/tracking/useTrackerSnapshot';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../theme';

export function PermissionsScreen() {
  const strings = useLocale().permissions;
  const permissions = useTrackerSnapshot((snapshot) => snapshot.permissions);
  const { performStep, canSkipStep, leaveFlow, isRequesting } = usePermissionFlow();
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
        {isComplete && <NotificationOffer message={strings.notifications.purpose} />}
        <PermissionChecklist permissions={permissions} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
});
