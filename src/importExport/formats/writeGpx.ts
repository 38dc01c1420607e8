import type { GeoPoint } from '../../types/geo';
import type { RouteRecord } from '../../types/route';
import type { Run } from '../../types/run';
import type { Sample } from '../../types/sample';

export const GPX_CREATOR = 'Pacegeist';

const COORDINATE_DIGITS = 7;
/** Bounds the length of one string, and the number of writes. */
const POINTS_PER_WRITE = 1000;

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1" xmlns:pg="urn:pacegeist:gpx:1">
<trk>`;
const DOCUMENT_END = '</trkseg></trk>\n</gpx>\n';

/** XML 1.0 cannot represent these, even as character references. */
const FORBIDDEN_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

type TextWriter = (text: string) => void;

function formatName(name: string | null): string {
  if (name === null) return '';
  const text = name
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  return `<name>${text}</name>`;
}

function formatPoint({ lat, lon, altM }: GeoPoint, children = ''): string {
  const position = `lat="${lat.toFixed(COORDINATE_DIGITS)}" lon="${lon.toFixed(COORDINATE_DIGITS)}"`;
  const elevation = altM === null ? '' : `<ele>${altM}</ele>`;
  return `<trkpt ${position}>${elevation}${children}</trkpt>\n`;
}

/** Garmin's extension, which other apps read too. Its cadence is per leg. */
function formatReadings({ hr, cadence }: Sample): string {
  const readings =
    (hr === null ? '' : `<gpxtpx:hr>${hr}</gpxtpx:hr>`) +
    (cadence === null ? '' : `<gpxtpx:cad>${Math.round(cadence / 2)}</gpxtpx:cad>`);
  if (readings === '') return '';
  return `<gpxtpx:TrackPointExtension>${readings}</gpxtpx:TrackPointExtension>`;
}

/** Our own extension, with which the run comes back with the same distance and moving time. */
function formatTotals({ distM, movingMs }: Sample): string {
  return `<pg:distance>${distM}</pg:distance><pg:movingMs>${movingMs}</pg:movingMs>`;
}

function formatSample(sample: Sample, previous: Sample | undefined): string {
  const startsSegment = previous !== undefined && previous.segmentIndex !== sample.segmentIndex;
  const time = `<time>${new Date(sample.t).toISOString()}</time>`;
  const extensions = `<extensions>${formatReadings(sample)}${formatTotals(sample)}</extensions>`;
  const point = formatPoint(sample, time + extensions);
  return startsSegment ? `</trkseg><trkseg>\n${point}` : point;
}

export function writeRunGpx(
  { name, samples }: Pick<Run, 'name' | 'samples'>,
  writeText: TextWriter,
): void {
  writeText(`${DOCUMENT_START}${formatName(name)}<type>running</type><trkseg>\n`);
  for (let startIndex = 0; startIndex < samples.length; startIndex += POINTS_PER_WRITE) {
    const points = samples
      .slice(startIndex, startIndex + POINTS_PER_WRITE)
      .map((sample, index) => formatSample(sample, samples[startIndex + index - 1]));
    writeText(points.join(''));
  }
  writeText(DOCUMENT_END);
}

/** Writes a track without times. Devices would recalculate the path of a <rte>. */
export function writeRouteGpx(
  { name, points }: Pick<RouteRecord, 'name' | 'points'>,
  writeText: TextWriter,
): void {
  const trackPoints = points.map((point) => formatPoint(point)).join('');
  writeText(`${DOCUMENT_START}${formatName(name)}<trkseg>\n${trackPoints}${DOCUMENT_END}`);
}
