import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time';

// Fix quality
export const PRECISE_ACCURACY_M = 50;
/** A fix up to this accuracy is evidence of movement, and can be a trip's first or last point. */
export const USABLE_ACCURACY_M = 200;
export const GAP_DURATION_MS = 30 * SECOND_MS;
export const GAP_DISTANCE_M = 300;
/** After fixes were unreachable for this long, the last accepted fix is the more likely error. */
export const UNREACHABLE_TIMEOUT_MS = 3 * MINUTE_MS;

// Speeds
export const STATIONARY_SPEED_KMH = 3;
export const MOVING_SPEED_KMH = 10;
export const START_SPEED_KMH = 15;

// Trip start
export const START_DURATION_MS = 60 * SECOND_MS;
export const FALSE_WAKE_TIMEOUT_MS = 180 * SECOND_MS;

// Trip end
export const STATIONARY_TIMEOUT_MS = 3 * MINUTE_MS;
export const WALKING_TIMEOUT_MS = 60 * SECOND_MS;
export const SILENCE_TIMEOUT_MS = 60 * MINUTE_MS;

/** How far in time a ride without signal extends to the usable fix before or after it. */
export const UNDERGROUND_EXTENSION_MS = 10 * MINUTE_MS;
/** How long pulling away or rolling to a stop may take below `MOVING_SPEED_KMH`. */
export const MANEUVER_DURATION_MS = 60 * SECOND_MS;

// Trip size
export const MIN_TRIP_DISTANCE_M = 500;
export const MIN_TRIP_DURATION_MS = 2 * MINUTE_MS;
export const MAX_TRIP_DURATION_MS = 24 * HOUR_MS;
/** Leaves room for backfilled fixes below the server's limit of 100,000 points. */
export const MAX_TRIP_FIX_COUNT = 99_000;
