import { createRecordingBuilder } from '../../../dev/replay/createRecordingBuilder';
import { detectTrips } from '../../../dev/replay/detectTrips';

const START_MS = Date.parse('2025-03-03T00:00:00Z');

const beginRecording = () => createRecordingBuilder(START_MS).stand(5);
const beginDrive = () => beginRecording().setActivity('inVehicle').stand(1).move(36, 200);

/** Returns the trips with their times in seconds after `START_MS`. */
async function listTrips(builder) {
  const { trips } = await detectTrips(builder.build());
  return trips.map((trip) => ({
    ...trip,
    startS: (trip.startMs - START_MS) / 1000,
    endS: (trip.endMs - START_MS) / 1000,
    distanceM: Math.round(trip.distanceKm * 1000),
  }));
}

describe('trip start', () => {
  it('starts after 60 s in a vehicle, even below 15 km/h', async () => {
    const builder = beginRecording().setActivity('inVehicle').stand(1).move(12, 300).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ startS: 6, distanceM: 1000 }]);
  });

  it('starts on a crawl below 10 km/h in a vehicle', async () => {
    const builder = beginRecording().setActivity('inVehicle').stand(1).move(6, 600).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ endS: 607 }]);
  });

  it('starts after 60 s above 15 km/h without an activity signal', async () => {
    const builder = beginRecording().move(36, 200).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ distanceM: 2000 }]);
  });

  it('starts on net displacement in traffic that never holds 15 km/h for 60 s', async () => {
    const builder = beginRecording();
    for (let block = 0; block < 5; block += 1) builder.move(36, 30).stand(15);

    expect(await listTrips(builder.stand(200))).toMatchObject([{ distanceM: 1500 }]);
  });

  it('backfills to the last fix before the vehicle pulled away', async () => {
    const builder = beginRecording().setActivity('inVehicle').stand(100).accelerateTo(40);

    expect(await listTrips(builder.move(40, 200).stand(200))).toMatchObject([{ startS: 105 }]);
  });

  it('starts no trip on a walk', async () => {
    expect(await listTrips(beginRecording().setActivity('walking').move(5, 1800))).toEqual([]);
  });

  it('starts no trip on a run below 15 km/h', async () => {
    expect(await listTrips(beginRecording().setActivity('running').move(12, 1800))).toEqual([]);
  });

  it('starts no trip on mocked fixes', async () => {
    expect(await listTrips(beginRecording().move(60, 600, { isMocked: true }))).toEqual([]);
  });
});

