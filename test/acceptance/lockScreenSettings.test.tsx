import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';

const SCRIPT = new RunScript().moveTo(40, 0).sendCommand('pause').standStill(1);

let phone;

beforeEach(async () => {
  phone = await launchPhone();
  await renderApp(phone);
  await pressControl('SETTINGS', 'tab');
});

test('the default style is RACE STRIP', () => {
  expect(screen.getByRole('radio', { name: 'RACE STRIP' })).toBeChecked();
});

test('choosing TRAIL puts the trail on the lock screen', async () => {
  await pressControl('TRAIL', 'radio');
  await performAction(() => phone.recordRun(SCRIPT));

  expect(phone.services.liveDisplay.content).toMatchObject({
    headline: '0.04 KM',
    trail: { base64: expect.any(String) },
  });
});

test.each([
  ['VOICE', [], ['confirm']],
  ['VIBRATION', ['Paused.'], []],
])('turning %s off leaves the other cue on', async (name, expectedTexts, expectedIntents) => {
  await pressControl(name, 'switch');
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  await performAction(() => phone.recordRun(SCRIPT));

  expect(phone.services.speech.spokenTexts).toEqual(expectedTexts);
  expect(phone.services.haptics.playedIntents).toEqual(expectedIntents);
});

test('choosing 1 MIN reports the totals every minute', async () => {
  await pressControl('1 MIN', 'radio');
  await performAction(() => phone.recordRun(new RunScript().moveTo(500, 0)));

  expect(phone.services.speech.spokenTexts).toEqual([
    '0.24 kilometres in 1 minute.',
    '0.48 kilometres in 2 minutes.',
  ]);
});

test('an interval that is chosen during a run applies at once', async () => {
  await performAction(() => phone.recordRun(new RunScript().moveTo(300, 0)));
  await pressControl('1 MIN', 'radio');
  await performAction(() => phone.playScript(new RunScript(300, 0).moveTo(500, 0)));

  expect(phone.services.speech.spokenTexts).toEqual(['0.48 kilometres in 2 minutes.']);
});
