import { createStraightRun, getLabels, saveRun } from './reviewFlow';

export const OFFER = / as an attempt of /;

/** Returns the state and race time of each offer on the screen, such as `COUNT 1:20`. */
export function getOffers() {
  return getLabels(OFFER).map((label) => label.split(' on ')[0]);
}

/** Saves one free run along the same 400 m for each duration. */
export async function saveMatchingRuns(phone, ...durationsS) {
  const runs = [];
  for (const durationS of durationsS) {
    runs.push(await saveRun(phone, createStraightRun(400, durationS)));
  }
  return runs;
}
