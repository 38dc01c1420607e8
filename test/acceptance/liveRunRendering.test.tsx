import { screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import LiveRunScreen from '../../src/screens/run/LiveRunScreen';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { openRace, playScript, startRun } from '../support/runFlow';
import { captureSystemEvents } from '../support/systemEvents';

const { moveToBackground, returnToForeground } = captureSystemEvents();

let phone;

function findHostElements(root = screen.UNSAFE_root) {
  return root.findAll((element) => typeof element.type === 'string');
}

/** An element receives a new props object whenever its parent renders. */
async function findRenderedElements(action) {
  const previousProps = new Set(findHostElements().map(({ props }) => props));
  await action();
  return findHostElements().filter(({ props }) => !previousProps.has(props));
}

function runFrom200M(toM) {
  return playScript(phone, new RunScript(200, 0).moveTo(toM, 0));
}

/** Mounts every tab below Live run, and runs 200 m. */
async function visitTabs() {
  await pressControl('Back');
  for (const tab of ['ROUTES', 'HISTORY', 'SETTINGS', 'HOME']) await pressControl(tab, 'tab');
  await pressControl('RUN IN PROGRESS');
  await playScript(phone, new RunScript().moveTo(200, 0));
}

describe('a fix of a free run', () => {
  let renderedElements;

  beforeEach(async () => {
    phone = await launchPhone();
    await renderApp(phone);
    await startRun(phone);
    await visitTabs();
    renderedElements = await findRenderedElements(() => runFrom200M(204));
  });

  test('renders no other screen', () => {
    const liveElements = new Set(findHostElements(screen.UNSAFE_getByType(LiveRunScreen)));
    const otherElements = renderedElements.filter((element) => !liveElements.has(element));

    expect(otherElements.map((element) => element.type)).toEqual([]);
  });

  test('at a steady pace renders no text but the time', () => {
    const texts = renderedElements.filter((element) => element.type === 'Text');

    expect(texts.map((text) => text.children[0])).toEqual(['0:51']);
  });
});

describe('a race in the background', () => {
  const runningLoops = new Set();

  beforeEach(async () => {
    jest.spyOn(Animated, 'loop').mockImplementation((animation) => ({
      start: () => runningLoops.add(animation),
      stop: () => runningLoops.delete(animation),
    }));
    phone = await openRace(new RunScript().moveTo(1000, 0));
    await visitTabs();
    await moveToBackground();
  });

  test.each([
    ['fixes', () => runFrom200M(600)],
    ['timers', () => performAction(() => jest.advanceTimersByTime(5000))],
    ['PAUSE', () => performAction(() => phone.runtime.recorder.applyCommand('pause'))],
    ['a save', () => performAction(() => phone.saveRun())],
  ])('renders nothing for %s', async (_, action) => {
    expect((await findRenderedElements(action)).map(({ type }) => type)).toEqual([]);
  });

  test('stops every animation loop', () => {
    expect(runningLoops.size).toBe(0);
  });

  test('animates again on return', async () => {
    await returnToForeground();

    expect(runningLoops.size).toBeGreaterThan(0);
  });

  test('shows the current distance on return', async () => {
    await runFrom200M(600);
    await returnToForeground();

    expect(screen.getByLabelText('DISTANCE KM 0.60')).toBeOnTheScreen();
  });

  test('opens Finish on return when the watch has finished it', async () => {
    await performAction(() => phone.runtime.recorder.applyCommand('finish'));
    await returnToForeground();

    expect(screen.getByText('SAVE')).toBeOnTheScreen();
  });
});
