import { strToU8, zipSync } from 'fflate';

const STRAVA_HEADER =
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Filename';

interface StravaActivity {
  name: string;
  type: string;
  /** Such as `gpx` or `fit.gz`. */
  extension: string;
  content: string | Uint8Array;
}

export function createZip(contentsByPath: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(contentsByPath).map(
    ([path, content]) => [path, typeof content === 'string' ? strToU8(content) : content] as const,
  );
  return zipSync(Object.fromEntries(entries), { level: 1 });
}

export function createStravaExport(activities: readonly StravaActivity[]): Uint8Array {
  const paths = activities.map(
    ({ extension }, index) => `activities/${8812340 + index}.${extension}`,
  );
  const rows = activities.map(
    ({ name, type }, index) => `${index},,"${name}",${type},,,,${paths[index]}`,
  );
  return createZip({
    ...Object.fromEntries(activities.map(({ content }, index) => [paths[index], content])),
    'activities.csv': [STRAVA_HEADER, ...rows].join('\n'),
    'media/finish-line.jpg': new Uint8Array(100),
  });
}
