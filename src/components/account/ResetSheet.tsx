import type { ResetFlow } from '../../hooks/account/useResetAppData';
import { useTrackerSnapshot } from '../../hooks/tracking/useTrackerSnapshot';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { ConfirmSheet, Notice } from '../ui';

interface ResetSheetProps {
  flow: ResetFlow;
}

export function ResetSheet({ flow }: ResetSheetProps) {
  const { account, common } = useLocale();
  const isOnline = useIsOnline();
  const unsentTripCount = useTrackerSnapshot((snapshot) => snapshot.pendingTrips.length);
  const isRecording = useTrackerSnapshot((snapshot) => snapshot.state.status === 'recording');
  const isPaused = useTrackerSnapshot((snapshot) => snapshot.isPaused);

  function renderUploadResult() {
    if (flow.isUploading)
      return <Notice icon="cloud-upload-outline" title={account.resetUploading} />;
    if (unsentTripCount === 0)
      return <Notice icon="cloud-done-outline" title={account.resetNothingLost} />;
    return <Notice icon="warning" color="caution" title={account.resetUnsent(unsentTripCount)} />;
  }

  return (
    <ConfirmSheet
      isVisible={flow.isVisible}
      title={account.resetTitle}
      message={account.resetMessage}
      confirmLabel={account.resetConfirm}
      isConfirming={flow.isUploading || flow.isResetting}
      error={flow.error}
      onConfirm={flow.confirm}
      onClose={flow.close}
    >
      {renderUploadResult()}
      {isRecording && <Notice icon="warning" color="caution" title={account.resetRecording} />}
      {isPaused && (
        <Notice icon="play-circle-outline" color="caution" title={account.resetResumes} />
      )}
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={common.offline}
          message={account.resetOffline}
        />
      )}
    </ConfirmSheet>
  );
}
