/** `foot` is a run, a walk or a hike. */
export type Sport = 'foot' | 'ride' | 'swim' | 'otherSport' | 'unknown';

const SPORT_PATTERNS: readonly (readonly [Sport, RegExp])[] = [
  ['foot', /run|jog|walk|hik|trek|mountaineer|snowshoe/i],
  ['otherSport', /ski|skat|snowboard|rowing|paddl|kayak|canoe|sail|surf|driv|motor|fly|horse/i],
  ['ride', /cycl|bik|ride|mtb/i],
  ['swim', /swim/i],
];

/** Older Strava exports have a number as the track's type. */
const STRAVA_SPORTS = new Map<string, Sport>([
  ['1', 'ride'],
  ['4', 'foot'],
  ['9', 'foot'],
  ['10', 'foot'],
  ['16', 'swim'],
  ['17', 'ride'],
  ['18', 'ride'],
  // Kinds of skiing and skating.
  ...['2', '3', '5', '6', '7', '8'].map((type) => [type, 'otherSport'] as const),
]);

/** Every app has its own labels, such as `trail_running`, `Biking` or `EBikeRide`. */
export function classifySport(label: string): Sport {
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'unknown';
}

export function classifyStravaSport(label: string): Sport {
  return STRAVA_SPORTS.get(label) ?? classifySport(label);
}
