import { screen } from '@testing-library/react-native';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';

describe('when storage cannot be opened at the first try', () => {
  beforeEach(async () => {
    const keyValueStore = new MemoryKeyValueStore();
    jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
    await renderApp(await launchPhone({ keyValueStore }));
  });

  test('the app says so', () => {
    expect(screen.getByText(/YOUR DATA COULD NOT BE OPENED/)).toBeOnTheScreen();
  });

  test('TRY AGAIN opens Home', async () => {
    await pressControl('TRY AGAIN');

    expect(screen.getByRole('tab', { name: 'HOME', selected: true })).toBeOnTheScreen();
  });
});

describe('when one value can never be read', () => {
  beforeEach(async () => {
    const keyValueStore = new MemoryKeyValueStore({ 'routes/0': '' });
    keyValueStore.onRead = () => {
      throw new Error('I/O error');
    };
    await renderApp(await launchPhone({ keyValueStore }));
  });

  test('OPEN ANYWAY is not offered before a retry', () => {
    expect(screen.queryByText('OPEN ANYWAY')).toBeNull();
  });

  test('OPEN ANYWAY opens Home with a warning', async () => {
    await pressControl('TRY AGAIN');
    await pressControl('OPEN ANYWAY');

    expect(screen.getByText('SOME SAVED DATA COULD NOT BE READ')).toBeOnTheScreen();
  });
});
