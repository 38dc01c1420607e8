import type { GridSize } from '../../utils/pixelLine';

export interface EncodedBitmap extends GridSize {
  /** One bit per pixel, row by row from the top left, most significant bit first. 1 is dark. */
  base64: string;
}

/**
 * Everything that the lock screen shows. The native code lays it out and formats nothing.
 * LiveDisplayAttributes.swift and LiveDisplayContent.kt read these fields by name.
 */
export interface LiveDisplayContent {
  title: string;
  /** A pause, a warning or the race result. It is emphasized over the title. */
  status: string | null;
  headline: string;
  detail: string;
  /** A few glyphs for the compact Dynamic Island. */
  compactText: string;
  /** The system counts up from this epoch time. Null during a pause. */
  timerStartMs: number | null;
  /** The moving time, for when the system timer is not running. */
  timeText: string;
  /** Replaces the status on iOS when updates stop arriving, as after a crash. */
  staleText: string;
  /** The name under which Android's settings list the notification. */
  channelName: string;
  icon: EncodedBitmap;
  trail: EncodedBitmap | null;
  strip: EncodedBitmap | null;
}

/** A Live Activity on iOS and an ongoing notification on Android. Calls must not overlap. */
export interface LiveDisplay {
  /** Starts or updates the display. Shows nothing when the system settings forbid it. */
  showContent(content: LiveDisplayContent): Promise<void>;
  /** Also ends a display that an earlier process left behind. */
  endDisplay(): Promise<void>;
  /** Android calls onTick every few seconds until endDisplay, even while JS timers are stopped. */
  addTickListener(onTick: () => void): void;
}
