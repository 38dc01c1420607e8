import { RECORD_DISTANCES } from '../engine/records/records';
import { t } from '../i18n';
import type { Units } from '../types/profile';
import type { RacePlan } from '../types/race';
import { formatDistanceWithUnit } from './format';

/** Formats a record distance by its name, as `5K` or `MILE`, and any other as `3.20 KM`. */
export function formatRaceDistance(distanceM: number, units: Units): string {
  const id = RECORD_DISTANCES.find((distance) => distance.distanceM === distanceM)?.id;
  return id ? t(`records.distances.${id}`) : formatDistanceWithUnit(distanceM, units);
}

/** Returns the route's name, `5K RACE` or `ANY PATH`. */
export function formatRaceTitle(plan: RacePlan, units: Units): string {
  switch (plan.kind) {
    case 'route':
      return plan.route.name;
    case 'distance':
      return t('raceChoice.distance.raceTitle', {
        distance: formatRaceDistance(plan.distanceM, units),
      });
    case 'anyPath':
      return t('raceChoice.anyPath.title');
  }
}
