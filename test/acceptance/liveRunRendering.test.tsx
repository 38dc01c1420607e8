import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import LiveRunScreen from '../../src/screens/run/LiveRunScreen';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';
import { playScript, startRun } from '../support/runFlow';

function findHostElements(root) {
  return root.findAll((element) => typeof element.type === 'string');
}

/** Plays one fix. An element receives a new props object whenever its parent renders. */
async function findElementsRenderedByFix(phone) {
  const elements = findHostElements(screen.UNSAFE_root);
  const previousProps = elements.map((element) => element.props);
  await playScript(phone, new RunScript(200, 0).moveTo(204, 0));
  return elements.filter((element, index) => element.props !== previousProps[index]);
}

let renderedElements;

beforeEach(async () => {
  const phone = await launchPhone();
  await renderApp(phone);
  await startRun(phone);
  await pressControl('Back');
  for (const tab of ['ROUTES', 'HISTORY', 'SETTINGS', 'HOME']) await pressControl(tab, 'tab');
  await pressControl('RUN IN PROGRESS');
  await playScript(phone, new RunScript().moveTo(200, 0));
  renderedElements = await findElementsRenderedByFix(phone);
});

test('a fix renders no other screen', () => {
  const liveElements = new Set(findHostElements(screen.UNSAFE_getByType(LiveRunScreen)));
  const otherElements = renderedElements.filter((element) => !liveElements.has(element));

  expect(renderedElements.length).toBeGreaterThan(0);
  expect(otherElements.map((element) => element.type)).toEqual([]);
});

test('a fix at a steady pace renders no text but the time', () => {
  const texts = renderedElements.filter((element) => element.type === 'Text');

  expect(texts.map((text) => text.children[0])).toEqual(['TIME', '0:51']);
});
