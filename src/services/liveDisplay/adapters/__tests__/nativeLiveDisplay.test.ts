import { requireNativeModule } from 'expo';
import { nativeLiveDisplay } from '../nativeLiveDisplay';

jest.mock('expo', () => {
  const modules = {
    LiveDisplay: { showContent: jest.fn(), endDisplay: jest.fn(), addListener: jest.fn() },
  };
  return { requireNativeModule: (name) => modules[name] };
});

const nativeModule = requireNativeModule('LiveDisplay');

beforeEach(() => jest.resetAllMocks());

test('showContent passes one JSON string that keeps null fields', async () => {
  await nativeLiveDisplay.showContent({ title: 'PARK LOOP', status: null });

  expect(nativeModule.showContent.mock.calls).toEqual([['{"title":"PARK LOOP","status":null}']]);
});

test('showContent rejects when the native call does', async () => {
  nativeModule.showContent.mockRejectedValue(new Error('Target is not foreground'));

  await expect(nativeLiveDisplay.showContent({})).rejects.toThrow('Target is not foreground');
});

test('endDisplay passes no arguments', async () => {
  await nativeLiveDisplay.endDisplay();

  expect(nativeModule.endDisplay.mock.calls).toEqual([[]]);
});

test('addTickListener subscribes to the onTick event', () => {
  const onTick = jest.fn();

  nativeLiveDisplay.addTickListener(onTick);

  expect(nativeModule.addListener.mock.calls).toEqual([['onTick', onTick]]);
});
