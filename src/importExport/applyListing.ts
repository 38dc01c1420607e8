import type { Listing } from './ActivitySource';
import type { Sport } from './formats/sports';
import { createTrack, type Track } from './Track';
import { isStationary } from './tracks/prepareActivity';

/** The list has the runner's corrections, and a label that is not understood may be one. */
function resolveSport(fileSport: Sport, listedSport: Sport): Sport {
  if (listedSport === 'unknown') return fileSport === 'foot' ? 'unknown' : fileSport;
  return listedSport === 'foot' && fileSport === 'treadmill' ? fileSport : listedSport;
}

function hasOwnDistance({ points, totals }: Track): boolean {
  return (
    Boolean(totals?.distanceM) || points.some(({ distanceM }) => distanceM) || !isStationary(points)
  );
}

/** Completes the tracks of a file. Each of several keeps its own sport and totals. */
export function applyListing(tracks: readonly Track[], listing: Listing): Track[] {
  if (tracks.length > 1) {
    return tracks.map((track) => ({ ...track, name: listing.name || track.name }));
  }
  const track = tracks.at(0) ?? createTrack('activity');
  return [
    {
      ...track,
      kind: 'activity',
      name: listing.name || track.name,
      sport: resolveSport(track.sport, listing.sport),
      totals: listing.canBeCropped && hasOwnDistance(track) ? track.totals : listing.totals,
      timerEvents: listing.timerEvents ?? track.timerEvents,
    },
  ];
}
