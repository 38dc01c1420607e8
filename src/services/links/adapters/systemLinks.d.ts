import type { Links } from '../Links';

/** React Native's Linking on iOS, and modules/intent-links on Android. */
export declare const systemLinks: Links;
