import type { WatchLink } from '../WatchLink';

export declare const nativeWatchLink: WatchLink;
