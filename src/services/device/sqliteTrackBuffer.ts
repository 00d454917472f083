import { createSerialQueue } from '../../utils/createSerialQueue';
import type { FinishedTrip, PendingTrip, TrackBuffer, TrackPoint } from '../trackBuffer';

type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the buffer uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** `PRAGMA user_version` counts the applied entries. Append only: released entries never change. */
const MIGRATIONS = [
  `CREATE TABLE recorder_state (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     state_json TEXT NOT NULL
   );
   CREATE TABLE draft_points (
     timestamp_ms INTEGER PRIMARY KEY,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     speed_kmh REAL,
     accuracy_m REAL
   );
   CREATE TABLE trips (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL,
     start_ms INTEGER NOT NULL,
     summary_json TEXT NOT NULL,
     refusal_message TEXT
   );
   CREATE INDEX trips_by_user ON trips (user_id, start_ms);
   CREATE TABLE trip_batches (
     trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
     batch_index INTEGER NOT NULL,
     track_points_json TEXT NOT NULL,
     PRIMARY KEY (trip_id, batch_index)
   );`,
];

async function migrateDatabase(database: SqlDatabase): Promise<void> {
  // In WAL mode, NORMAL survives a killed process without a disk sync per fix.
  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON;',
  );
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.withTransactionAsync(() =>
      database.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}

async function insertTrip(database: SqlDatabase, { userId, trip, batches }: FinishedTrip) {
  const { refusalMessage, ...summary } = trip;
  await database.runAsync('INSERT INTO trips VALUES (?, ?, ?, ?, ?)', [
    trip.id,
    userId,
    trip.startMs,
    JSON.stringify(summary),
    refusalMessage,
  ]);
  for (const [batchIndex, trackPoints] of batches.entries()) {
    await database.runAsync('INSERT INTO trip_batches VALUES (?, ?, ?)', [
      trip.id,
      batchIndex,
      JSON.stringify(trackPoints),
    ]);
  }
}

export function createSqliteTrackBuffer(openDatabase: () => Promise<SqlDatabase>): TrackBuffer {
  // A transaction includes every statement on its connection, so calls must not interleave.
  const runExclusively = createSerialQueue();
  let connection: SqlDatabase | null = null;
  let isMigrated = false;

  /** Opens the database on first use, and tries again on the next call if that fails. */
  function withDatabase<Result>(task: (database: SqlDatabase) => Promise<Result>) {
    return runExclusively(async () => {
      connection ??= await openDatabase();
      if (!isMigrated) await migrateDatabase(connection);
      isMigrated = true;
      return task(connection);
    });
  }

  function selectRows<Row>(source: string, params: SqlValue[] = []): Promise<Row[]> {
    return withDatabase((database) => database.getAllAsync<Row>(source, params));
  }

  async function executeStatement(source: string, params: SqlValue[]): Promise<void> {
    await withDatabase((database) => database.runAsync(source, params));
  }

  return {
    async readRecorderState() {
      const [row] = await selectRows<{ json: string }>(
        'SELECT state_json AS json FROM recorder_state',
      );
      return row?.json ?? null;
    },

    readDraftPoints: () =>
      selectRows<TrackPoint>(
        `SELECT timestamp_ms AS timestampMs, lat, lon, speed_kmh AS speedKmh,
           accuracy_m AS accuracyM
         FROM draft_points ORDER BY timestamp_ms`,
      ),

    saveRecording: ({ recorderState, draftStartMs, newDraftPoints, finishedTrips }) =>
      withDatabase((database) =>
        database.withTransactionAsync(async () => {
          await database.runAsync('DELETE FROM draft_points WHERE timestamp_ms < ?', [
            draftStartMs ?? Number.MAX_SAFE_INTEGER,
          ]);
          for (const { timestampMs, lat, lon, speedKmh, accuracyM } of newDraftPoints) {
            const params = [timestampMs, lat, lon, speedKmh, accuracyM];
            await database.runAsync('REPLACE INTO draft_points VALUES (?, ?, ?, ?, ?)', params);
          }
          for (const finishedTrip of finishedTrips) await insertTrip(database, finishedTrip);
          await database.runAsync('REPLACE INTO recorder_state VALUES (1, ?)', [recorderState]);
        }),
      ),

    async listTrips(userId) {
      const rows = await selectRows<{ json: string; refusalMessage: string | null }>(
        `SELECT summary_json AS json, refusal_message AS refusalMessage
         FROM trips WHERE user_id = ? ORDER BY start_ms`,
        [userId],
      );
      return rows.map(({ json, refusalMessage }): PendingTrip => ({
        ...JSON.parse(json),
        refusalMessage,
      }));
    },

    async readBatches(tripId) {
      const rows = await selectRows<{ json: string }>(
        'SELECT track_points_json AS json FROM trip_batches WHERE trip_id = ? ORDER BY batch_index',
        [tripId],
      );
      return rows.map(({ json }): TrackPoint[] => JSON.parse(json));
    },

    markTripRefused: (tripId, refusalMessage) =>
      executeStatement('UPDATE trips SET refusal_message = ? WHERE id = ?', [
        refusalMessage,
        tripId,
      ]),

    deleteTrip: (tripId) => executeStatement('DELETE FROM trips WHERE id = ?', [tripId]),
  };
}
