import { RunScript } from '../../../../dev/synthetic/RunScript';
import { recordScript } from '../../../../test/support/syntheticRuns';
import { isOutlineDecoded } from '../../geo/PathShape';
import { GhostRunSelector } from '../GhostRunSelector';

const nearRun = recordScript(new RunScript().moveTo(200, 0));
const farRun = recordScript(new RunScript(9000, 0).moveTo(9200, 0));
const [position] = nearRun.samples;

/** The near run is the oldest. */
function createHistory() {
  const farRuns = Array.from({ length: 250 }, () => ({
    ...farRun,
    outline: { ...farRun.outline },
  }));
  return [...farRuns, nearRun];
}

test('one call decodes at most 100 outlines', () => {
  const runs = createHistory();
  new GhostRunSelector(runs).selectRuns(position);

  expect(runs.slice(0, -1).filter(({ outline }) => isOutlineDecoded(outline))).toHaveLength(100);
});

test('the following calls reach the older runs', () => {
  const selector = new GhostRunSelector(createHistory());
  const runCounts = Array.from({ length: 3 }, () => selector.selectRuns(position).length);

  expect(runCounts).toEqual([0, 0, 1]);
});
