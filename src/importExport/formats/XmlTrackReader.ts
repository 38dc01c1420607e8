import { minutesInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { FileError } from '../FileError';
import { MAX_POINT_COUNT } from '../limits';
import { createTrack, createTrackPoint, type PointFields, type Track } from '../Track';

const TIME_ZONE_PATTERN = /:[\d.,]+(?:Z|([+-])(\d\d):?(\d\d)?)$/;

export type XmlAttributes = Partial<Record<string, string>>;

/** Unlike Number, it gives NaN for an empty element. */
export function parseNumber(text: string | undefined): number {
  return text ? Number(text) : NaN;
}

/** Collects tracks from XML events. Element names come without their namespace prefix. */
export abstract class XmlTrackReader {
  protected track = createTrack('activity');
  protected pointFields: PointFields = {};
  protected segmentIndex = 0;
  private readonly tracks: Track[] = [];
  private pointCount = 0;
  private invalidTimeCount = 0;

  abstract openElement(name: string, attributes: XmlAttributes): void;

  abstract closeElement(name: string, text: string, parentName: string | undefined): void;

  getTracks(): Track[] {
    // Without its times, an activity would silently become a route.
    if (this.invalidTimeCount > this.pointCount / 2) throw new FileError('invalidTimes');
    return this.tracks;
  }

  protected startTrack(kind: Track['kind']): void {
    this.track = createTrack(kind);
    this.tracks.push(this.track);
  }

  protected addPoint(): void {
    this.pointCount += 1;
    if (this.pointCount > MAX_POINT_COUNT) throw new FileError('tooManyPoints');
    this.track.points.push(createTrackPoint(this.pointFields, this.segmentIndex));
  }

  /** A time without a zone is in UTC. */
  protected setPointTime(text: string): void {
    if (text === '') return;
    const zone = TIME_ZONE_PATTERN.exec(text);
    this.pointFields.t = parseISO(zone ? text : `${text}Z`).getTime();
    if (Number.isNaN(this.pointFields.t)) this.invalidTimeCount += 1;
    if (zone?.[1]) {
      const [, sign, hours, minutes = '0'] = zone;
      this.track.utcOffsetMinutes ??= Number(sign + hours) * minutesInHour + Number(sign + minutes);
    }
  }
}
