import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { t } from '../../i18n';
import type { Units } from '../../types/profile';
import { formatDistance, formatGap } from '../../utils/format';
import type { Cue, RaceResultCue, RunFinishCue, SplitCue } from './Cue';

/** Spells out the magnitude of durationMs, because a voice reads `5:08` as a time of day. */
function formatSpokenDuration(durationMs: number): string {
  const totalSeconds = Math.round(Math.abs(durationMs) / millisecondsInSecond);
  if (totalSeconds === 0) return t('cues.duration.subsecond');
  const parts = [
    ['hours', Math.floor(totalSeconds / secondsInHour)],
    ['minutes', Math.floor((totalSeconds % secondsInHour) / secondsInMinute)],
    ['seconds', totalSeconds % secondsInMinute],
  ] as const;
  return parts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`cues.duration.${unit}`, { count }))
    .join(' ');
}

function formatSpokenGap(gapMs: number): string {
  if (formatGap(gapMs) === formatGap(0)) return t('cues.gap.even');
  const duration = formatSpokenDuration(gapMs);
  return t(gapMs > 0 ? 'cues.gap.ahead' : 'cues.gap.behind', { duration });
}

function formatSplit({ splitNumber, durationMs, gapMs }: SplitCue, units: Units): string {
  const duration = formatSpokenDuration(durationMs);
  const split = t(`cues.split.${units}`, { number: splitNumber, duration });
  return gapMs === null ? split : `${split} ${formatSpokenGap(gapMs)}`;
}

function formatRaceResult({ kind, raceMs, bestMs, gapMs }: RaceResultCue): string {
  const sentences: string[] = [
    t(`cues.result.${kind}`, { duration: formatSpokenDuration(raceMs) }),
  ];
  if (bestMs !== null) {
    const key = kind === 'newBest' ? 'fasterThanBest' : 'slowerThanBest';
    sentences.push(t(`cues.result.${key}`, { duration: formatSpokenDuration(raceMs - bestMs) }));
  }
  // The last attempt or a target time can be beaten without a new best.
  if (kind === 'slower' && gapMs !== null && gapMs > 0) {
    sentences.push(t('cues.result.ghostBeaten', { duration: formatSpokenDuration(gapMs) }));
  }
  return sentences.join(' ');
}

function formatRunFinish({ distanceM, movingMs }: RunFinishCue, units: Units): string {
  return t('cues.runFinish', {
    distance: t(`cues.distance.${units}`, { count: Number(formatDistance(distanceM, units)) }),
    duration: formatSpokenDuration(movingMs),
  });
}

/** Returns the text that the voice speaks for cue. */
export function formatCue(cue: Cue, units: Units): string {
  if (cue.kind === 'split') return formatSplit(cue, units);
  if (cue.kind === 'runFinish') return formatRunFinish(cue, units);
  return 'raceMs' in cue ? formatRaceResult(cue) : t(`cues.events.${cue.kind}`);
}