describe('trip end', () => {
  it('ends after 3 minutes stationary and trims them', async () => {
    const trips = await listTrips(beginDrive().stand(185).move(36, 200).stand(200));

    expect(trips).toMatchObject([{ endS: 207 }, { distanceM: 2000 }]);
  });

  it('continues through a stop shorter than 3 minutes', async () => {
    const trips = await listTrips(beginDrive().stand(170).move(36, 200).stand(200));

    expect(trips).toMatchObject([{ distanceM: 4000 }]);
  });

  it('ends after 60 s of walking and trims the walk', async () => {
    const builder = beginDrive().stand(10).setActivity('walking').move(5, 70);

    const trips = await listTrips(builder.setActivity('inVehicle').move(36, 200).stand(200));

    expect(trips).toMatchObject([{ endS: 207, distanceM: 2000 }, {}]);
  });

  it('ignores a stale walking signal while the speed is above 10 km/h', async () => {
    const builder = beginDrive().setActivity('walking').move(36, 200).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ distanceM: 4000 }]);
  });

  it('keeps the previous activity on an unknown signal', async () => {
    const builder = beginDrive().stand(1).setActivity('walking').move(5, 30).setActivity('unknown');

    expect(await listTrips(builder.move(5, 40).move(36, 200).stand(200))).toHaveLength(2);
  });

  it('does not extend the trip to a speed spike on the walk from the car', async () => {
    const builder = beginDrive().stand(10).setActivity('walking').move(5, 40);

    const trips = await listTrips(builder.move(5, 1, { speedKmh: 14 }).move(5, 100));

    expect(trips).toMatchObject([{ endS: 207 }]);
  });

  it('trims the walk from the car while the inVehicle signal lags', async () => {
    const builder = beginDrive().stand(20).move(5, 70).stand(10).setActivity('walking');

    expect(await listTrips(builder.move(5, 100))).toMatchObject([{ endS: 207 }]);
  });

  it('includes rolling to a parking space after a stop at the barrier', async () => {
    const builder = beginDrive().stand(20).move(8, 70).stand(10).setActivity('walking');

    expect(await listTrips(builder.move(5, 100))).toMatchObject([{ endS: 297 }]);
  });

  it('includes rolling to a parking space without reported speeds', async () => {
    const builder = beginDrive().stand(20).move(8, 70, { speedKmh: 0 }).stand(10);

    expect(await listTrips(builder.setActivity('walking').move(5, 100))).toMatchObject([
      { endS: 297 },
    ]);
  });

  it('discards a trip shorter than 500 m', async () => {
    const builder = beginRecording().setActivity('inVehicle').move(12, 140).stand(200);

    expect(await listTrips(builder)).toEqual([]);
  });

  it('discards a trip shorter than 2 minutes after trimming', async () => {
    const builder = beginRecording().setActivity('inVehicle').move(60, 110).stand(200);

    expect(await listTrips(builder)).toEqual([]);
  });

  it('splits a trip at 24 hours without losing distance', async () => {
    const builder = beginDrive();
    for (let index = 0; index < 50; index += 1) builder.loseSignal(1799, 1).move(36, 1);
    const { fixes, activitySamples } = builder.build();
    const movingFixes = fixes.map((fix) => ({
      ...fix,
      lat: 37.5 + (fix.timestampMs - START_MS) / 1e8,
    }));

    const { trips } = await detectTrips({ fixes: movingFixes, activitySamples });

    expect(trips.map((trip) => Math.round((trip.endMs - trip.startMs) / 1000))).toEqual([
      84_800, 5_400,
    ]);
    expect(trips[1].startMs).toBe(trips[0].endMs);
  });
});

describe('signal loss', () => {
  it('continues across a gap that implies more than 10 km/h', async () => {
    const builder = beginDrive().loseSignal(600, 8000).move(36, 100).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ distanceM: 11_000 }]);
  });

  it('ends before a gap that implies less than 10 km/h', async () => {
    const builder = beginDrive().setActivity('stationary').loseSignal(900, 400).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ endS: 206, distanceM: 2000 }]);
  });

  it('closes a trip at its last moving fix after 60 minutes of silence', async () => {
    const builder = beginDrive().loseSignal(3700, 50_000).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ endS: 206, distanceM: 2000 }]);
  });

  it('records a ride that has fixes only before and after it', async () => {
    const builder = beginRecording().loseSignal(1200, 9000).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ startS: 1, endS: 1207, distanceM: 9000 }]);
  });

  it('records a short underground ride whose waiting time lowers the average speed', async () => {
    const builder = beginRecording().loseSignal(300, 0).setActivity('inVehicle');
    builder.loseSignal(120, 1200).setActivity('walking').loseSignal(240, 0).move(4, 100);

    expect(await listTrips(builder)).toMatchObject([{ startS: 1, endS: 666 }]);
  });

  it('starts a ride at an idle fix that is accurate to 200 m', async () => {
    const builder = createRecordingBuilder(START_MS).stand(1, { accuracyM: 150 });

    const trips = await listTrips(builder.loseSignal(600, 6000).stand(200));

    expect(trips).toMatchObject([{ startS: 1, distanceM: 6000 }]);
  });

  it('extends a ride that begins among coarse fixes to the last precise fix', async () => {
    const builder = beginRecording()
      .loseSignal(100, 0)
      .move(9, 300, { speedKmh: null, accuracyM: 150 });

    const trips = await listTrips(builder.move(36, 200).stand(200));

    expect(trips).toMatchObject([{ startS: 1, distanceM: 2750 }]);
  });

  it('stays one trip through a stretch of coarse fixes', async () => {
    const builder = beginDrive().move(36, 400, { speedKmh: 0, accuracyM: 120 });

    expect(await listTrips(builder.move(36, 50).stand(200))).toMatchObject([{ distanceM: 6500 }]);
  });
});

