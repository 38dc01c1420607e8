import { RunScript } from '../../dev/synthetic/RunScript';
import { performAction, pressControl, renderApp } from './renderApp';
import { playScript, startRun } from './runFlow';

export function moveEast(devices, fromM, toM) {
  return playScript(devices.phone, new RunScript(fromM, 0).moveTo(toM, 0, 5));
}

export function setLinkStatus(devices, status) {
  return performAction(() => devices.setLinkStatus(status));
}

export function pressOnWatch(devices, command) {
  return performAction(() => devices.watch.pressCommand(command));
}

export async function saveOnWatch(devices) {
  await pressOnWatch(devices, 'finish');
  await performAction(() => devices.watch.saveRun());
}

/** Opens the app, starts a free run and runs 100 m. */
export async function startOnPhone(devices) {
  await renderApp(devices.phone);
  await startRun(devices.phone);
  await moveEast(devices, 0, 100);
}

/** Starts a run on the watch, follows it on the phone and runs 100 m. */
export async function startOnWatch(devices, routeId = undefined) {
  await renderApp(devices.phone);
  await performAction(() => devices.watch.startRun(routeId));
  await pressControl('RUN IN PROGRESS ON WATCH');
  await moveEast(devices, 0, 100);
}
