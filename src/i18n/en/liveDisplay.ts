export const liveDisplay = {} as const;
