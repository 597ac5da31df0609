const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

// Fixes

/** A less accurate fix is coarse: it comes from a cell tower, and can be several streets away. */
export const MAX_ACCURACY_KM = 0.3;
/** Satellites get this long to confirm a move that only coarse fixes show. */
export const PROBE_DURATION_MS = MINUTE_MS;
/** Bounds the battery use of a stationary phone that alternates between cell towers. */
export const MIN_PROBE_INTERVAL_MS = 5 * MINUTE_MS;
/** The accuracy assumed of a fix that reports none: a satellite fix under open sky. */
export const DEFAULT_ACCURACY_KM = 0.01;
/** A fix farther than this from the previous one is accepted only if the next one agrees. */
export const JUMP_DISTANCE_KM = 0.2;
/** Fixes that no road vehicle could reach are ignored for this long, then believed. */
export const MAX_JUMP_MS = 2 * MINUTE_MS;
/** A last fix this far ahead of the clock means that the clock has been set back. */
export const MAX_CLOCK_SKEW_MS = 60 * MINUTE_MS;

// Segments

/** Shorter segments measure the receiver's noise, not the road. */
export const MIN_SEGMENT_KM = 0.02;
export const MIN_SEGMENT_MS = 4 * SECOND_MS;
/** The position of a stationary receiver wanders within this distance. */
export const MAX_DRIFT_KM = 0.05;

// Speeds

export const MAX_WALKING_SPEED_KMH = 8;
export const START_SPEED_KMH = 15;
/** Above a town cyclist's speed, and above the 25 km/h at which e-bikes stop assisting. */
export const MOTOR_SPEED_KMH = 30;
export const MAX_ROAD_SPEED_KMH = 250;

// Departure, at the start of a trip or after a pause

/** After this long without progress the driver may be on foot, so driving must be shown again. */
export const PAUSE_DURATION_MS = MINUTE_MS;
/** A fix this accurate comes from satellites, whose Doppler speed is reliable. */
export const SATELLITE_ACCURACY_KM = 0.015;
/** Without such a speed, a departure must go farther than reflections move a pedestrian's fix. */
export const MIN_DEPARTURE_KM = 0.15;

// Start of a trip

export const START_DURATION_MS = 2 * MINUTE_MS;
/** The time above MOTOR_SPEED_KMH that shows a motor vehicle; one noisy segment is shorter. */
export const MOTOR_DURATION_MS = 20 * SECOND_MS;
/** One segment counts for at most half of START_DURATION_MS, so one jump starts no trip. */
export const MAX_SEGMENT_EVIDENCE_MS = MINUTE_MS;
/** The slow driving before START_SPEED_KMH that belongs to the trip, such as a car park. */
export const MAX_LEAD_IN_MS = 2 * MINUTE_MS;
/** The farthest that a vehicle gets before a sleeping phone delivers its first fix. */
export const MAX_LATE_FIX_KM = 3;
/** Streets are longer than the straight line to a late first fix; 1.2 is a low estimate. */
export const STREET_CIRCUITY = 1.2;

// End of a trip

export const STOP_DURATION_MS = 5 * MINUTE_MS;
/** The longest road tunnels take about 20 minutes. */
export const SIGNAL_LOSS_TIMEOUT_MS = 30 * MINUTE_MS;
/** A trip started by hand survives stops, but not being forgotten. */
export const MANUAL_STOP_DURATION_MS = 60 * MINUTE_MS;
export const MIN_TRIP_KM = 1;
export const MIN_MANUAL_TRIP_KM = 0.1;
