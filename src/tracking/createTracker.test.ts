import { listEntries } from '../../dev/replay/recording';
import { createTestPhone, START_MS } from '../../test/tracking/createTestPhone';
import { openSqlJsDatabase } from '../../test/tracking/openSqlJsDatabase';
import { createSqliteTrackBuffer } from '../services/device/sqliteTrackBuffer';

async function createOfflinePhone(trackBuffer?) {
  const phone = await createTestPhone(trackBuffer);
  phone.setOnline(false);
  return phone;
}

describe('sampling', () => {
  it('is idle without a trip', async () => {
    const phone = await createTestPhone();

    await phone.play(phone.beginRecording().setActivity('walking').move(5, 300));

    expect(phone.locationSource.getSamplingMode()).toBe('idle');
  });

  it('becomes active on an inVehicle signal', async () => {
    const phone = await createTestPhone();

    await phone.play(phone.beginRecording().setActivity('inVehicle'));

    expect(phone.locationSource.getSamplingMode()).toBe('active');
  });

  it.each([
    [179, 'active'],
    [180, 'idle'],
  ])('%d s after a false wake is %s', async (durationS, expectedMode) => {
    const phone = await createTestPhone();

    await phone.play(phone.beginRecording().move(11, 1).stand(durationS));

    expect(phone.locationSource.getSamplingMode()).toBe(expectedMode);
  });

  it('stays active when the first fix after a wake is a cached one from hours ago', async () => {
    const phone = await createTestPhone();
    const [cachedFix] = phone.beginRecording().stand(1).build().fixes;
    phone.nowMs += 8 * 3_600_000;
    await phone.play(phone.beginRecording().setActivity('inVehicle'));

    await phone.locationSource.emitFix({ ...cachedFix, speedKmh: 4 });
    await phone.tracker.tick();

    expect(phone.locationSource.getSamplingMode()).toBe('active');
  });

  it('returns to idle after parking, although inVehicle is still the last signal', async () => {
    const phone = await createTestPhone();

    await phone.play(phone.beginDrive().stand(600));

    expect(phone.locationSource.getSamplingMode()).toBe('idle');
  });
});

describe('snapshot', () => {
  it('shows the start and the distance of the trip in progress', async () => {
    const phone = await createTestPhone();

    await phone.play(phone.beginDrive());

    expect(phone.getSnapshot().state).toEqual({ status: 'recording', startMs: START_MS + 1000 });
    expect(phone.getSnapshot().liveDistanceKm).toBeCloseTo(2);
  });

  it('keeps the identity of the fields that a fix does not change', async () => {
    const phone = await createTestPhone();
    const entries = listEntries(phone.beginDrive().build());
    await phone.emitEntries(entries.slice(0, -1));
    const before = phone.getSnapshot();

    await phone.emitEntries(entries.slice(-1));

    const after = phone.getSnapshot();
    const changedKeys = Object.keys(after).filter((key) => after[key] !== before[key]);
    expect(changedKeys).toEqual(['liveDistanceKm', 'lastFixMs']);
  });

  it.each([
    ['locationPermission', { location: { status: 'whenInUse', canAskAgain: true } }],
    ['locationPermission', { location: { status: 'approximate', canAskAgain: true } }],
  ])('is off for reason %s with %j', async (reason, permissions) => {
    const phone = await createTestPhone();
    phone.permissions = { ...phone.permissions, ...permissions };

    await phone.tracker.refresh();

    expect(phone.getSnapshot().state).toEqual({ status: 'off', reason });
    expect(phone.locationSource.getSamplingMode()).toBeNull();
  });
});

describe('location switch', () => {
  async function createPhoneWithLocationOff() {
    const phone = await createOfflinePhone();
    phone.permissions = { ...phone.permissions, isLocationServiceEnabled: false };
    await phone.tracker.refresh();
    return phone;
  }

  it('is the reason that tracking is off', async () => {
    const phone = await createPhoneWithLocationOff();

    expect(phone.getSnapshot().state).toEqual({ status: 'off', reason: 'locationService' });
  });

  it('resumes recording when it is turned on without opening the app', async () => {
    const phone = await createPhoneWithLocationOff();
    phone.permissions = { ...phone.permissions, isLocationServiceEnabled: true };

    await phone.completeDrive();

    expect(phone.getSnapshot().pendingTrips).toHaveLength(1);
  });

  it('does not keep the sources running after a sign-out', async () => {
    const phone = await createPhoneWithLocationOff();

    await phone.tracker.setUserId(null);

    expect(phone.locationSource.getSamplingMode()).toBeNull();
  });
});

