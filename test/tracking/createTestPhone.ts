import { randomUUID } from 'node:crypto';

import { createFakeLocationSource } from '../../dev/fakes/locationSource';
import { createFakeMotionSource } from '../../dev/fakes/motionSource';
import { GRANTED_PERMISSIONS } from '../../dev/fakes/permissions';
import { createFakeTrackBuffer } from '../../dev/fakes/trackBuffer';
import { createRecordingBuilder } from '../../dev/replay/createRecordingBuilder';
import { emitEntry, listEntries } from '../../dev/replay/recording';
import { createTracker } from '../../src/tracking/createTracker';
import { createEmitter } from '../../src/utils/createEmitter';

export const START_MS = Date.parse('2025-03-03T00:00:00Z');

/** A signed-in tracker on fake sources. `restart` replaces it as a killed process would. */
export async function createTestPhone(trackBuffer = createFakeTrackBuffer()) {
  const sources = {
    locationSource: createFakeLocationSource(),
    motionSource: createFakeMotionSource(),
  };
  let connectivityEmitter;
  let isOnline = true;

  const phone = {
    ...sources,
    trackBuffer,
    tracker: null,
    nowMs: START_MS,
    permissions: GRANTED_PERMISSIONS,
    uploadTrip: jest.fn(async () => ({ status: 'uploaded' })),

    restart() {
      connectivityEmitter = createEmitter();
      phone.tracker = createTracker({
        ...sources,
        trackBuffer,
        clock: { now: () => phone.nowMs },
        connectivity: { isOnline: () => isOnline, subscribe: connectivityEmitter.subscribe },
        permissions: { getSnapshot: async () => phone.permissions },
        uploadTrip: phone.uploadTrip,
        createId: randomUUID,
      });
    },
    setOnline(value) {
      isOnline = value;
      connectivityEmitter.emit(value);
    },
    beginRecording: () => createRecordingBuilder(phone.nowMs),
    /** 2 km in 200 s, still in progress. */
    beginDrive: () => phone.beginRecording().setActivity('inVehicle').stand(1).move(36, 200),
    async emitEntries(entries) {
      for (const entry of entries) {
        phone.nowMs = entry.timestampMs;
        await emitEntry(sources, entry);
      }
    },
    play: (builder) => phone.emitEntries(listEntries(builder.build())),
    completeDrive: () => phone.play(phone.beginDrive().setActivity('stationary').stand(185)),
    getSnapshot: () => phone.tracker.getSnapshot(),
    listUploads: () => phone.uploadTrip.mock.calls.map(([upload]) => upload),
  };
  phone.restart();
  await phone.tracker.setUserId('alice');
  return phone;
}
