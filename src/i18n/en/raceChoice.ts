export const raceChoice = {} as const;