describe('recording', () => {
  it('records by GPS alone when the motion permission is denied', async () => {
    const phone = await createOfflinePhone();
    phone.permissions = { ...phone.permissions, motion: { status: 'denied', canAskAgain: false } };
    await phone.tracker.refresh();

    await phone.completeDrive();

    expect(phone.motionSource.isStarted()).toBe(false);
    expect(phone.getSnapshot().pendingTrips).toHaveLength(1);
  });

  it('continues through a red light when motion access was revoked during a walk', async () => {
    const phone = await createTestPhone();
    await phone.play(phone.beginRecording().setActivity('walking').stand(1));
    phone.permissions = { ...phone.permissions, motion: { status: 'denied', canAskAgain: false } };
    await phone.tracker.refresh();

    await phone.play(phone.beginRecording().move(36, 200).stand(90));

    expect(phone.getSnapshot().state.status).toBe('recording');
  });

  it('ends a parked trip on a clock tick without further fixes', async () => {
    const phone = await createOfflinePhone();
    await phone.play(phone.beginDrive().setActivity('stationary').stand(1));

    phone.nowMs += 180_000;
    await phone.tracker.tick();

    expect(phone.getSnapshot().pendingTrips).toHaveLength(1);
  });

  it('keeps recording on a clock tick in a tunnel', async () => {
    const phone = await createTestPhone();
    await phone.play(phone.beginDrive());

    phone.nowMs += 1_800_000;
    await phone.tracker.tick();

    expect(phone.getSnapshot().state.status).toBe('recording');
  });

  it('finishes the trip in progress on pause', async () => {
    const phone = await createOfflinePhone();
    await phone.play(phone.beginDrive());

    await phone.tracker.setPaused(true);

    expect(phone.getSnapshot().pendingTrips).toMatchObject([{ endMs: START_MS + 201_000 }]);
  });

  it('stays paused after a restart', async () => {
    const phone = await createTestPhone();
    await phone.tracker.setPaused(true);

    phone.restart();
    await phone.tracker.tick();

    expect(phone.getSnapshot().state).toEqual({ status: 'off', reason: 'paused' });
  });

  it('records again after the clock was set back', async () => {
    const phone = await createOfflinePhone();
    await phone.completeDrive();

    phone.nowMs = START_MS - 86_400_000;
    await phone.completeDrive();

    expect(phone.getSnapshot().pendingTrips).toHaveLength(2);
  });

  it('keeps the stored state below 2.5 kB during a long drive', async () => {
    const phone = await createTestPhone();

    await phone.play(phone.beginDrive().move(36, 3600));

    expect((await phone.trackBuffer.readRecorderState()).length).toBeLessThan(2500);
  });

  it('clears the pending trips and the trip in progress with the local data', async () => {
    const phone = await createOfflinePhone();
    await phone.completeDrive();
    await phone.play(phone.beginDrive());

    await phone.tracker.clearLocalData();

    expect(phone.getSnapshot()).toMatchObject({ state: { status: 'idle' }, pendingTrips: [] });
    expect(await phone.trackBuffer.readDraftPoints()).toEqual([]);
  });
});

describe('killed process', () => {
  async function recordCommute(trackBuffer, restartInterval) {
    const phone = await createTestPhone(trackBuffer);
    const builder = phone.beginRecording().setActivity('walking').move(5, 60).stand(10);
    builder.setActivity('inVehicle').accelerateTo(50).move(50, 100).accelerateTo(0).stand(40);
    builder.accelerateTo(50).loseSignal(240, 3000).move(50, 60).accelerateTo(0).stand(5);
    builder.setActivity('walking').move(5, 70);
    for (const [index, entry] of listEntries(builder.build()).entries()) {
      if ((index + 1) % restartInterval === 0) phone.restart();
      await phone.emitEntries([entry]);
    }
    return phone.listUploads().map(({ userId, batches }) => ({ userId, batches }));
  }

  it.each([1, 7, 50])('gives the same trip when killed every %d events', async (interval) => {
    const expectedUploads = await recordCommute(undefined, Infinity);

    const uploads = await recordCommute(createSqliteTrackBuffer(openSqlJsDatabase), interval);

    expect(uploads).toHaveLength(1);
    expect(uploads).toEqual(expectedUploads);
  });

  it('closes the trip when it restarts hours later', async () => {
    const phone = await createOfflinePhone();
    await phone.play(phone.beginDrive());

    phone.nowMs += 5 * 3_600_000;
    phone.restart();
    await phone.tracker.refresh();

    expect(phone.getSnapshot().pendingTrips).toMatchObject([{ endMs: START_MS + 201_000 }]);
  });
});

describe('full disk', () => {
  it('reports the failure', async () => {
    const phone = await createTestPhone();
    phone.trackBuffer.setDiskFull(true);

    await phone.play(phone.beginDrive());

    expect(phone.getSnapshot().hasStorageFailure).toBe(true);
  });

  it('resumes the same trip when space returns', async () => {
    const phone = await createOfflinePhone();
    const entries = listEntries(phone.beginDrive().move(36, 200).stand(185).build());
    await phone.emitEntries(entries.slice(0, 150));
    phone.trackBuffer.setDiskFull(true);
    await phone.emitEntries(entries.slice(150, 300));

    phone.trackBuffer.setDiskFull(false);
    await phone.emitEntries(entries.slice(300));

    expect(phone.getSnapshot()).toMatchObject({
      hasStorageFailure: false,
      pendingTrips: [{ distanceKm: expect.closeTo(4) }],
    });
  });

  it('still stops tracking on sign-out', async () => {
    const phone = await createTestPhone();
    phone.trackBuffer.setDiskFull(true);

    await phone.tracker.setUserId(null);

    expect(phone.locationSource.getSamplingMode()).toBeNull();
  });
});
