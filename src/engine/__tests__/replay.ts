import { generateEvents, type SignalOptions } from '../../../dev/synthetic/generateEvents';
import {
  createCheckpoint,
  createCourseRacePlan,
  createRunPlan,
} from '../../../dev/synthetic/plans';
import type { CoursePath } from '../../../dev/synthetic/courses';
import type { RunScript } from '../../../dev/synthetic/RunScript';
import type { RunPlan } from '../../types/liveRun';
import type { RaceMetrics } from '../../types/race';
import { applyEvent, type RunEvent } from '../replayEvents';
import { RunEngine } from '../RunEngine';

type ReplayOptions = SignalOptions & Partial<Pick<RunPlan, 'autoPause' | 'race'>>;

/** `ticks` holds the metrics after each event. At 1 Hz and without commands, its index is the second. */
export function replayEvents(events: readonly RunEvent[], engine = new RunEngine(createRunPlan())) {
  const ticks = events.map((event) => {
    applyEvent(engine, event);
    return engine.getMetrics(event.t);
  });
  return { engine, ticks, run: engine.buildRun('phone') };
}

export function replayScript(
  script: RunScript,
  { autoPause = true, race = null, ...signal }: ReplayOptions = {},
) {
  return replayEvents(
    generateEvents(script, signal),
    new RunEngine(createRunPlan({ autoPause, race })),
  );
}

/** Races a ghost that ran the course at 5:00 per kilometre. Scripts default to 4:10. */
export function replayRace(course: CoursePath, script: RunScript, options: ReplayOptions = {}) {
  const race = options.race ?? createCourseRacePlan(course);
  const { run, ticks } = replayScript(script, { ...options, race });
  return { run, race, ticks: ticks.map((tick) => tick.race as RaceMetrics) };
}

/** Races `script` at 1 Hz with the app stopped from crashS until RESUME at resumeS. */
export function replayCrashedRace(
  course: CoursePath,
  script: RunScript,
  crashS: number,
  resumeS: number,
  signal: SignalOptions = {},
) {
  const plan = createRunPlan({ race: createCourseRacePlan(course) });
  const events = generateEvents(script, signal);
  const [crashMs, resumeMs] = [crashS, resumeS].map((second) => events[0].t + second * 1000);
  const { engine } = replayEvents(
    events.filter(({ t }) => t <= crashMs),
    new RunEngine(plan),
  );
  return replayEvents(
    [{ t: resumeMs, command: 'resume' }, ...events.filter(({ t }) => t >= resumeMs)],
    new RunEngine(plan, createCheckpoint(engine, crashMs)),
  );
}
