import { screen } from '@testing-library/react-native';
import { createLoop } from '../../dev/synthetic/courses';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { renderApp } from '../support/renderApp';
import { openRace, playScript, startRace } from '../support/runFlow';

/** Counterclockwise: east, north, west, south. */
const LOOP_SCRIPT = new RunScript().followPath(createLoop(600, 400));

describe('100 m into a loop run backwards', () => {
  let phone;

  beforeEach(async () => {
    phone = await openRace(LOOP_SCRIPT);
    await playScript(phone, new RunScript().moveTo(0, 100));
  });

  test('the screen shows WRONG WAY', () => {
    expect(screen.getByText('WRONG WAY')).toBeOnTheScreen();
  });

  test('the voice says to turn around', () => {
    expect(phone.services.speech.spokenTexts.at(-1)).toBe('Wrong way. Turn around.');
  });
});

describe('beside the course', () => {
  let phone;

  beforeEach(async () => {
    phone = await openRace(LOOP_SCRIPT);
    await playScript(phone, new RunScript().moveTo(200, 0).moveTo(200, -80).moveTo(440, -80));
  });

  test('the screen shows the distance and direction back', () => {
    expect(screen.getByText('← 80 M')).toBeOnTheScreen();
    expect(screen.getByText('COURSE IS TO YOUR LEFT')).toBeOnTheScreen();
  });

  test('the voice repeats them', () => {
    expect(phone.services.speech.spokenTexts.slice(-3)).toEqual([
      "You're off course. The course is 50 metres behind you.",
      "You're off course. The course is 80 metres to your left.",
      "You're off course. The course is 80 metres to your left.",
    ]);
  });
});

describe('on a route with no complete attempt', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
    const route = await phone.buildRoute(LOOP_SCRIPT, 'Park Loop');
    await phone.runtime.library.deleteRun(route.sourceRunId);
    await startRace(phone, route);
    await renderApp(phone);
  });

  test.each([
    ['1.90 KM TO GO', 100],
    ['← LEFT IN 200 M', 400],
  ])('the headline is %s after %i m', async (expectedHeadline, distanceM) => {
    await playScript(phone, new RunScript().moveTo(distanceM, 0));

    expect(screen.getAllByText(expectedHeadline)[0]).toHaveStyle({ fontSize: 32 });
  });

  test('the voice announces each turn', async () => {
    await playScript(phone, new RunScript().moveTo(600, 0));

    expect(phone.services.speech.spokenTexts.slice(-3)).toEqual([
      'Race started. Go!',
      'Turn left in 100 metres.',
      'Turn left.',
    ]);
  });
});
