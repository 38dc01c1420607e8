import { screen } from '@testing-library/react-native';
import { createRun } from '../support/factories';
import { flushPromises, launchPhone, restartPhone } from '../support/launchPhone';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { finishAndSave } from '../support/runFlow';
import { RunScript } from '../../dev/synthetic/RunScript';

let phone;

async function launchWithLifetime(distanceM) {
  phone = await launchPhone();
  await phone.runtime.library.saveRun(createRun({ distanceM }));
  await flushPromises();
  phone = await restartPhone(phone);
}

const getProfile = () => phone.runtime.profileStore.getState().profile;

describe('at 4.97 km', () => {
  beforeEach(async () => {
    await launchWithLifetime(4970);
    await renderApp(phone);
  });

  test('the distance reads short of level 2', () => {
    expect(screen.getByText('4.97 / 5.00 KM')).toBeOnTheScreen();
  });

  test('the bar is not full', () => {
    expect(screen.getByLabelText('Progress to level 2')).toHaveAccessibilityValue({ now: 99 });
  });

  test('the last metres do not read as zero', async () => {
    await pressControl(/Level 1/);

    expect(screen.getByText('0.03 KM TO GO')).toBeOnTheScreen();
  });
});

describe('the Level screen at 21 km', () => {
  beforeEach(async () => {
    await launchWithLifetime(21_000);
    await renderApp(phone);
    await pressControl(/Level 3/);
  });

  test('shows the next threshold', () => {
    expect(screen.getByLabelText('LEVEL 4 AT 45.0 KM')).toBeOnTheScreen();
  });

  test('locks the items of higher levels', () => {
    expect(screen.getByRole('button', { name: 'SHADES, locked until level 5' })).toBeDisabled();
  });

  test('EQUIP stores the item', async () => {
    await pressControl('EQUIP SNEAKERS');
    phone = await restartPhone(phone);

    expect(getProfile().equippedItemId).toBe('sneakers');
  });

  test('keeps items unlocked after the runs are deleted', async () => {
    await performAction(() => phone.runtime.library.deleteRun('run-1'));

    expect(screen.getByText('LEVEL 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'EQUIP SNEAKERS' })).toBeEnabled();
  });
});

describe('a save that passes 5 km', () => {
  beforeEach(async () => {
    await launchWithLifetime(4900);
    await phone.recordRun(new RunScript().moveTo(200, 0));
    await renderApp(phone);
    await finishAndSave();
  });

  test('shows the unlocked item', () => {
    expect(screen.getByText('HEADBAND UNLOCKED')).toBeOnTheScreen();
  });

  test('offers to equip it', async () => {
    await pressControl('EQUIP HEADBAND');

    expect(getProfile().equippedItemId).toBe('headband');
  });

  test('shows no level-up once the run is deleted', async () => {
    await pressControl('DELETE');
    await pressControl('DELETE RUN');

    expect(screen.getByText('LEVEL 1')).toBeOnTheScreen();
    expect(screen.queryByText('LEVEL UP!')).toBeNull();
  });
});
