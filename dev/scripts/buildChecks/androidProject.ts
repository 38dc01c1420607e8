import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { queryAutolinking, readProjectFile, type NativeProject } from './nativeProject';

const { Manifest, Properties } = AndroidConfig;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface PermissionAttributes {
  'android:name': string;
  'android:maxSdkVersion'?: string;
  'android:usesPermissionFlags'?: string;
  'tools:node'?: string;
}

interface GradleProject {
  sourceDir: string;
  /** The classes that supply life cycle listeners. */
  packages: string[];
  modules: { classifier: string }[];
}

interface LinkedReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function listExpoProjects(project: NativeProject): GradleProject[] {
  type Linking = { modules: { projects: GradleProject[] }[] };
  const { modules } = queryAutolinking<Linking>(project, 'resolve', 'android');
  return modules.flatMap(({ projects }) => projects);
}

/** Returns the Gradle project directory of each autolinked library and local module. */
function listLinkedDirectories(project: NativeProject): string[] {
  const { dependencies } = queryAutolinking<LinkedReactNativeModules>(
    project,
    'react-native-config',
    'android',
  );
  return [
    ...listExpoProjects(project),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Returns the qualified name of each Kotlin or Java class that Expo instantiates. */
export function listLinkedClassNames(project: NativeProject): string[] {
  return listExpoProjects(project).flatMap(({ packages, modules }) => [
    ...packages,
    ...modules.map(({ classifier }) => classifier),
  ]);
}

export function isLinked(project: NativeProject, pathFragment: string): boolean {
  return listLinkedDirectories(project).some((directory) => directory.includes(pathFragment));
}

export function readAppManifest(project: NativeProject): Promise<AndroidManifest> {
  return Manifest.readAndroidManifestAsync(join(project.directory, 'android/app', MANIFEST_PATH));
}

/** A build script can select another manifest. Gradle treats one that does not exist as empty. */
function findManifestPath(directory: string): string {
  const buildScript = readdirSync(directory)
    .filter((fileName) => fileName.startsWith('build.gradle'))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
    .join('\n');
  const selectedPath = /manifest\.srcFile\W+?["'](.+?)["']/.exec(buildScript)?.[1];
  return join(directory, selectedPath ?? MANIFEST_PATH);
}

function readLibraryManifests(project: NativeProject): Promise<AndroidManifest[]> {
  const paths = listLinkedDirectories(project).map(findManifestPath);
  return Promise.all(paths.filter(existsSync).map(Manifest.readAndroidManifestAsync));
}

export function listPermissions({ manifest }: AndroidManifest): PermissionAttributes[] {
  return [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []]
    .flat()
    .map((element) => element.$);
}

function formatPermission(permission: PermissionAttributes): string {
  const name = permission['android:name'].replace('android.permission.', '');
  const maxSdkVersion = permission['android:maxSdkVersion'];
  return maxSdkVersion === undefined ? name : `${name} up to API ${maxSdkVersion}`;
}

/** Approximates Gradle's manifest merger. Manifests inside Maven artifacts are not included. */
export async function listMergedPermissions(project: NativeProject): Promise<string[]> {
  const appPermissions = listPermissions(await readAppManifest(project));
  const libraryPermissions = (await readLibraryManifests(project)).flatMap(listPermissions);
  const blockedNames = appPermissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  return [...appPermissions, ...libraryPermissions]
    .filter((permission) => !blockedNames.includes(permission['android:name']))
    .map(formatPermission);
}

export function readGradleProperty(project: NativeProject, key: string): string | undefined {
  return Properties.parsePropertiesFile(readProjectFile(project, 'android/gradle.properties'))
    .filter((item) => item.type === 'property')
    .find((property) => property.key === key)?.value;
}
