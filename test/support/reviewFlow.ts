import { fireEvent, screen } from '@testing-library/react-native';
import { RunScript } from '../../dev/synthetic/RunScript';
import { createRun } from './factories';
import { pressControl, renderApp } from './renderApp';
import { holdControl } from './runFlow';

const DAY_MS = 86_400_000;

/** Heads east from the origin at an even pace. */
export function createStraightRun(distanceM, durationS) {
  return new RunScript().moveTo(distanceM, 0, distanceM / durationS);
}

/** Records and saves a run on the day after the previous one. */
export async function saveRun(phone, script, request = { mode: 'free' }, options = {}) {
  const { clock } = phone.services;
  clock.setTime(clock.now() + DAY_MS);
  await phone.recordRun(script, request, options);
  return phone.saveRun();
}

export function saveRace(phone, route, script, ghostChoice = { kind: 'best' }) {
  return saveRun(phone, script, { mode: 'ghost', routeId: route.id, ghostChoice });
}

/** Records script before the screens are mounted, which is faster, and then holds FINISH. */
export async function openFinish(phone, script, request = { mode: 'free' }, options = {}) {
  await phone.recordRun(script, request, options);
  await renderApp(phone);
  await holdControl('FINISH');
}

export async function openTab(phone, name) {
  await renderApp(phone);
  await pressControl(name, 'tab');
}

/** name matches the run's row in History. */
export async function openRunDetail(phone, name = /FREE RUN/) {
  await openTab(phone, 'HISTORY');
  await pressControl(name);
}

/** Stores one run from the factory and opens it. */
export async function openSavedRun(phone, overrides = {}) {
  await phone.runtime.library.saveRun(createRun(overrides));
  await openRunDetail(phone, /13 MAY · /);
}

export async function openRouteDetail(phone, name = /^Park Loop/) {
  await openTab(phone, 'ROUTES');
  await pressControl(name);
}

export async function submitRouteName(name) {
  fireEvent.changeText(screen.getByLabelText('ROUTE NAME'), name);
  await pressControl('SAVE');
}

/** Returns the matching accessibility labels in the order of the screen. */
export function getLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel);
}

/** Returns an array that receives a run's id each time that its samples are read. */
export function trackSampleReads(phone) {
  const runIds = [];
  phone.services.keyValueStore.onRead = (key) => {
    const [table, runId, , chunkIndex] = key.split('/');
    if (table === 'samples' && chunkIndex === '0') runIds.push(runId);
  };
  return runIds;
}

export function failNextWrite(phone) {
  phone.services.keyValueStore.onWrite = jest.fn().mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
}

export function failSampleReads(phone, runId) {
  phone.services.keyValueStore.onRead = (key) => {
    if (key.startsWith(`samples/${runId}/`)) throw new Error('disk I/O error');
  };
}
