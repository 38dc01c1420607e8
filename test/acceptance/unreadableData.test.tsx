import { screen } from '@testing-library/react-native';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import { launchPhone } from '../support/launchPhone';
import { openTab } from '../support/reviewFlow';

test.each([
  ['HOME', 'runs/0'],
  ['HISTORY', 'runs/0'],
  ['ROUTES', 'routes/0'],
])('%s reports an unreadable %s instead of looking like a fresh install', async (tab, key) => {
  await openTab(await launchPhone({ keyValueStore: new MemoryKeyValueStore({ [key]: '{' }) }), tab);

  expect(screen.getByText('SOME SAVED DATA COULD NOT BE READ')).toBeOnTheScreen();
  expect(screen.queryByText(/^NO (RUNS|ROUTES)/)).toBeNull();
});
