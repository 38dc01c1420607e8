import { millisecondsInSecond } from 'date-fns/constants';
import { parseTime } from './parseTime';
import { classifySport } from './sports';
import { parseNumber, type XmlAttributes, XmlTrackReader } from './XmlTrackReader';

export class TcxReader extends XmlTrackReader {
  openElement(name: string, getAttributes: () => XmlAttributes): void {
    switch (name) {
      case 'Trackpoint':
        this.pointFields = {};
        break;
      case 'Track':
        this.startSegment();
        break;
      case 'Lap':
        this.track.totals ??= {
          startMs: parseTime(getAttributes().StartTime ?? '').timeMs,
          durationMs: 0,
          distanceM: 0,
        };
        break;
      case 'Activity':
        this.startTrack('activity');
        this.track.sport = classifySport(getAttributes().Sport ?? '');
        break;
      case 'Transition':
        this.startTrack('activity');
        this.track.sport = 'otherSport';
        break;
      case 'Course':
        this.startTrack('course');
    }
  }

  closeElement(name: string, text: string, parentName: string | undefined): void {
    switch (name) {
      case 'Trackpoint':
        this.addPoint();
        break;
      case 'Time':
        if (parentName === 'Trackpoint') this.setPointTime(text);
        break;
      case 'LatitudeDegrees':
        this.pointFields.lat = parseNumber(text);
        break;
      case 'LongitudeDegrees':
        this.pointFields.lon = parseNumber(text);
        break;
      case 'AltitudeMeters':
        this.pointFields.altM = parseNumber(text);
        break;
      case 'DistanceMeters':
        if (parentName === 'Trackpoint') this.pointFields.distanceM = parseNumber(text);
        if (parentName === 'Lap') this.addToTotal('distanceM', parseNumber(text));
        break;
      case 'TotalTimeSeconds':
        this.addToTotal('durationMs', Math.round(parseNumber(text) * millisecondsInSecond));
        break;
      case 'Value':
        if (parentName === 'HeartRateBpm') this.pointFields.hr = parseNumber(text);
        break;
      case 'Cadence':
      case 'RunCadence':
        this.pointFields.cadence ||= parseNumber(text);
        break;
      case 'Name':
        if (parentName === 'Course') this.track.name = text;
        break;
      case 'Notes':
        if (parentName === 'Activity') this.track.name = text;
    }
  }

  private addToTotal(field: 'distanceM' | 'durationMs', lapValue: number): void {
    if (this.track.totals && lapValue > 0) this.track.totals[field] += lapValue;
  }
}
