import { createFakeTrackBuffer } from '../../../dev/fakes/trackBuffer';
import { openSqlJsDatabase } from '../../../test/tracking/openSqlJsDatabase';
import { createSqliteTrackBuffer } from './sqliteTrackBuffer';

function createPoint(timestampMs) {
  return { timestampMs, lat: 37.5123456, lon: 127.0654321, speedKmh: null, accuracyM: 4.5 };
}

function createFinishedTrip(id, startMs, userId = 'alice') {
  const trip = { id, startMs, endMs: startMs + 1, distanceKm: 2, refusalMessage: null };
  return { userId, trip, batches: [[createPoint(startMs)], [createPoint(startMs + 1)]] };
}

function saveChange(buffer, change) {
  const defaults = { recorderState: '{}', draftStartMs: 0, newDraftPoints: [], finishedTrips: [] };
  return buffer.saveRecording({ ...defaults, ...change });
}

describe.each([
  ['SQLite buffer', () => createSqliteTrackBuffer(openSqlJsDatabase)],
  ['fake buffer', createFakeTrackBuffer],
])('%s', (_, createBuffer) => {
  it('has no recorder state at first', async () => {
    expect(await createBuffer().readRecorderState()).toBeNull();
  });

  it('keeps the last state of concurrent saves', async () => {
    const buffer = createBuffer();

    await Promise.all(
      ['1', '2', '3'].map((recorderState) => saveChange(buffer, { recorderState })),
    );

    expect(await buffer.readRecorderState()).toBe('3');
  });

  it('deletes the draft points before draftStartMs', async () => {
    const buffer = createBuffer();
    await saveChange(buffer, { newDraftPoints: [createPoint(1), createPoint(2)] });

    await saveChange(buffer, { draftStartMs: 2, newDraftPoints: [createPoint(3)] });

    expect(await buffer.readDraftPoints()).toEqual([createPoint(2), createPoint(3)]);
  });

  it('deletes the whole draft when draftStartMs is null', async () => {
    const buffer = createBuffer();
    await saveChange(buffer, { newDraftPoints: [createPoint(1_740_000_000_000)] });

    await saveChange(buffer, { draftStartMs: null });

    expect(await buffer.readDraftPoints()).toEqual([]);
  });

  it("lists one user's trips, oldest first", async () => {
    const buffer = createBuffer();
    const [newer, older] = [createFinishedTrip('a', 20), createFinishedTrip('b', 10)];

    await saveChange(buffer, { finishedTrips: [newer, older, createFinishedTrip('c', 5, 'bob')] });

    expect(await buffer.listTrips('alice')).toEqual([older.trip, newer.trip]);
  });

  it('returns the batches of a trip in order', async () => {
    const buffer = createBuffer();

    await saveChange(buffer, { finishedTrips: [createFinishedTrip('a', 10)] });

    expect(await buffer.readBatches('a')).toEqual([[createPoint(10)], [createPoint(11)]]);
  });

  it('stores the refusal message of a trip', async () => {
    const buffer = createBuffer();
    await saveChange(buffer, { finishedTrips: [createFinishedTrip('a', 10)] });

    await buffer.markTripRefused('a', "Can't be saved.");

    expect(await buffer.listTrips('alice')).toMatchObject([{ refusalMessage: "Can't be saved." }]);
  });

  it('deletes the batches with their trip', async () => {
    const buffer = createBuffer();
    await saveChange(buffer, { finishedTrips: [createFinishedTrip('a', 10)] });

    await buffer.deleteTrip('a');

    expect(await buffer.readBatches('a')).toEqual([]);
  });
});

describe('SQLite database', () => {
  it('keeps its data when it is opened again', async () => {
    const database = await openSqlJsDatabase();
    const openDatabase = async () => database;
    await saveChange(createSqliteTrackBuffer(openDatabase), { recorderState: '1' });

    expect(await createSqliteTrackBuffer(openDatabase).readRecorderState()).toBe('1');
  });

  it('is opened again after a failure to open', async () => {
    const openDatabase = jest.fn(openSqlJsDatabase).mockRejectedValueOnce(new Error('locked'));
    const buffer = createSqliteTrackBuffer(openDatabase);

    await expect(buffer.listTrips('alice')).rejects.toThrow('locked');
    await expect(buffer.listTrips('alice')).resolves.toEqual([]);
  });

  it('changes nothing when the disk fills during a save, and saves once space returns', async () => {
    const database = await openSqlJsDatabase();
    const buffer = createSqliteTrackBuffer(async () => database);
    await saveChange(buffer, { recorderState: '1', newDraftPoints: [createPoint(1)] });
    const newDraftPoints = Array.from({ length: 500 }, (_, index) => createPoint(index + 2));
    const change = { recorderState: '2', draftStartMs: null, newDraftPoints };

    await database.execAsync('PRAGMA max_page_count = 1');
    await expect(saveChange(buffer, change)).rejects.toThrow();
    expect(await buffer.readRecorderState()).toBe('1');
    expect(await buffer.readDraftPoints()).toEqual([createPoint(1)]);

    await database.execAsync('PRAGMA max_page_count = 1000');
    await saveChange(buffer, change);
    expect(await buffer.readDraftPoints()).toHaveLength(500);
  });
});
