import { generateEvents } from '../../../../dev/synthetic/generateEvents';
import { createCourseRacePlan, createRunPlan } from '../../../../dev/synthetic/plans';
import { applyEvent } from '../../replayEvents';
import { RunEngine } from '../../RunEngine';
import { CourseGuide } from '../CourseGuide';

/** Returns the guidance after each fix, with the runner's distance at that fix. */
export function guideRace(
  course,
  script,
  { bestMs = 1, plan = createCourseRacePlan(course), ...signalOptions } = {},
) {
  const race = { ...plan, bestMs };
  const engine = new RunEngine(createRunPlan({ race }));
  const guide = new CourseGuide(race);
  return generateEvents(script, signalOptions)
    .slice(0, -1)
    .map((event) => {
      applyEvent(engine, event);
      const metrics = engine.getMetrics(event.t);
      return { ...guide.updateGuidance(metrics), distanceM: metrics.distanceM };
    });
}
