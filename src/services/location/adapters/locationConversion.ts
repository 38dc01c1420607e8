import type { LocationObject, LocationObjectCoords } from 'expo-location';
import type { GeoPoint } from '../../../types/geo';

/**
 * iOS marks a missing altitude with a negative altitudeAccuracy. Android reports 0 for each missing
 * value, and a device can supply an altitude without its accuracy.
 */
function getAltitudeM({ altitude, altitudeAccuracy }: LocationObjectCoords): number | null {
  const altitudeAccuracyM = altitudeAccuracy ?? 0;
  const isMissing = altitudeAccuracyM < 0 || (altitudeAccuracyM === 0 && altitude === 0);
  return isMissing ? null : altitude;
}

/** Returns null when the horizontal accuracy is missing: negative on iOS, 0 on Android. */
export function convertLocationToFix({ coords, timestamp }: LocationObject): GeoPoint | null {
  if (coords.accuracy === null || coords.accuracy <= 0) {
    return null;
  }
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altM: getAltitudeM(coords),
    // iOS timestamps have fractional milliseconds.
    t: Math.round(timestamp),
    accuracyM: coords.accuracy,
  };
}
