import type { WatchLink } from '../WatchLink';

function rejectAsUnsupported(): Promise<void> {
  return Promise.reject(new Error('Android cannot connect to an Apple Watch'));
}

export const nativeWatchLink: WatchLink = {
  connect: (listener) => Promise.resolve(listener.onStatus('unsupported')),
  sendMessage: rejectAsUnsupported,
  sendFile: rejectAsUnsupported,
  launchWatchApp: rejectAsUnsupported,
  deleteFiles: () => undefined,
};
