import { detectTrips } from '../../../dev/replay/detectTrips';
import { beginDrive, beginRecording, listTrips, START_MS } from '../../../test/tracking/recordings';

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

describe('cycling', () => {
  it('is not dominant after a brief signal on a ride without any other', async () => {
    const builder = beginRecording().move(20, 300).setActivity('cycling').move(20, 30);

    const trips = await listTrips(builder.setActivity('stationary').move(20, 300).stand(200));

    expect(trips).toMatchObject([{ isCyclingDominant: false }]);
  });

  it.each([
    [200, 100, true],
    [100, 200, false],
  ])(
    'after %d s cycling and %d s in a vehicle is dominant: %s',
    async (cyclingS, ridingS, expected) => {
      const builder = beginRecording().setActivity('cycling').move(20, cyclingS);

      const trips = await listTrips(builder.setActivity('inVehicle').move(20, ridingS).stand(200));

      expect(trips).toMatchObject([{ isCyclingDominant: expected }]);
    },
  );
});
