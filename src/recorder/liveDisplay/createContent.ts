import { t } from '../../i18n';
import type { EncodedBitmap, LiveDisplayContent } from '../../services/liveDisplay/LiveDisplay';
import type { LiveRun } from '../../types/liveRun';
import type { EquipmentId, Profile, Units } from '../../types/profile';
import type { RaceMetrics } from '../../types/race';
import {
  formatDistance,
  formatDuration,
  formatGap,
  formatPace,
  getDistanceUnitLabel,
  getPaceUnitLabel,
} from '../../utils/format';
import { formatGapWithDirection } from '../../utils/formatRace';
import { formatPathGhost, formatRaceStatus, formatRunTitle } from '../../utils/formatRaceStatus';
import { type DisplayStatus, selectDisplayStatus } from './displayStatus';
import { drawChaseStrip, drawCourseStrip, drawIcon } from './drawBitmaps';
import type { TrailPainter } from './TrailPainter';

// Constant text is translated once, because t is slow on an interpreter.
const TEXT = t('liveDisplay.content', { returnObjects: true });
const STATUS_LABELS = {
  paused: t('run.live.paused'),
  autoPaused: t('run.live.autoPaused'),
  gpsLost: t('run.live.gpsLost'),
  gpsSearching: t('run.gps.searching'),
  wrongWay: t('run.live.wrongWay'),
  offCourse: t('run.live.offCourse'),
  incomplete: t('run.race.incomplete'),
  newGround: t('run.race.newGround'),
};
/** A status that can last for the rest of the run has none, and leaves the number in view. */
const COMPACT_STATUSES: Partial<Record<DisplayStatus, string>> = TEXT.compactStatuses;

type DisplaySettings = Pick<Profile, 'liveStyle' | 'units' | 'equippedItemId'>;
type MetricTexts = Pick<LiveDisplayContent, 'headline' | 'detail' | 'compactText'>;

/** During a race, every style includes the gap. */
function formatMetrics(run: LiveRun, { liveStyle, units }: DisplaySettings): MetricTexts {
  const { race, currentPaceSPerKm, distanceM } = run.metrics;
  const pace = formatPace(currentPaceSPerKm, units);
  const distance = formatDistance(distanceM, units);
  const paceText = pace + getPaceUnitLabel(units);
  const distanceText = `${distance} ${getDistanceUnitLabel(units)}`;
  const gapMs = race?.gapMs ?? null;

  if (liveStyle === 'strip' && gapMs !== null) {
    const detail = `${paceText} · ${distanceText}`;
    return { headline: formatGapWithDirection(gapMs), detail, compactText: formatGap(gapMs) };
  }
  const gapPrefix = gapMs === null ? '' : `${formatGapWithDirection(gapMs)} · `;
  return liveStyle === 'distance' || liveStyle === 'trail'
    ? { headline: distanceText, detail: gapPrefix + paceText, compactText: distance }
    : { headline: paceText, detail: gapPrefix + distanceText, compactText: pace };
}

/** The ghost of ANY PATH, the next turn of a route with no ghost, or else the name of the run. */
function formatTitle(run: LiveRun, units: Units): string {
  const { race } = run.metrics;
  if (race?.pathGhost) {
    return formatPathGhost(race.pathGhost.startedAt, race.pathGhost.utcOffsetMinutes);
  }
  const isGuided = race?.phase === 'racing' && race.gapMs === null;
  const raceStatus = isGuided ? formatRaceStatus(run, units) : null;
  return raceStatus?.headline ?? formatRunTitle(run.plan, units).toUpperCase();
}

function formatStatus(status: DisplayStatus, run: LiveRun, units: Units): string {
  if (status !== 'toStart' && status !== 'raceResult' && status !== 'offCourse') {
    return STATUS_LABELS[status];
  }
  const headline = formatRaceStatus(run, units)?.headline ?? '';
  return status === 'offCourse' ? `${STATUS_LABELS.offCourse} ${headline}` : headline;
}

function drawStrip(race: RaceMetrics, equipmentId: EquipmentId | null): EncodedBitmap | null {
  if (race.pathGhost) return drawChaseStrip(race.pathGhost.gapM, equipmentId);
  if (race.courseProgress === null) return null;
  return drawCourseStrip(race.courseProgress, race.ghostProgress, equipmentId);
}

export function createContent(
  run: LiveRun,
  settings: DisplaySettings,
  nowMs: number,
  trailPainter: TrailPainter,
): LiveDisplayContent {
  const { metrics } = run;
  const { race, movingMs } = metrics;
  const { liveStyle, units, equippedItemId } = settings;
  const status = selectDisplayStatus(run);
  const { headline, detail, compactText } = formatMetrics(run, settings);
  return {
    title: formatTitle(run, units),
    status: status && formatStatus(status, run, units),
    headline,
    detail,
    compactText: (status && COMPACT_STATUSES[status]) ?? compactText,
    timerStartMs: metrics.status === 'recording' ? nowMs - movingMs : null,
    timeText: formatDuration(movingMs),
    staleText: TEXT.stale,
    channelName: TEXT.channelName,
    icon: drawIcon(equippedItemId),
    trail: liveStyle === 'trail' ? trailPainter.drawTrail(metrics) : null,
    strip: liveStyle === 'strip' && race ? drawStrip(race, equippedItemId) : null,
  };
}
