import { format } from 'date-fns/format';
import { t } from '../../i18n';
import type { Units } from '../../types/profile';
import { getRunDate } from '../../utils/formatDate';
import { getStanding } from '../../utils/formatRace';
import type { Cue, RaceResultCue, SplitCue, TotalsCue } from './Cue';
import {
  formatSpokenDistance,
  formatSpokenDuration,
  formatSpokenGap,
  formatSpokenRoundDistance,
} from './formatSpoken';

function appendGap(text: string, gapMs: number | null): string {
  return gapMs === null ? text : `${text} ${formatSpokenGap(gapMs)}`;
}

function formatSplit({ splitNumber, durationMs, gapMs }: SplitCue, units: Units): string {
  const duration = formatSpokenDuration(durationMs);
  return appendGap(t(`cues.split.${units}`, { number: splitNumber, duration }), gapMs);
}

function formatTotals({ kind, distanceM, movingMs, gapMs }: TotalsCue, units: Units): string {
  const distance = formatSpokenDistance(distanceM, units);
  return appendGap(
    t(`cues.${kind}`, { distance, duration: formatSpokenDuration(movingMs) }),
    gapMs,
  );
}

function formatGhostResult(gapMs: number): string {
  return t(`cues.ghostResult.${getStanding(gapMs)}`, { duration: formatSpokenDuration(gapMs) });
}

function formatRaceResult({ kind, raceMs, bestMs, gapMs }: RaceResultCue): string {
  const sentences: string[] = [
    t(`cues.result.${kind}`, { duration: formatSpokenDuration(raceMs) }),
  ];
  if (bestMs !== null) {
    const duration = formatSpokenDuration(bestMs - raceMs);
    const standing = kind === 'finished' ? getStanding(bestMs - raceMs) : 'ahead';
    sentences.push(t(`cues.bestResult.${standing}`, { duration }));
  }
  // When the ghost is the best, the previous sentence has given the gap.
  if (gapMs !== null && raceMs + gapMs !== bestMs) sentences.push(formatGhostResult(gapMs));
  return sentences.join(' ');
}

/** Returns the text that the voice speaks for cue. */
export function formatCue(cue: Cue, units: Units): string {
  if (cue.kind === 'split') return formatSplit(cue, units);
  if ('movingMs' in cue) return formatTotals(cue, units);
  if ('raceMs' in cue) return formatRaceResult(cue);
  if (cue.kind === 'toGo') {
    const distance = formatSpokenRoundDistance(cue.remainingM, units);
    return appendGap(t('cues.toGo', { distance }), cue.gapMs);
  }
  if (cue.kind === 'offCourse') {
    return t('cues.offCourse', {
      distance: formatSpokenRoundDistance(cue.returnVector.distanceM, units),
      direction: t(`cues.directions.${cue.returnVector.direction}`),
    });
  }
  if (cue.kind === 'turn') {
    const turn = t(`cues.turns.${cue.direction}`);
    if (cue.distanceM === null) return t('cues.turnNow', { turn });
    return t('cues.turnAhead', { turn, distance: formatSpokenRoundDistance(cue.distanceM, units) });
  }
  if (cue.kind === 'pathGhost') {
    const date = format(getRunDate(cue.ghostRun), cue.isSameYear ? 'd MMMM' : 'd MMMM yyyy');
    return t('cues.pathGhost', { date });
  }
  if (cue.kind === 'anyPathResult') {
    const distance = formatSpokenDistance(cue.racedM, units);
    return `${t('cues.raced', { distance })} ${formatGhostResult(cue.gapMs)}`;
  }
  return t(`cues.events.${cue.kind}`);
}
