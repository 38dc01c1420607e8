import { classifySport } from './sports';
import { parseNumber, type XmlAttributes, XmlTrackReader } from './XmlTrackReader';

export class TcxReader extends XmlTrackReader {
  openElement(name: string, attributes: XmlAttributes): void {
    switch (name) {
      case 'Trackpoint':
        this.pointFields = {};
        break;
      case 'Track':
        this.segmentIndex += 1;
        break;
      case 'Activity':
        this.startTrack('activity');
        this.track.sport = classifySport(attributes.Sport ?? '');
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
}