describe('bad fixes', () => {
  it('drops fixes with an accuracy worse than 50 m', async () => {
    const [trip] = await listTrips(beginDrive().move(36, 20, { accuracyM: 51 }).move(36, 10));

    expect(trip.trackPoints).toHaveLength(211);
  });

  it('drops an outlier during a drive', async () => {
    const builder = beginDrive().stand(200);
    builder.build().fixes[100].lon += 0.05;

    expect(await listTrips(builder)).toMatchObject([{ distanceM: 2000 }]);
  });

  it('drops a run of outliers at the end of a long gap', async () => {
    const builder = beginDrive().loseSignal(240, 32_400).stand(20).loseSignal(0, -30_000);

    expect(await listTrips(builder.move(36, 100).stand(200))).toMatchObject([{ distanceM: 5400 }]);
  });

  it('keeps both sides of a lasting jump as separate trips', async () => {
    const builder = beginDrive().loseSignal(1, 100_000).move(36, 400).stand(200);

    expect(await listTrips(builder)).toMatchObject([{ distanceM: 2000 }, { distanceM: 2190 }]);
  });

  it('starts no trip on an outlier after a long rest', async () => {
    const builder = beginRecording().loseSignal(300, 3000).stand(1).loseSignal(150, -3000);

    expect(await listTrips(builder.stand(200))).toEqual([]);
  });

  it('starts no trip when an indoor position alternates between two places', async () => {
    const builder = beginRecording();
    for (let index = 0; index < 3; index += 1) {
      builder.loseSignal(20, 450).stand(60).loseSignal(20, -450).stand(60);
    }

    expect(await listTrips(builder.stand(200))).toEqual([]);
  });

  it('drops repeated timestamps', async () => {
    const recording = beginDrive().build();

    const { trips } = await detectTrips({
      ...recording,
      fixes: [...recording.fixes, ...recording.fixes],
    });

    expect(trips[0].trackPoints).toHaveLength(201);
  });

  it.each([-1, 0, NaN])('uploads a speed of %d in mid-drive as null', async (speedKmh) => {
    const [trip] = await listTrips(beginDrive().move(36, 1, { speedKmh }).move(36, 10));

    expect(trip.trackPoints.slice(200, 203).map((point) => point.speedKmh)).toEqual([36, null, 36]);
  });

  it('keeps the zero speed of a real hard stop', async () => {
    const [trip] = await listTrips(beginDrive().accelerateTo(16).stand(200));

    expect(trip.trackPoints.slice(-2).map((point) => point.speedKmh)).toEqual([16, 0]);
  });

  it('records a drive whose fixes have no speed', async () => {
    const builder = beginRecording().move(36, 300, { speedKmh: null });

    const trips = await listTrips(builder.stand(200, { speedKmh: null }));

    expect(trips).toMatchObject([{ distanceM: 3000 }]);
  });
});

describe('cycling', () => {
  it('is not dominant after a brief signal on a ride without any other', async () => {
    const builder = beginRecording().move(20, 300).setActivity('cycling').move(20, 30);

    const trips = await listTrips(builder.setActivity('stationary').move(20, 300).stand(200));

    expect(trips).toMatchObject([{ isCyclingDominant: false }]);
  });

  it.each([
    [200, 100, true],
    [100, 200, false],
  ])('after %d s cycling and %d s in a vehicle is dominant: %s', async (cyclingS, ridingS, is) => {
    const builder = beginRecording().setActivity('cycling').move(20, cyclingS);

    const trips = await listTrips(builder.setActivity('inVehicle').move(20, ridingS).stand(200));

    expect(trips).toMatchObject([{ isCyclingDominant: is }]);
  });
});
