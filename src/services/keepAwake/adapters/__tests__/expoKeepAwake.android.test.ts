import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { expoKeepAwake } from '../expoKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let activity;

// Follows ExpoKeepAwakeManager.kt.
beforeEach(() => {
  const tags = new Set();
  activity = { keepsScreenOn: false };

  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    if (tags.size === 0) activity.keepsScreenOn = true;
    tags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => {
    if (activity === null) throw new Error('The current activity is no longer available');
    if (tags.delete(tag) && tags.size === 0) activity.keepsScreenOn = false;
  });
});

test('keeps the screen on in an activity that replaces a destroyed one', async () => {
  await expoKeepAwake.activate();
  activity = null;
  await Promise.allSettled([expoKeepAwake.deactivate()]);
  activity = { keepsScreenOn: false };

  await expoKeepAwake.activate();

  expect(activity.keepsScreenOn).toBe(true);
});

test('deactivate cancels an activation that is still pending', async () => {
  await Promise.all([expoKeepAwake.activate(), expoKeepAwake.deactivate()]);

  expect(activity.keepsScreenOn).toBe(false);
});
