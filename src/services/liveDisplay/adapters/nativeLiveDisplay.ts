import { requireNativeModule } from 'expo';
import type { LiveDisplay } from '../LiveDisplay';

/** Implemented in modules/live-display. */
interface LiveDisplayModule {
  showContent(contentJson: string): Promise<void>;
  endDisplay(): Promise<void>;
  addListener(eventName: 'onTick', listener: () => void): unknown;
}

const nativeModule = requireNativeModule<LiveDisplayModule>('LiveDisplay');

export const nativeLiveDisplay: LiveDisplay = {
  // JSON lets Swift decode straight into the Live Activity's Codable state.
  showContent: (content) => nativeModule.showContent(JSON.stringify(content)),
  endDisplay: () => nativeModule.endDisplay(),
  addTickListener: (onTick) => {
    nativeModule.addListener('onTick', onTick);
  },
};
