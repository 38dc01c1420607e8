import { startWatchApp } from '@kingstinct/react-native-healthkit';
import { Directory, File, Paths } from 'expo-file-system';
import * as connectivity from 'react-native-watch-connectivity';
import { flushPromises } from '../../../../../test/support/launchPhone';
import { nativeWatchLink } from '../nativeWatchLink';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  startWatchApp: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  getReachability: jest.fn(),
  sendMessage: jest.fn(),
  startFileTransfer: jest.fn(),
  watchEvents: { on: jest.fn() },
}));

const listener = { onStatus: jest.fn(), onMessage: jest.fn(), onError: jest.fn() };

function setSession(isPaired, isInstalled, isReachable) {
  connectivity.getIsPaired.mockResolvedValue(isPaired);
  connectivity.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
  connectivity.getReachability.mockResolvedValue(isReachable);
}

async function emitEvent(eventName, payload) {
  const [, callback] = connectivity.watchEvents.on.mock.calls.find(([name]) => name === eventName);
  callback(payload);
  await flushPromises();
}

function writeReceivedFile(text) {
  const directory = new Directory(Paths.document, 'FilesReceived');
  directory.create({ idempotent: true });
  const file = new File(directory, `${text}.json`);
  file.write(text);
  return file;
}

async function sendFile(text) {
  await nativeWatchLink.sendFile(text);
  return new File(connectivity.startFileTransfer.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  nativeWatchLink.deleteFiles();
  listener.onMessage.mockResolvedValue(undefined);
  setSession(true, true, true);
});

test.each([
  ['paired', [false, false, false], 'unpaired'],
  ['installed', [true, false, false], 'notInstalled'],
  ['reachability', [true, true, false], 'unreachable'],
])('reports the status again after a %s event', async (eventName, session, expectedStatus) => {
  await nativeWatchLink.connect(listener);
  setSession(...session);
  await emitEvent(eventName);
  expect(listener.onStatus.mock.calls).toEqual([['reachable'], [expectedStatus]]);
});

test('reports the status of a session that activates after connect', async () => {
  setSession(false, false, false);
  await nativeWatchLink.connect(listener);
  setSession(true, true, false);
  await jest.runOnlyPendingTimersAsync();
  expect(listener.onStatus).toHaveBeenLastCalledWith('unreachable');
});

test('attaches every listener before its first await', async () => {
  const connection = nativeWatchLink.connect(listener);
  const listenerCount = connectivity.watchEvents.on.mock.calls.length;
  await connection;
  expect(connectivity.watchEvents.on).toHaveBeenCalledTimes(listenerCount);
});

test('sends and receives a message as one string field', async () => {
  connectivity.sendMessage.mockImplementation((_, onReply) => onReply({}));
  await nativeWatchLink.connect(listener);
  await nativeWatchLink.sendMessage('sent');
  await emitEvent('message', { json: 'received' });
  expect(connectivity.sendMessage.mock.lastCall[0]).toEqual({ json: 'sent' });
  expect(listener.onMessage.mock.calls).toEqual([['received']]);
});

test('rejects when a message cannot be sent', async () => {
  connectivity.sendMessage.mockImplementation((_, __, onError) => onError(new Error('7007')));
  await expect(nativeWatchLink.sendMessage('sent')).rejects.toThrow('7007');
});

test('delivers the files from before the launch and each new file once', async () => {
  writeReceivedFile('earlier');
  await nativeWatchLink.connect(listener);
  writeReceivedFile('later');
  await Promise.all([emitEvent('file-received'), emitEvent('file-received')]);
  expect(listener.onMessage.mock.calls).toEqual([['earlier'], ['later']]);
});

test('keeps a received file until the listener has handled it', async () => {
  await nativeWatchLink.connect(listener);
  let finishHandling;
  listener.onMessage.mockReturnValue(new Promise((resolve) => (finishHandling = resolve)));
  const file = writeReceivedFile('run');
  await emitEvent('file-received');
  expect(file.exists).toBe(true);
  finishHandling();
  await flushPromises();
  expect(file.exists).toBe(false);
});

test('transfers each file under a new name, and deletes it when its transfer ends', async () => {
  await nativeWatchLink.connect(listener);
  const [endedFile, pendingFile] = [await sendFile('first'), await sendFile('second')];
  await emitEvent('file', { uri: endedFile.uri, endTime: new Date() });
  await emitEvent('file', { uri: pendingFile.uri, endTime: null });
  expect(endedFile.exists).toBe(false);
  expect(await pendingFile.text()).toBe('second');
});

test('deletes received and outgoing files', async () => {
  const files = [writeReceivedFile('run'), await sendFile('route')];
  nativeWatchLink.deleteFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

test('launches the watch app for an outdoor run', async () => {
  await nativeWatchLink.launchWatchApp();
  expect(startWatchApp.mock.calls).toEqual([[{ activityType: 37, locationType: 3 }]]);
});
