import type { Clock } from '../services/clock';
import type { Connectivity } from '../services/connectivity';
import type { LocationSource, SamplingMode } from '../services/locationSource';
import type { MotionSource } from '../services/motionSource';
import type { Permissions } from '../services/permissions';
import type { TrackBuffer } from '../services/trackBuffer';
import { createEmitter } from '../utils/createEmitter';
import { createSerialQueue } from '../utils/createSerialQueue';
import { MINUTE_MS, SECOND_MS } from '../utils/time';
import { type DetectorEvent, getSamplingMode } from './detection/tripDetector';
import {
  createRecorder,
  INITIAL_RECORDER_STATE,
  type RecorderResult,
  type RecorderSettings,
  type RecorderState,
} from './recorder';
import { describeDetector, getOffReason, INITIAL_SNAPSHOT, mergeSnapshot } from './snapshot';
import { createSourceSwitch } from './sourceSwitch';
import type { Tracker, TrackerSnapshot } from './tracker';
import { createUploadQueue, type UploadTrip } from './uploadQueue';

const MIN_UPLOAD_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_UPLOAD_RETRY_DELAY_MS = 15 * MINUTE_MS;

export interface TrackerDependencies {
  clock: Clock;
  connectivity: Connectivity;
  locationSource: LocationSource;
  motionSource: MotionSource;
  permissions: Pick<Permissions, 'getSnapshot'>;
  trackBuffer: TrackBuffer;
  uploadTrip: UploadTrip;
  createId(): string;
}

