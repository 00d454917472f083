import {
  createRecordingBuilder,
  type RecordingBuilder,
} from '../../dev/replay/createRecordingBuilder';
import { detectTrips } from '../../dev/replay/detectTrips';

export const START_MS = Date.parse('2025-03-03T00:00:00Z');

export const beginRecording = () => createRecordingBuilder(START_MS).stand(5);
export const beginDrive = () => beginRecording().setActivity('inVehicle').stand(1).move(36, 200);

/** Returns the trips with their times in seconds after `START_MS`. */
export async function listTrips(builder: RecordingBuilder) {
  const { trips } = await detectTrips(builder.build());
  return trips.map((trip) => ({
    ...trip,
    startS: (trip.startMs - START_MS) / 1000,
    endS: (trip.endMs - START_MS) / 1000,
    distanceM: Math.round(trip.distanceKm * 1000),
  }));
}
