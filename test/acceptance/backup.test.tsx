import { screen } from '@testing-library/react-native';
import { BACKUP_V1 } from '../fixtures/import/importFixtures';
import { createRun } from '../support/factories';
import { launchPhone } from '../support/launchPhone';
import { pressControl } from '../support/renderApp';
import { openTab } from '../support/reviewFlow';

test('the banner of a restore names health export and the strap', async () => {
  const phone = await launchPhone();
  phone.services.files.singleSelection = { name: 'backup.jsonl', content: BACKUP_V1 };
  await openTab(phone, 'SETTINGS');

  await pressControl(/^RESTORE/);

  expect(await screen.findByText(/HEALTH EXPORT IS OFF.*STRAP MUST BE PAIRED/)).toBeOnTheScreen();
});

test('a backup that lacks a run is called incomplete', async () => {
  const phone = await launchPhone();
  await phone.runtime.library.saveRun(createRun());
  await phone.services.keyValueStore.setItem('samples/run-1/phone/0', '{');
  await openTab(phone, 'SETTINGS');

  await pressControl(/^BACK UP/);

  expect(await screen.findByText('BACKUP INCOMPLETE')).toBeOnTheScreen();
});
