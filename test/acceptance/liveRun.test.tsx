import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { deliverFix, holdControl, playScript, startRun } from '../support/runFlow';
import { captureSystemEvents } from '../support/systemEvents';

const { pressSystemBack } = captureSystemEvents();
let phone;

beforeEach(async () => {
  phone = await launchPhone();
  await renderApp(phone);
  await startRun(phone);
});

describe('metrics', () => {
  test('show time, distance, both paces, heart rate and cadence', async () => {
    const script = new RunScript().moveTo(120, 0, 2).moveTo(360, 0, 4);
    await playScript(phone, script, { overrideFix: () => ({ hr: 152, cadence: 170 }) });

    for (const label of [
      'TIME 2:00',
      'DISTANCE KM 0.36',
      'PACE /KM 4:10',
      'AVG PACE /KM 5:33',
      'HEART RATE 152',
      'CADENCE 170',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('show a dash for a missing sensor', () => {
    expect(screen.getByLabelText('HEART RATE –')).toBeOnTheScreen();
    expect(screen.getByLabelText('CADENCE –')).toBeOnTheScreen();
  });
});

test('a standstill shows AUTO-PAUSED', async () => {
  await playScript(phone, new RunScript().moveTo(100, 0).standStill(12));

  expect(screen.getByText('AUTO-PAUSED')).toBeOnTheScreen();
});

describe('PAUSE during auto-pause', () => {
  beforeEach(async () => {
    await playScript(phone, new RunScript().moveTo(100, 0).standStill(12));
    await pressControl('PAUSE');
    await playScript(phone, new RunScript(100, 0).moveTo(200, 0));
  });

  test('holds when the runner moves on', () => {
    expect(screen.getByText('PAUSED')).toBeOnTheScreen();
    expect(screen.getByLabelText('DISTANCE KM 0.10')).toBeOnTheScreen();
  });

  test('ends with RESUME', async () => {
    await pressControl('RESUME');
    await playScript(phone, new RunScript(200, 0).moveTo(300, 0));

    expect(screen.queryByText(/PAUSED/)).toBeNull();
    expect(screen.getByLabelText('DISTANCE KM 0.20')).toBeOnTheScreen();
  });
});

describe('GPS LOST', () => {
  beforeEach(async () => {
    await playScript(phone, new RunScript().moveTo(40, 0));
    await performAction(() => phone.services.clock.advanceTime(15_000));
  });

  test('shows after 15 s without a fix', () => {
    expect(screen.getByText('GPS LOST')).toBeOnTheScreen();
  });

  test('ends with the next fix', async () => {
    await deliverFix(phone, { eastM: 100 });

    expect(screen.queryByText('GPS LOST')).toBeNull();
  });
});

describe('full storage', () => {
  beforeEach(async () => {
    phone.services.keyValueStore.maxTotalLength = 0;
    await playScript(phone, new RunScript().moveTo(100, 0));
  });

  test('shows a notice', () => {
    expect(screen.getByText(/STORAGE FAILING/)).toBeOnTheScreen();
  });

  test('does not stop the recording', () => {
    expect(screen.getByLabelText('DISTANCE KM 0.10')).toBeOnTheScreen();
  });

  test('has no notice once a flush succeeds', async () => {
    phone.services.keyValueStore.maxTotalLength = Infinity;
    await playScript(phone, new RunScript(100, 0).moveTo(140, 0));

    expect(screen.queryByText(/STORAGE FAILING/)).toBeNull();
  });
});

describe('FINISH', () => {
  test('held for 1.5 s ends the run', async () => {
    await holdControl('FINISH');

    expect(screen.getByText('SAVE')).toBeOnTheScreen();
  });

  test('gives a haptic every 400 ms while held', async () => {
    const { playedIntents } = phone.services.haptics;
    playedIntents.length = 0;
    await holdControl('FINISH');

    expect(playedIntents.slice(0, 4)).toEqual([...Array(3).fill('holdProgress'), 'confirm']);
  });

  test('tapped shows HOLD TO FINISH and keeps recording', async () => {
    await pressControl('FINISH');
    expect(screen.getByText('HOLD TO FINISH')).toBeOnTheScreen();

    await performAction(() => jest.advanceTimersByTime(3000));
    expect(screen.getByText('PAUSE')).toBeOnTheScreen();
  });

  test('released early starts from zero on the next hold', async () => {
    await holdControl('FINISH', 1400);
    await holdControl('FINISH', 1400);

    expect(screen.getByText('PAUSE')).toBeOnTheScreen();
  });

  test.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('needs no hold with %s', async (_, eventName) => {
    const button = screen.getByRole('button', { name: 'FINISH' });
    await performAction(() =>
      fireEvent(button, eventName, { nativeEvent: { actionName: 'activate' } }),
    );

    expect(screen.getByText('SAVE')).toBeOnTheScreen();
  });
});

describe('the touch lock', () => {
  beforeEach(() => pressControl('LOCK'));

  test('leaves only UNLOCK, which a tap does not activate', async () => {
    await pressControl('UNLOCK');

    expect(screen.getByRole('button', { disabled: false })).toHaveAccessibleName('UNLOCK');
  });

  test('blocks the system back button', async () => {
    await pressSystemBack();

    expect(screen.getByText('LOCKED')).toBeOnTheScreen();
    expect(screen.getByText('HOLD TO UNLOCK')).toBeOnTheScreen();
  });

  test('ends when UNLOCK is held', async () => {
    await holdControl('UNLOCK');

    expect(screen.getByText('PAUSE')).toBeOnTheScreen();
  });

  test('does not block a finish command from outside the screen', async () => {
    await performAction(() => phone.runtime.recorder.applyCommand('finish'));

    expect(screen.getByText('SAVE')).toBeOnTheScreen();
  });
});

describe('leaving the screen', () => {
  test('with Back keeps recording, and Home leads back to the run', async () => {
    await pressSystemBack();
    await playScript(phone, new RunScript().moveTo(100, 0));
    await pressControl('RUN IN PROGRESS');

    expect(screen.getByLabelText('DISTANCE KM 0.10')).toBeOnTheScreen();
  });

  test('because the system recreated the UI returns to Live run without a prompt', async () => {
    screen.unmount();
    await phone.playScript(new RunScript().moveTo(100, 0));
    await renderApp(phone);

    expect(screen.getByLabelText('DISTANCE KM 0.10')).toBeOnTheScreen();
    expect(screen.queryByText('RUN INTERRUPTED', { includeHiddenElements: true })).toBeNull();
  });
});

describe('keep-awake', () => {
  test.each([
    ['is active on Live run', () => undefined, true],
    ['ends with Back', () => pressControl('Back'), false],
    ['ends with FINISH', () => holdControl('FINISH'), false],
    [
      'is active again on return',
      () => pressControl('Back').then(() => pressControl('RUN IN PROGRESS')),
      true,
    ],
  ])('%s', async (_, action, isActive) => {
    await action();

    expect(phone.services.keepAwake.isActive).toBe(isActive);
  });
});
