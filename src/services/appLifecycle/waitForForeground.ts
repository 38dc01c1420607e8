import type { AppLifecycle } from './AppLifecycle';

/** Resolves at once when the app is in the foreground. */
export async function waitForForeground(appLifecycle: AppLifecycle): Promise<void> {
  if (appLifecycle.isInForeground()) return;
  await new Promise<void>((resolve) => {
    const removeListener = appLifecycle.addListener(() => {
      if (!appLifecycle.isInForeground()) return;
      removeListener();
      resolve();
    });
  });
}
