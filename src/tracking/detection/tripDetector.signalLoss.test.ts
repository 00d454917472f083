import { createRecordingBuilder } from '../../../dev/replay/createRecordingBuilder';
import { beginDrive, beginRecording, listTrips, START_MS } from '../../../test/tracking/recordings';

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