/** Registers the source handlers synchronously, so it can serve a headless start. */
export function createTracker(dependencies: TrackerDependencies): Tracker {
  const { clock, connectivity, locationSource, motionSource, trackBuffer } = dependencies;
  const recorder = createRecorder(trackBuffer, clock, dependencies.createId);
  const runExclusively = createSerialQueue();
  const snapshotEmitter = createEmitter();
  const uploadEmitter = createEmitter<string>();
  const locationSwitch = createSourceSwitch<SamplingMode | 'off'>((mode) =>
    mode === 'off' ? locationSource.stop() : locationSource.start(mode),
  );
  const motionSwitch = createSourceSwitch<boolean>((isOn) =>
    isOn ? motionSource.start() : motionSource.stop(),
  );
  const uploadQueue = createUploadQueue({
    trackBuffer,
    uploadTrip: dependencies.uploadTrip,
    getUserId: () => getSettings().userId,
    onUploaded: (tripId) => {
      uploadListenerRun = uploadEmitter.emitAsync(tripId);
    },
    onTripsChanged: publishPendingTrips,
  });

  let snapshot = INITIAL_SNAPSHOT;
  /** Mirrors the buffer; null until it has been read. */
  let storedState: RecorderState | null = null;
  /** These take effect at once, also while the buffer cannot store them. */
  const requestedSettings: Partial<RecorderSettings> = {};
  let uploadListenerRun: Promise<unknown> = Promise.resolve();
  let uploadRetry = { dueMs: 0, delayMs: MIN_UPLOAD_RETRY_DELAY_MS };

  function getSettings(): RecorderSettings {
    const { userId, isPaused } = storedState ?? INITIAL_RECORDER_STATE;
    return { userId, isPaused, ...requestedSettings };
  }

  function isMotionGranted(): boolean {
    return snapshot.permissions?.motion.status === 'granted';
  }

  function publishSnapshot(changes: Partial<TrackerSnapshot>): void {
    const previousSnapshot = snapshot;
    snapshot = mergeSnapshot(snapshot, changes);
    if (snapshot !== previousSnapshot) snapshotEmitter.emit();
  }

  async function publishPendingTrips(): Promise<void> {
    const { userId } = getSettings();
    const pendingTrips = userId === null ? [] : await trackBuffer.listTrips(userId);
    if (getSettings().userId === userId) publishSnapshot({ pendingTrips });
  }

  async function readPermissions(): Promise<void> {
    // If the read fails, the previous snapshot is still the latest known state.
    const permissions = await dependencies.permissions.getSnapshot().catch(() => null);
    if (permissions) publishSnapshot({ permissions });
  }

  async function adoptResult({ state, hasFinishedTrip }: RecorderResult): Promise<RecorderState> {
    storedState = state;
    publishSnapshot({ hasStorageFailure: false });
    if (hasFinishedTrip) {
      resetUploadRetry();
      await publishPendingTrips();
    }
    return state;
  }

  async function recordEvents(events: DetectorEvent[]): Promise<void> {
    if (storedState === null) {
      storedState = await recorder.loadState();
      await publishPendingTrips();
    }
    let state = storedState;
    const settings = getSettings();
    const isOff = getOffReason(settings, snapshot.permissions) !== null;
    const hasNewSettings = settings.userId !== state.userId || settings.isPaused !== state.isPaused;
    const hasDetectorRun = state.detector.nowMs > 0;
    if (hasNewSettings || (isOff && hasDetectorRun)) {
      state = await adoptResult(await recorder.restart(state, settings));
    }
    const { activity, nowMs } = state.detector;
    if (activity !== 'unknown' && snapshot.permissions && !isMotionGranted()) {
      const lossEvent: DetectorEvent = { type: 'activityLoss', timestampMs: nowMs };
      state = await adoptResult(await recorder.recordEvents(state, [lossEvent]));
    }
    if (!isOff && events.length > 0) await adoptResult(await recorder.recordEvents(state, events));
  }

  /** Records `events`, then brings the snapshot and the sources in line with the result. */
  function synchronizeState(events: DetectorEvent[] = []): Promise<void> {
    return runExclusively(async () => {
      if (!snapshot.permissions?.isLocationServiceEnabled) await readPermissions();
      // The stored state stays valid, so recording resumes from it once a write succeeds.
      await recordEvents(events).catch(() => publishSnapshot({ hasStorageFailure: true }));

      const settings = getSettings();
      const { detector } = storedState ?? INITIAL_RECORDER_STATE;
      const offReason = getOffReason(settings, snapshot.permissions);
      publishSnapshot({ ...describeDetector(detector, offReason), isPaused: settings.isPaused });
      // An unreadable buffer is not a sign-out, and stopped sources would never wake the app.
      if (storedState === null && !('userId' in requestedSettings)) return;
      // The sources stay registered, so that they wake the app when location is switched back on.
      const isWaitingForLocationService = offReason === 'locationService';
      if (isWaitingForLocationService) return;
      await locationSwitch.setMode(offReason ? 'off' : getSamplingMode(detector));
      await motionSwitch.setMode(!offReason && isMotionGranted());
    });
  }

  function resetUploadRetry(): void {
    uploadRetry = { dueMs: 0, delayMs: MIN_UPLOAD_RETRY_DELAY_MS };
  }

  async function uploadPendingTrips(): Promise<void> {
    // The stored user id is known only after the queued work.
    await runExclusively(() => Promise.resolve());
    if (!connectivity.isOnline()) return;
    await uploadQueue.drain().catch(() => publishSnapshot({ hasStorageFailure: true }));
    // The system can suspend the app as soon as a background handler resolves.
    await uploadListenerRun;
  }

  async function uploadIfDue(): Promise<void> {
    const hasTripToUpload = snapshot.pendingTrips.some((trip) => trip.refusalMessage === null);
    if (!hasTripToUpload || clock.now() < uploadRetry.dueMs || !connectivity.isOnline()) return;
    uploadRetry = {
      dueMs: clock.now() + uploadRetry.delayMs,
      delayMs: Math.min(uploadRetry.delayMs * 2, MAX_UPLOAD_RETRY_DELAY_MS),
    };
    await uploadPendingTrips();
  }

  async function handleEvents(events: DetectorEvent[]): Promise<void> {
    await synchronizeState(events);
    await uploadIfDue();
  }

  async function tick(): Promise<void> {
    await runExclusively(readPermissions);
    await synchronizeState([{ type: 'tick', timestampMs: clock.now() }]);
    void uploadIfDue();
  }

  locationSource.setFixHandler((fixes) =>
    handleEvents(fixes.map((fix) => ({ type: 'fix', ...fix }))),
  );
  motionSource.setActivityHandler((samples) =>
    handleEvents(samples.map((sample) => ({ type: 'activity', ...sample }))),
  );
  connectivity.subscribe((isOnline) => {
    if (isOnline) void uploadPendingTrips();
  });
  void synchronizeState();

  return {
    getSnapshot: () => snapshot,
    subscribe: snapshotEmitter.subscribe,
    subscribeToUploads: uploadEmitter.subscribe,
    tick,
    uploadPendingTrips,

    async setUserId(userId) {
      if (userId !== getSettings().userId) publishSnapshot({ pendingTrips: [] });
      requestedSettings.userId = userId;
      await synchronizeState();
      await publishPendingTrips().catch(() => publishSnapshot({ hasStorageFailure: true }));
      resetUploadRetry();
      void uploadIfDue();
    },

    async setPaused(isPaused) {
      requestedSettings.isPaused = isPaused;
      await synchronizeState();
      void uploadIfDue();
    },

    refresh() {
      // The system may have stopped a source while a permission was revoked in the background.
      locationSwitch.invalidate();
      motionSwitch.invalidate();
      resetUploadRetry();
      return tick();
    },

    async discardPendingTrip(tripId) {
      await trackBuffer.deleteTrip(tripId);
      await publishPendingTrips();
    },

    async clearLocalData() {
      requestedSettings.isPaused = false;
      await runExclusively(async () => {
        // Starting from the initial state drops the draft, and repairs an unreadable stored state.
        await adoptResult(await recorder.restart(INITIAL_RECORDER_STATE, getSettings()));
        const { userId } = getSettings();
        const trips = userId === null ? [] : await trackBuffer.listTrips(userId);
        for (const { id } of trips) await trackBuffer.deleteTrip(id);
        await publishPendingTrips();
      });
      await synchronizeState();
    },
  };
}
