export const trim = {} as const;
