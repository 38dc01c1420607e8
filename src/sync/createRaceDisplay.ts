import { classifyFinish } from '../engine/race/liveRace';
import { t } from '../i18n';
import type { LiveRun } from '../types/liveRun';
import type { Units } from '../types/profile';
import type { GhostReference, RaceMetrics, RacePlan } from '../types/race';
import {
  formatDistanceWithUnit,
  formatDuration,
  formatGap,
  formatPercent,
  MISSING_VALUE,
} from '../utils/format';
import { formatRunDate } from '../utils/formatDate';
import { getStanding } from '../utils/formatRace';
import { formatRunTitle } from '../utils/formatRaceStatus';
import type { PayloadToWatch } from './messages';

type RaceDisplay = PayloadToWatch<'liveRace'>;
type Stat = RaceDisplay['headline'];

/** Translated once, because the display is created every second. */
const LABELS = {
  ...t('watch.race', { returnObjects: true }),
  ...t('run.race.standings', { returnObjects: true }),
  ...t('run.ghosts', { returnObjects: true }),
};

function createHeadline({ phase, raceMs, gapMs }: RaceMetrics, plan: RacePlan): Stat {
  if (phase === 'complete') {
    return { label: LABELS[classifyFinish(raceMs, plan)], value: formatDuration(raceMs) };
  }
  if (phase !== 'racing') return { label: LABELS[phase], value: formatGap(gapMs) };
  if (gapMs === null) return { label: LABELS.raceTime, value: formatDuration(raceMs) };
  return { label: LABELS[getStanding(gapMs)], value: formatGap(gapMs) };
}

function createAnyPathRows(race: RaceMetrics, distanceM: number, units: Units): Stat[][] {
  const { progressM, pathGhost } = race;
  const date = pathGhost && formatRunDate(pathGhost);
  const newDistanceM = Math.max(0, distanceM - progressM);
  return [
    [{ label: LABELS.raced, value: formatDistanceWithUnit(progressM, units) }],
    [{ label: LABELS.newDistance, value: formatDistanceWithUnit(newDistanceM, units) }],
    [{ label: LABELS.versus, value: date ?? MISSING_VALUE }],
  ];
}

function createCourseRows(race: RaceMetrics, ghost: GhostReference | null, units: Units): Stat[][] {
  return [
    [{ label: LABELS.toGo, value: formatDistanceWithUnit(race.remainingM, units) }],
    [
      { label: LABELS.progress, value: formatPercent(race.courseProgress) },
      { label: LABELS.raceTime, value: formatDuration(race.raceMs) },
    ],
    [
      { label: LABELS.projected, value: formatDuration(race.projectedRaceMs) },
      { label: LABELS[ghost?.kind ?? 'best'], value: formatDuration(ghost?.raceMs ?? null) },
    ],
  ];
}

/** Returns the watch's screen for a race that only the phone times, or null without a race. */
export function createRaceDisplay({ plan, metrics }: LiveRun, units: Units): RaceDisplay | null {
  const { race } = metrics;
  if (!race || !plan.race) return null;
  const headline = createHeadline(race, plan.race);
  return {
    title: formatRunTitle(plan, units).toUpperCase(),
    headline,
    isBehind: headline.label === LABELS.behind,
    courseProgress: race.courseProgress,
    ghostProgress: race.ghostProgress,
    detailRows:
      plan.race.kind === 'anyPath'
        ? createAnyPathRows(race, metrics.distanceM, units)
        : createCourseRows(race, plan.race.ghost, units),
  };
}
