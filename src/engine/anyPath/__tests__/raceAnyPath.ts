import { ReplayHistory } from '../../../../dev/anyPath/ReplayHistory';
import { recordScript } from '../../../../test/support/syntheticRuns';
import { selectKeptSamples } from '../../samples/keptSamples';
import { AnyPathRace } from '../AnyPathRace';

/** At the scripts' default of 4 m/s, the runner gains 50 s per kilometre on this speed. */
export const GHOST_SPEED_MPS = 10 / 3;

/** Races script against earlierScripts, oldest first. `ticks` has one entry for each sample. */
export function raceAnyPath(earlierScripts, script, signal = {}, earlierSignal = signal) {
  const history = new ReplayHistory();
  earlierScripts.forEach((earlierScript, dayIndex) => {
    history.addRun(recordScript(earlierScript, dayIndex, earlierSignal));
  });
  const plan = history.createRacePlan();
  const race = new AnyPathRace(plan);
  const samples = selectKeptSamples(recordScript(script, earlierScripts.length, signal));
  const ticks = samples.map((sample) => {
    race.addSample(sample);
    const metrics = race.getMetrics({ movingMs: sample.movingMs, position: sample });
    return { ...metrics, ghostIndex: history.getGhostIndex(metrics) };
  });
  return {
    plan,
    samples,
    ticks,
    result: race.getResult().anyPathRace,
    getTickAt: (distanceM) => ticks[samples.findIndex(({ distM }) => distM >= distanceM)],
  };
}
