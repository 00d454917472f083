import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { SectionHeader, Text } from '../../src/components/ui';
import { useIsSignedIn } from '../../src/hooks/auth/useIsSignedIn';
import { useTrackerSnapshot } from '../../src/hooks/tracking/useTrackerSnapshot';
import { isActivityFileName } from '../replay/parseRecording';
import type { ScenarioName } from '../replay/scenarios';
import { ActionButtons, type DevAction } from './ActionButtons';
import type { SectionProps } from './sectionProps';

const SCENARIO_OPTIONS: { name: ScenarioName; label: string }[] = [
  { name: 'drive', label: '5 km drive' },
  { name: 'shortMove', label: '300 m move' },
  { name: 'hardBrake', label: 'Hard brake' },
  { name: 'subwayRide', label: 'Subway ride' },
];

async function readText({ uri }: DocumentPickerAsset): Promise<string> {
  return (await fetch(uri)).text();
}

export function TripsSection({ replayer, closePanel }: SectionProps) {
  const isSignedIn = useIsSignedIn();
  const isRecording = useTrackerSnapshot(({ state }) => state.status === 'recording');

  async function replayPickedFiles(): Promise<void> {
    const { assets } = await getDocumentAsync({ multiple: true });
    if (!assets) return;
    const [trackFile, ...otherTrackFiles] = assets.filter(({ name }) => !isActivityFileName(name));
    const activityFile = assets.find(({ name }) => isActivityFileName(name));
    if (!trackFile || otherTrackFiles.length > 0) {
      throw new Error('Pick one track CSV, and optionally its .activity.csv');
    }
    const activityCsv = activityFile && (await readText(activityFile));
    await replayer.replayCsv(await readText(trackFile), activityCsv);
    closePanel();
  }

  function createScenarioAction(name: ScenarioName, label: string): DevAction {
    return { label, run: () => replayer.replayScenario(name).then(closePanel) };
  }

  if (!isSignedIn) return null;
  return (
    <>
      <SectionHeader title="Replay a trip" />
      <ActionButtons
        actions={[
          ...SCENARIO_OPTIONS.map(({ name, label }) => createScenarioAction(name, label)),
          { label: 'Track CSV…', run: replayPickedFiles },
          isRecording
            ? { label: 'Finish the trip', run: () => replayer.finishTrip().then(closePanel) }
            : createScenarioAction('unfinishedDrive', 'Drive in progress'),
        ]}
      />
      <Text variant="caption">A replay starts now and moves the clock to its last fix.</Text>
    </>
  );
}
