import type { FileService } from '../services/files/FileService';
import type { RouteRecord } from '../types/route';
import type { Run } from '../types/run';
import { formatRunDate } from '../utils/formatDate';
import { createFileName } from './fileNames';
import { writeRouteGpx, writeRunGpx } from './formats/writeGpx';

export async function shareRunGpx(files: FileService, run: Run): Promise<void> {
  const title = `${run.name ?? ''} ${formatRunDate(run)}`;
  const file = files.createOutputFile('gpx', createFileName(title, 'gpx'));
  writeRunGpx(run, (text) => file.appendText(text));
  await file.openShareSheet();
}

export async function shareRouteGpx(files: FileService, route: RouteRecord): Promise<void> {
  const file = files.createOutputFile('gpx', createFileName(route.name, 'gpx'));
  writeRouteGpx(route, (text) => file.appendText(text));
  await file.openShareSheet();
}
