import { detectTrips } from '../../../dev/replay/detectTrips';
import { beginDrive, beginRecording, listTrips } from '../../../test/tracking/recordings';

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

  it('starts no trip when indoor fixes alternate between two positions', async () => {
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
