import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import * as keepAwakeHook from '../../src/hooks/useKeepAwakeOnFocus';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';

describe('when Live run throws while rendering', () => {
  let phone;
  let failingHook;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    failingHook = jest.spyOn(keepAwakeHook, 'useKeepAwakeOnFocus').mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    phone = await launchPhone();
    await phone.recordRun(new RunScript().moveTo(200, 0));
    await renderApp(phone);
  });

  afterEach(() => {
    failingHook.mockRestore();
    console.error.mockRestore();
  });

  test('the error screen says that the run is still open', () => {
    expect(screen.getByText('YOUR RUN IS STILL OPEN')).toBeOnTheScreen();
  });

  test('the recording continues until FINISH AND SAVE', async () => {
    await performAction(() => phone.playScript(new RunScript(200, 0).moveTo(600, 0)));

    await pressControl('FINISH AND SAVE');

    expect(getLibrary(phone).lifetimeM).toBeCloseTo(600, -1);
  });

  test('TRY AGAIN returns to the run', async () => {
    failingHook.mockRestore();

    await pressControl('TRY AGAIN');

    expect(screen.getByRole('button', { name: 'PAUSE' })).toBeOnTheScreen();
  });
});
