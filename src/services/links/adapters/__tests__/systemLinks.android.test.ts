import { AppState } from 'react-native';
import { intentLinksModule } from '../../../../../modules/intent-links';
import { flushPromises } from '../../../../../test/support/launchPhone';
import { systemLinks } from '../systemLinks';

jest.mock('../../../../../modules/intent-links', () => ({
  intentLinksModule: { takeUrl: jest.fn(async () => null) },
}));

const FILE_URL = 'content://downloads/1';

async function addListener() {
  const onUrl = jest.fn();
  systemLinks.addUrlListener('content://', { onUrl, onError: jest.fn() });
  await flushPromises();
  return onUrl;
}

test('delivers a pending URL to a new listener', async () => {
  intentLinksModule.takeUrl.mockResolvedValueOnce(FILE_URL);

  expect((await addListener()).mock.calls).toEqual([[FILE_URL]]);
});

test('delivers the URL of an intent that resumes the activity', async () => {
  const onUrl = await addListener();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  intentLinksModule.takeUrl.mockResolvedValueOnce(FILE_URL);
  emitAppState('active');
  await flushPromises();

  expect(onUrl.mock.calls).toEqual([[FILE_URL]]);
});
