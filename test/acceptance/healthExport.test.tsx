import { screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { ScriptedHealthExporter } from '../fakes/ScriptedHealthExporter';
import { flushPromises, launchPhone, restartPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { finishAndSave, playScript, startRun } from '../support/runFlow';
import { captureSystemEvents } from '../support/systemEvents';

const SCRIPT = new RunScript().moveTo(0, 100);
const SWITCH_LABEL = 'Export new runs to your health app';
const EXPORT_LABEL = 'Export this run to your health app';
const RETRY_LABEL = 'Retry the health export';

const { returnToForeground } = captureSystemEvents();

let phone;
let healthExporter;

function getSwitch() {
  return screen.getByRole('switch', { name: SWITCH_LABEL });
}

async function openSettings() {
  await renderApp(phone);
  await pressControl('SETTINGS', 'tab');
}

async function saveRun({ isExportOn }) {
  await phone.runtime.healthStore.getState().setAutoExport(isExportOn);
  await phone.recordRun(SCRIPT);
  await phone.saveRun();
  await flushPromises();
}

async function openRunDetail() {
  await renderApp(phone);
  await pressControl('HISTORY', 'tab');
  await pressControl(/FREE RUN.*0\.10/i);
}

beforeEach(async () => {
  healthExporter = new ScriptedHealthExporter();
  phone = await launchPhone({ healthExporter });
});

describe('a run that is saved with export on and permission denied', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl(SWITCH_LABEL, 'switch');
    healthExporter.status = 'denied';
    await pressControl('HOME', 'tab');
    await startRun(phone);
    await playScript(phone, SCRIPT);
    await finishAndSave();
  });

  test('reads PERMISSION NEEDED', () => {
    expect(screen.getByText('PERMISSION NEEDED')).toBeVisible();
  });

  test('is in History', async () => {
    await pressControl('Back');
    await pressControl('HISTORY', 'tab');

    expect(screen.getByRole('button', { name: /FREE RUN.*0\.10/i })).toBeVisible();
  });

  test('turns export off', async () => {
    await pressControl('Back');
    await pressControl('SETTINGS', 'tab');

    expect(getSwitch()).not.toBeChecked();
  });
});

describe('Settings', () => {
  test('prompts only when export is turned on', async () => {
    await openSettings();
    expect(healthExporter.promptCount).toBe(0);

    await pressControl(SWITCH_LABEL, 'switch');

    expect(healthExporter.promptCount).toBe(1);
    expect(screen.getByText('PERMISSION GRANTED')).toBeVisible();
  });

  test('leaves export off after a refusal', async () => {
    healthExporter.promptAnswer = 'denied';
    await openSettings();

    await pressControl(SWITCH_LABEL, 'switch');

    expect(getSwitch()).not.toBeChecked();
  });

  test('links to the health app while permission is denied', async () => {
    healthExporter.status = 'denied';
    await openSettings();

    await pressControl('Open your health app');

    expect(healthExporter.openSettingsCount).toBe(1);
  });

  test('reads the permission again when it is reopened', async () => {
    healthExporter.status = 'denied';
    await openSettings();
    await pressControl('HOME', 'tab');

    healthExporter.status = 'granted';
    await pressControl('SETTINGS', 'tab');

    expect(screen.getByText('PERMISSION GRANTED')).toBeVisible();
  });

  test('has no switch on a phone with no health store', async () => {
    healthExporter.status = 'unavailable';

    await openSettings();

    expect(screen.getByText('NOT AVAILABLE')).toBeVisible();
    expect(screen.queryByRole('switch', { name: SWITCH_LABEL })).toBeNull();
  });
});

describe('Run detail', () => {
  test('exports a run on request while automatic export is off', async () => {
    await saveRun({ isExportOn: false });
    await openRunDetail();
    expect(screen.getByText('NOT EXPORTED')).toBeVisible();

    await pressControl(EXPORT_LABEL);

    expect(screen.getByText('EXPORTED')).toBeVisible();
    expect(healthExporter.runsById.size).toBe(1);
  });

  test('offers a retry after a timeout', async () => {
    healthExporter.outcome = 'hang';
    await saveRun({ isExportOn: true });
    await openRunDetail();
    expect(screen.getByText('EXPORTING')).toBeVisible();
    expect(screen.queryByRole('button', { name: RETRY_LABEL })).toBeNull();

    await performAction(() => phone.services.clock.advanceTime(30_000));
    expect(screen.getByText('FAILED – RETRY')).toBeVisible();

    healthExporter.outcome = 'succeed';
    await pressControl(RETRY_LABEL);
    expect(screen.getByText('EXPORTED')).toBeVisible();
  });

  test('shows an export that a restart interrupted as failed', async () => {
    healthExporter.outcome = 'hang';
    await saveRun({ isExportOn: true });

    phone = await restartPhone(phone);
    await openRunDetail();

    expect(screen.getByText('FAILED – RETRY')).toBeVisible();
    expect(screen.getByText('PACEGEIST CLOSED DURING THE EXPORT.')).toBeVisible();
  });

  test('does not stay EXPORTING when the result cannot be stored', async () => {
    healthExporter.outcome = 'hang';
    await saveRun({ isExportOn: true });
    await openRunDetail();

    phone.services.keyValueStore.onWrite = () => {
      throw new Error('database or disk is full');
    };
    await performAction(() => healthExporter.resumeExports());

    expect(screen.getByText('FAILED – RETRY')).toBeVisible();
  });
});

describe('a run that is saved while the health store is unavailable', () => {
  beforeEach(async () => {
    await phone.runtime.healthStore.getState().setAutoExport(true);
    healthExporter.status = 'unavailable';
    await phone.recordRun(SCRIPT);
    await phone.saveRun();
    await openRunDetail();
  });

  test('reads NOT AVAILABLE', () => {
    expect(screen.getByText('NOT AVAILABLE')).toBeVisible();
  });

  test('links to the installation of the health app', async () => {
    await pressControl('Install or update your health app');

    expect(healthExporter.openSettingsCount).toBe(1);
  });

  test('can be exported once the health store is back', async () => {
    healthExporter.status = 'granted';
    await returnToForeground();

    await pressControl(RETRY_LABEL);

    expect(screen.getByText('EXPORTED')).toBeVisible();
  });
});
