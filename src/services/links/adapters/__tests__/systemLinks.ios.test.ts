import { Linking } from 'react-native';
import { flushPromises } from '../../../../../test/support/launchPhone';
import { systemLinks } from '../systemLinks';

const FILE_URL = 'file:///Inbox/run.gpx';

test('delivers the launch URL only to the first listener whose prefix matches', async () => {
  Linking.getInitialURL.mockResolvedValue(FILE_URL);

  const listeners = ['pacegeist://', 'file://', 'file://'].map((prefix) => {
    const onUrl = jest.fn();
    systemLinks.addUrlListener(prefix, { onUrl, onError: jest.fn() });
    return onUrl;
  });
  await flushPromises();

  expect(listeners.map((onUrl) => onUrl.mock.calls)).toEqual([[], [[FILE_URL]], []]);
});

test('delivers each later URL that matches, even a repeated one', () => {
  const onUrl = jest.fn();
  systemLinks.addUrlListener('file://', { onUrl, onError: jest.fn() });
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  for (const url of [FILE_URL, 'pacegeist://privacy', FILE_URL]) emitEvent({ url });

  expect(onUrl.mock.calls).toEqual([[FILE_URL], [FILE_URL]]);
});
