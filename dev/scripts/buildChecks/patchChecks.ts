import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  queryAutolinking,
  readProjectFile,
  type LinkingPlatform,
  type NativeChecks,
  type NativeProject,
} from './nativeProject';

const ASYNC_STORAGE_DIRECTORY = 'node_modules/@react-native-async-storage/async-storage';
const FILE_OPERATIONS_DIRECTORY =
  'node_modules/expo-file-system/android/src/main/java/expo/modules/filesystem/fsops';

const PATCHED_PATHS = {
  androidDatabase: `${ASYNC_STORAGE_DIRECTORY}/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java`,
  copyStrategy: `${FILE_OPERATIONS_DIRECTORY}/CopyMoveStrategy.kt`,
  copyUtilities: `${FILE_OPERATIONS_DIRECTORY}/Utilities.kt`,
  iosStorage: `${ASYNC_STORAGE_DIRECTORY}/ios/RNCAsyncStorage.mm`,
  locationService:
    'node_modules/expo-location/android/src/main/java/expo/modules/location/services/LocationTaskService.kt',
  speechModule:
    'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
  taskManagerModule:
    'node_modules/expo-task-manager/android/src/main/java/expo/modules/taskManager/TaskManagerModule.kt',
  taskService: 'node_modules/expo-task-manager/ios/EXTaskManager/EXTaskService.m',
};

const SOURCE_DIRECTORIES: Record<LinkingPlatform, string> = { android: 'android', apple: 'ios' };

interface Linking {
  configuration?: { buildFromSource: string[] };
}

/** Returns the installed file on one line, without its line comments. */
function readCode(project: NativeProject, name: keyof typeof PATCHED_PATHS): string {
  return readProjectFile(project, PATCHED_PATHS[name])
    .replace(/\/\/.*/g, '')
    .replace(/\s+/g, ' ');
}

function assertCode(
  project: NativeProject,
  name: keyof typeof PATCHED_PATHS,
  expectedCode: string,
): void {
  const message = `${PATCHED_PATHS[name]} does not contain "${expectedCode}"`;
  assert.ok(readCode(project, name).includes(expectedCode), message);
}

function listPatchedPackages(project: NativeProject, sourceDirectory: string): string[] {
  const pattern = new RegExp(`(?<=^\\+\\+\\+ b/node_modules/).+?(?=/${sourceDirectory}/)`, 'gm');
  return readdirSync(join(project.directory, 'patches')).flatMap(
    (fileName) => readProjectFile(project, `patches/${fileName}`).match(pattern) ?? [],
  );
}

function listSourceBuiltPackages(project: NativeProject, platform: LinkingPlatform): string[] {
  return (
    queryAutolinking<Linking>(project, 'resolve', platform).configuration?.buildFromSource ?? []
  );
}

/** Returns the patched packages that buildFromSource does not list. */
function listOmittedPackages(project: NativeProject, platform: LinkingPlatform): string[] {
  const sourceBuiltPackages = listSourceBuiltPackages(project, platform);
  return listPatchedPackages(project, SOURCE_DIRECTORIES[platform]).filter(
    (name) => !sourceBuiltPackages.includes(name),
  );
}

export const patchChecks: NativeChecks = {
  'Android compiles each patched library from source': (project) => {
    const precompiledPackages = listOmittedPackages(project, 'android').filter((name) =>
      existsSync(join(project.directory, 'node_modules', name, 'local-maven-repo')),
    );
    assert.deepEqual(precompiledPackages, []);
  },

  // Expo can supply an iOS binary even for a package that contains none.
  'iOS compiles each patched library from source': (project) => {
    assert.deepEqual(listOmittedPackages(project, 'apple'), []);
  },

  "Android keeps a copy inside its directory, whatever the source's name": (project) => {
    assertCode(project, 'copyStrategy', "source.fileName?.replace('/', '_')");
  },

  'Android copies a file that reports no size as a stream': (project) => {
    assertCode(project, 'copyUtilities', 'position += transferred } return size > 0');
  },

  'Android retries a failed open without deleting the database': (project) => {
    assertCode(project, 'androidDatabase', 'tries++) { try { mDb = getWritableDatabase();');
  },

  'Android keeps a database that SQLite reports as corrupt': (project) => {
    assertCode(project, 'androidDatabase', 'DATABASE_VERSION, corruptDatabase -> {});');
  },

  'Android reports a failed open to JavaScript': (project) => {
    assertCode(project, 'androidDatabase', 'lastSQLiteException); return false;');
  },

  'iOS reports a storage manifest that does not parse': (project) => {
    assertCode(project, 'iosStorage', 'if (!_manifest) { return RCTMakeError(');
  },

  'iOS keeps the key of a value that it fails to read': (project) => {
    assertCode(project, 'iosStorage', 'if (!*errorOut) { [_manifest removeObjectForKey:key];');
  },

  'Android stops a location service that is restarted after a process kill': (project) => {
    assertCode(
      project,
      'locationService',
      'if (flags != 0) { stop() } return START_REDELIVER_INTENT',
    );
  },

  'Android keeps the speech engine after the activity is destroyed': (project) => {
    assert.doesNotMatch(readCode(project, 'speechModule'), /OnActivityDestroys/);
  },

  "Android compiles the Gradle project that expo-task-manager's source depends on": (project) => {
    assert.ok(listSourceBuiltPackages(project, 'android').includes('unimodules-app-loader'));
  },

  'Android removes a finished task event on the main thread': (project) => {
    assertCode(project, 'taskManagerModule', 'appScopeKey, response) }.runOnQueue(Queues.MAIN)');
  },

  'iOS removes a finished task event on the main thread': (project) => {
    assertCode(project, 'taskService', 'dispatch_get_main_queue(), ^{ [self _removeEventWithId:');
  },

  'iOS unregisters the location task that it restores at launch': (project) => {
    assertCode(
      project,
      'taskService',
      '_restoreTasks]; for (NSString *appId in _tasks.allKeys) { [self unregisterAllTasksForAppId:',
    );
  },
};
