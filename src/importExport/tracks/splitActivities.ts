import { millisecondsInHour } from 'date-fns/constants';
import { hasTime, type TimedPoint, type TrackPoint } from '../Track';

/** A longer gap separates the days of a continuous log, or isolates a point with a wrong date. */
const MAX_PAUSE_MS = 12 * millisecondsInHour;

/** Some devices write the position, the altitude and each sensor as records of their own. */
function joinPoints(first: TimedPoint, second: TimedPoint): TimedPoint {
  return {
    ...second,
    position: first.position ?? second.position,
    altM: first.altM ?? second.altM,
    hr: first.hr ?? second.hr,
    cadence: first.cadence ?? second.cadence,
    distanceM: second.distanceM ?? first.distanceM,
  };
}

/** Returns the timed points in time order, one per time, as one list for each activity. */
export function splitActivities(points: readonly TrackPoint[]): TimedPoint[][] {
  let activity: TimedPoint[] = [];
  const activities = [activity];
  let lastTimeMs = Infinity;
  for (const point of points.filter(hasTime).sort((left, right) => left.t - right.t)) {
    if (point.t - lastTimeMs > MAX_PAUSE_MS) {
      activity = [];
      activities.push(activity);
    }
    const simultaneousPoint = point.t === lastTimeMs ? activity.pop() : undefined;
    activity.push(simultaneousPoint ? joinPoints(simultaneousPoint, point) : point);
    lastTimeMs = point.t;
  }
  return activities;
}
