import type { LocationObject } from "expo-location";

import type { Fix } from "@/lib/domain/geometry";

/** The fix filter rejects a negative accuracy, which is also iOS's value for an invalid fix. */
const UNKNOWN_ACCURACY_M = -1;

/** For an unknown speed or altitude, iOS reports a negative speed or accuracy, and Android 0. */
export function toFix({ coords, timestamp }: LocationObject): Fix {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy, speed } = coords;
  const fix: Fix = {
    lat: latitude,
    lon: longitude,
    t: Math.round(timestamp),
    accM: accuracy ?? UNKNOWN_ACCURACY_M,
  };
  if (altitude !== null && altitude !== 0 && (altitudeAccuracy ?? 0) >= 0) fix.alt = altitude;
  if (speed !== null && speed > 0) fix.speedMps = speed;
  return fix;
}
