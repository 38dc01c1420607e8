import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import Celebration from '../../src/components/animation/Celebration';
import ChaseScene from '../../src/components/chase/ChaseScene';
import { COLORS } from '../../src/theme/colors';
import { pressControl } from '../support/renderApp';
import { openRace, playScript, restartApp } from '../support/runFlow';

/** The ghost runs 1 km east at 4 m/s. */
const GHOST_SCRIPT = new RunScript().moveTo(1000, 0, 4);

let phone;

function runCourse(fromM, toM, speedMps) {
  return playScript(phone, new RunScript(fromM, 0).moveTo(toM, 0, speedMps));
}

describe('a race', () => {
  beforeEach(async () => {
    phone = await openRace(GHOST_SCRIPT);
  });

  test('labels the ghost with its distance', async () => {
    await runCourse(0, 500, 5);

    expect(screen.getByText('100 M', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('keeps the map on screen beside the chase view', () => {
    expect(screen.getByLabelText('Map of the course and your trail')).toBeOnTheScreen();
  });

  test.each([
    ['+0:10 AHEAD', 5, COLORS.inverseText],
    ['-0:50 BEHIND', 2, COLORS.text],
  ])('shows %s in its own colour', async (text, speedMps, color) => {
    await runCourse(0, 200, speedMps);

    expect(screen.getByText(text)).toHaveStyle({ color });
  });

  test('reads 97% at 97.7% of the course', async () => {
    await runCourse(0, 977, 4.885);

    expect(screen.getByText('COURSE 97%')).toBeOnTheScreen();
  });

  test.each([
    ['celebrates an overtake', 3, 1],
    ['does not celebrate a lead from the start', 5, 0],
  ])('%s', async (_, firstSpeedMps, expectedPlayCount) => {
    await runCourse(0, 60, firstSpeedMps);
    await runCourse(60, 360, 5);

    expect(screen.UNSAFE_getByType(Celebration).props.playCount).toBe(expectedPlayCount);
  });

  test('MAP replaces the chase view', async () => {
    await pressControl('MAP', 'radio');

    expect(screen.UNSAFE_queryByType(ChaseScene)).toBeNull();
  });

  test('remembers MAP after a restart', async () => {
    await runCourse(0, 100, 4);
    await pressControl('MAP', 'radio');
    await restartApp(phone);
    await pressControl('RESUME');

    expect(screen.getByRole('radio', { name: 'MAP' })).toBeChecked();
  });
});

test.each([
  ['animates only on the native driver', false, [true]],
  ['does not animate with reduced motion', true, []],
])('the chase view %s', async (_, isReduced, expectedDriverFlags) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
  const timing = jest.spyOn(Animated, 'timing').mockClear();
  phone = await openRace(GHOST_SCRIPT);
  await runCourse(0, 60, 3);
  await runCourse(60, 360, 5);

  // The tab navigator sets its values with a duration of 0.
  const configs = timing.mock.calls
    .map(([, config]) => config)
    .filter(({ duration }) => duration > 0);
  const driverFlags = new Set(configs.map(({ useNativeDriver }) => useNativeDriver));
  expect([...driverFlags]).toEqual(expectedDriverFlags);
});
