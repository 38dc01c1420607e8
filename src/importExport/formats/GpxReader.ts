import { FileError } from '../FileError';
import type { Track } from '../Track';
import { classifySport, classifyStravaSport } from './sports';
import { GPX_CREATOR } from './writeGpx';
import { parseNumber, type XmlAttributes, XmlTrackReader } from './XmlTrackReader';

/** The empty element that XmlTokenizer puts in place of </trkseg>. */
export const SEGMENT_END_NAME = 'trksegEnd';

const STRAVA_CREATOR = /strava/i;
/** These apps write no type, and generate the track's name from its sport. */
const SPORT_IN_NAME_CREATOR = /runkeeper|tomtom/i;

export class GpxReader extends XmlTrackReader {
  private creator = '';
  private documentName = '';
  private hasWaypoints = false;
  private isSegmentOpen = false;

  openElement(name: string, getAttributes: () => XmlAttributes): void {
    switch (name) {
      case 'trkpt':
        if (!this.isSegmentOpen) this.markPartial();
        this.startPoint(getAttributes());
        break;
      case 'rtept':
        this.startPoint(getAttributes());
        break;
      case 'trkseg':
      case SEGMENT_END_NAME:
        this.isSegmentOpen = name === 'trkseg';
        this.startSegment();
        break;
      case 'trk':
        this.startTrack('undeclared');
        break;
      case 'rte':
        this.startTrack('course');
        break;
      case 'wpt':
        this.hasWaypoints = true;
        break;
      case 'gpx':
        this.creator = getAttributes().creator ?? '';
    }
  }

  closeElement(name: string, text: string, parentName: string | undefined): void {
    switch (name) {
      case 'trkpt':
      case 'rtept':
        this.addPoint();
        break;
      case 'time':
        if (parentName === 'trkpt') this.setPointTime(text);
        break;
      case 'ele':
        this.pointFields.altM = parseNumber(text);
        break;
      case 'hr':
      case 'heartrate':
        this.pointFields.hr = parseNumber(text);
        break;
      case 'cad':
      case 'cadence':
        this.pointFields.cadence = parseNumber(text);
        break;
      case 'distance':
        this.pointFields.distanceM = parseNumber(text);
        break;
      case 'movingMs':
        if (this.creator === GPX_CREATOR) this.pointFields.movingMs = parseNumber(text);
        break;
      case 'name':
        if (parentName === 'trk' || parentName === 'rte') this.setTrackName(text);
        if (parentName === 'metadata' || parentName === 'gpx') this.documentName = text;
        break;
      case 'type':
        if (parentName === 'trk') this.setTrackType(text);
    }
  }

  override getTracks(): Track[] {
    const allTracks = super.getTracks().filter((track) => track.points.length > 0);
    if (allTracks.length === 0 && this.hasWaypoints) throw new FileError('waypointsOnly');
    // Beside a <trk>, a <rte> holds only the turns of the same path.
    const trkTracks = allTracks.filter((track) => track.kind === 'undeclared');
    const tracks = trkTracks.length > 0 ? trkTracks : allTracks;
    return tracks.map((track) => ({ ...track, name: track.name || this.documentName }));
  }

  private startPoint({ lat, lon }: XmlAttributes): void {
    this.pointFields = { lat: parseNumber(lat), lon: parseNumber(lon) };
  }

  private setTrackName(name: string): void {
    this.track.name = name;
    if (SPORT_IN_NAME_CREATOR.test(this.creator)) this.track.sport = classifySport(name);
  }

  private setTrackType(type: string): void {
    const isStrava = STRAVA_CREATOR.test(this.creator);
    this.track.sport = isStrava ? classifyStravaSport(type) : classifySport(type);
  }
}
