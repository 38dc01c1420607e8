import { FileError } from '../FileError';
import { MAX_POINT_COUNT, MAX_TRACK_COUNT } from '../limits';
import { createTrack, createTrackPoint, type PointFields, type Track } from '../Track';
import { parseTime } from './parseTime';

export type XmlAttributes = Partial<Record<string, string>>;

/** Unlike Number, it gives NaN for an empty element. */
export function parseNumber(text: string | undefined): number {
  return text ? Number(text) : NaN;
}

/** Collects tracks from XML events. Element names come without their namespace prefix. */
export abstract class XmlTrackReader {
  protected track = createTrack('activity');
  protected pointFields: PointFields = {};
  private segmentIndex = 0;
  private readonly tracks: Track[] = [];
  private pointCount = 0;
  private invalidTimeCount = 0;

  abstract openElement(name: string, getAttributes: () => XmlAttributes): void;

  abstract closeElement(name: string, text: string, parentName: string | undefined): void;

  hasPoints(): boolean {
    return this.pointCount > 0;
  }

  /** Marks the track that is being read, whose totals then cover more than its points. */
  markPartial(): void {
    this.track.isPartial = true;
    this.track.totals = null;
  }

  getTracks(): Track[] {
    // Without its times, an activity would silently become a route.
    if (this.invalidTimeCount > this.pointCount / 2) throw new FileError('invalidTimes');
    return this.tracks;
  }

  protected startTrack(kind: Track['kind']): void {
    this.track = createTrack(kind);
    if (this.tracks.push(this.track) > MAX_TRACK_COUNT) throw new FileError('tooManyPoints');
  }

  protected startSegment(): void {
    this.segmentIndex = (this.track.points.at(-1)?.segmentIndex ?? -1) + 1;
  }

  protected addPoint(): void {
    this.pointCount += 1;
    if (this.pointCount > MAX_POINT_COUNT) throw new FileError('tooManyPoints');
    this.track.points.push(createTrackPoint(this.pointFields, this.segmentIndex));
  }

  protected setPointTime(text: string): void {
    if (text === '') return;
    const { timeMs, offsetMinutes } = parseTime(text);
    this.pointFields.t = timeMs;
    if (Number.isNaN(timeMs)) this.invalidTimeCount += 1;
    this.track.utcOffsetMinutes ||= offsetMinutes;
  }
}
