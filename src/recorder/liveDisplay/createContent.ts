import { getRouteRace } from '../../engine/getRouteRace';
import { roundToSecond } from '../../engine/recording/rounding';
import { t } from '../../i18n';
import type { LiveDisplayContent } from '../../services/liveDisplay/LiveDisplay';
import type { LiveRun, RunMetrics } from '../../types/liveRun';
import type { Profile, Units } from '../../types/profile';
import { formatDistance, formatDuration, formatGap, formatPace } from '../../utils/format';
import { formatGapWithDirection, formatRaceStatus } from '../../utils/formatRace';
import { type DisplayStatus, selectDisplayStatus } from './displayStatus';
import { drawIcon, drawStrip, drawTrail } from './drawBitmaps';
import { memoizeLast } from './memoizeLast';

// Constant text is translated once, because t is slow on an interpreter.
const TEXT = t('liveDisplay.content', { returnObjects: true });
const MODE_LABELS = t('run.modes', { returnObjects: true });
const UNIT_LABELS = t('common.units', { returnObjects: true });

type DisplaySettings = Pick<Profile, 'liveStyle' | 'units' | 'equippedItemId'>;

interface MetricText {
  compact: string;
  full: string;
}

const formatGapText = memoizeLast((roundedGapMs: number): MetricText => ({
  compact: formatGap(roundedGapMs),
  full: formatGapWithDirection(roundedGapMs),
}));

/** The first metric is the headline. During a race, every style includes the gap. */
function listMetrics(metrics: RunMetrics, { liveStyle, units }: DisplaySettings): MetricText[] {
  const labels = UNIT_LABELS[units];
  const pace = formatPace(metrics.currentPaceSPerKm, units);
  const distance = formatDistance(metrics.distanceM, units);
  const texts = [
    { compact: pace, full: pace + labels.pace },
    { compact: distance, full: `${distance} ${labels.distance}` },
  ];
  if (liveStyle === 'distance' || liveStyle === 'trail') texts.reverse();

  const gapMs = metrics.race?.gapMs ?? null;
  if (gapMs !== null) {
    const gap = formatGapText(roundToSecond(gapMs));
    texts.splice(liveStyle === 'strip' ? 0 : 1, 0, gap);
  }
  return texts;
}

function formatStatus(status: DisplayStatus, run: LiveRun, units: Units): string | null {
  if (status === 'toStart' || status === 'raceResult') {
    const { plan, metrics } = run;
    return metrics.race && plan.race && formatRaceStatus(metrics.race, plan.race, units).headline;
  }
  return t(status === 'gpsSearching' ? 'run.gps.searching' : `run.live.${status}`);
}

export function createContent(
  run: LiveRun,
  settings: DisplaySettings,
  nowMs: number,
): LiveDisplayContent {
  const { plan, metrics } = run;
  const { race, movingMs } = metrics;
  const { liveStyle, units, equippedItemId } = settings;
  const status = selectDisplayStatus(metrics);
  const [headline, ...details] = listMetrics(metrics, settings);
  return {
    title: getRouteRace(plan)?.route.name.toUpperCase() ?? MODE_LABELS[plan.mode],
    status: status && formatStatus(status, run, units),
    headline: headline.full,
    detail: details.map(({ full }) => full).join(' · '),
    compactText: status ? TEXT.compactStatuses[status] : headline.compact,
    timerStartMs: metrics.status === 'recording' ? nowMs - movingMs : null,
    timeText: formatDuration(movingMs),
    staleText: TEXT.stale,
    channelName: TEXT.channelName,
    icon: drawIcon(equippedItemId),
    trail: liveStyle === 'trail' ? drawTrail(metrics.trail, metrics.position) : null,
    strip:
      liveStyle === 'strip' && race && race.courseProgress !== null && race.ghostProgress !== null
        ? drawStrip(race.courseProgress, race.ghostProgress, equippedItemId)
        : null,
  };
}
