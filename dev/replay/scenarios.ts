import { calculateDistanceM, type Coordinate } from '../../src/utils/geo';
import { createRecordingBuilder, type RecordingBuilder } from './createRecordingBuilder';
import type { Recording } from './recording';

/** From Gwanghwamun past Seoul Station towards the Han River, away from the seed's network. */
const DRIVE_PATH: Coordinate[] = [
  { lat: 37.5759, lon: 126.9769 },
  { lat: 37.5648, lon: 126.9772 },
  { lat: 37.5598, lon: 126.9748 },
  { lat: 37.5572, lon: 126.9727 },
  { lat: 37.5497, lon: 126.9722 },
  { lat: 37.5412, lon: 126.9731 },
  { lat: 37.5349, lon: 126.9735 },
  { lat: 37.5342, lon: 126.9862 },
];

/** Gangnam to Jamsil, as in server/dev/seed/transit.py. */
const SUBWAY_STATIONS: Coordinate[] = [
  { lat: 37.4979, lon: 127.0276 },
  { lat: 37.5006, lon: 127.0364 },
  { lat: 37.5045, lon: 127.049 },
  { lat: 37.5088, lon: 127.0631 },
  { lat: 37.511, lon: 127.0736 },
  { lat: 37.5116, lon: 127.0862 },
  { lat: 37.5133, lon: 127.1001 },
];

/** Just over the 3 minutes that end a trip. */
const PARKED_DURATION_S = 185;
const STATION_INTERVAL_S = 100;

function beginDrive(speedKmh: number): RecordingBuilder {
  return createRecordingBuilder(0, DRIVE_PATH)
    .setActivity('inVehicle')
    .stand(3)
    .accelerateTo(speedKmh);
}

function finishDrive(builder: RecordingBuilder): Recording {
  return builder.accelerateTo(0).setActivity('stationary').stand(PARKED_DURATION_S).build();
}

function driveFirstHalf(): RecordingBuilder {
  return beginDrive(45).cruiseTo(1200).accelerateTo(0).stand(30).accelerateTo(60).cruiseTo(2500);
}

function rideSubway(): Recording {
  const builder = createRecordingBuilder(0, SUBWAY_STATIONS).stand(3).setActivity('inVehicle');
  SUBWAY_STATIONS.reduce((previous, station) => {
    builder.loseSignal(STATION_INTERVAL_S, calculateDistanceM(previous, station));
    builder.stand(5, { accuracyM: 40 });
    return station;
  });
  return builder.setActivity('walking').move(4, 90).build();
}

/** Synthetic recordings by name. The replayer shifts their times to now. */
export const SCENARIOS = {
  drive: () => finishDrive(driveFirstHalf().accelerateTo(50).cruiseTo(4940)),
  shortMove: () => finishDrive(beginDrive(12).cruiseTo(297)),
  hardBrake: () => finishDrive(driveFirstHalf().move(40, 1).cruiseTo(4960)),
  subwayRide: rideSubway,
  /** Ends in mid-drive, so the trip stays in progress. */
  unfinishedDrive: () => driveFirstHalf().build(),
} satisfies Record<string, () => Recording>;

export type ScenarioName = keyof typeof SCENARIOS;
