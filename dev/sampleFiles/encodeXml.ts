import { writeRouteGpx, writeRunGpx } from '../../src/importExport/formats/writeGpx';
import type { GeoPoint } from '../../src/types/geo';
import type { Sample } from '../../src/types/sample';
import { createTimestamp } from '../../src/utils/timestamps';

const OWN_EXTENSION_PATTERN = /<pg:.*<\/pg:\w+>/g;

/** Encodes samples as another app would, without their totals. */
export function encodeRunGpx(samples: readonly Sample[], name: string | null = null): string {
  const parts: string[] = [];
  writeRunGpx({ name, samples }, (text) => parts.push(text));
  return parts.join('').replace(OWN_EXTENSION_PATTERN, '');
}

export function encodeCourseGpx(points: readonly GeoPoint[], name: string): string {
  const parts: string[] = [];
  writeRouteGpx({ name, points: [...points] }, (text) => parts.push(text));
  return parts.join('');
}

function formatTrackpoint({ t, lat, lon, altM, hr, cadence }: Sample): string {
  return `<Trackpoint>
  <Time>${createTimestamp(t)}</Time>
  <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
  <AltitudeMeters>${altM ?? ''}</AltitudeMeters>
  <HeartRateBpm><Value>${hr ?? 0}</Value></HeartRateBpm>
  <Cadence>${Math.round((cadence ?? 0) / 2)}</Cadence>
</Trackpoint>
`;
}

export function encodeTcx(samples: readonly Sample[], sport = 'Running'): string {
  const startTime = createTimestamp(samples[0].t);
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity Sport="${sport}"><Id>${startTime}</Id><Lap StartTime="${startTime}"><Track>
${samples.map(formatTrackpoint).join('')}</Track></Lap></Activity></Activities>
</TrainingCenterDatabase>
`;
}
