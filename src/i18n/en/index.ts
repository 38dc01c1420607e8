import { app } from './app';
import { backup } from './backup';
import { common } from './common';
import { cues } from './cues';
import { finish } from './finish';
import { health } from './health';
import { history } from './history';
import { home } from './home';
import { importExport } from './importExport';
import { level } from './level';
import { liveDisplay } from './liveDisplay';
import { location } from './location';
import { preRun } from './preRun';
import { raceChoice } from './raceChoice';
import { records } from './records';
import { routes } from './routes';
import { run } from './run';
import { sensors } from './sensors';
import { settings } from './settings';
import { trim } from './trim';
import { watch } from './watch';

export const en = {
  app,
  backup,
  common,
  cues,
  finish,
  health,
  history,
  home,
  importExport,
  level,
  liveDisplay,
  location,
  preRun,
  raceChoice,
  records,
  routes,
  run,
  sensors,
  settings,
  trim,
  watch,
} as const;
