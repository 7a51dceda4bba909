import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SOURCES = [
  'package.json',
  'app.config.ts',
  'assets',
  'intents',
  'native',
  'plugins',
  'src',
  'targets',
];
const repository = path.resolve(__dirname, '..');
const copy = mkdtempSync(path.join(tmpdir(), 'stampfold-prebuild-'));

export type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

interface XcodeTarget {
  buildPhases: { comment: string }[];
  fileSystemSynchronizedGroups: { comment: string }[];
}

export function generateProjects(): void {
  for (const name of SOURCES) {
    cpSync(path.join(repository, name), path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.join(repository, 'node_modules'), path.join(copy, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: copy, stdio: 'pipe' });
}

export function removeProjects(): void {
  rmSync(copy, { recursive: true });
}

export function read(file: string): string {
  return readFileSync(path.join(copy, file), 'utf8');
}

export function allMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, match]) => match).sort();
}

export function xcodeTarget(name: string): { phases: string[]; folders: string[] } {
  const target: XcodeTarget = IOSConfig.XcodeUtils.getPbxproj(copy).pbxTargetByName(name);
  assert.ok(target, `The Xcode project has no target named ${name}.`);
  return {
    phases: target.buildPhases.map(({ comment }) => comment),
    folders: target.fileSystemSynchronizedGroups.map(({ comment }) => comment),
  };
}

/** What autolinking says of the Expo modules and the React Native libraries, as JSON. */
function autolinking(platform: 'android' | 'ios'): string {
  const ask = (command: string): string =>
    execFileSync('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json'], {
      cwd: repository,
      encoding: 'utf8',
    });
  return ask('resolve') + ask('react-native-config');
}

/** The folders of the libraries that Gradle will build. */
export function linkedAndroidLibraries(): string[] {
  const folders = allMatches(autolinking('android'), /"sourceDir":"([^"]+)"/g);
  return folders.filter((folder) => folder.includes('node_modules'));
}

/** The text of each linked library's podspec, which names the pods that it brings along. */
export function linkedPodspecs(): string[] {
  const json = autolinking('ios');
  const expoPods = [...json.matchAll(/"podName":"([^"]+)","podspecDir":"([^"]+)"/g)];
  return [
    ...expoPods.map(([, name, folder]) => path.join(folder, `${name}.podspec`)),
    ...allMatches(json, /"podspecPath":"([^"]+)"/g),
  ].map((file) => readFileSync(file, 'utf8'));
}

/** The app's, and those of these libraries. */
export function readManifests(libraries: string[]): Promise<Manifest[]> {
  const folders = [path.join(copy, 'android/app'), ...libraries];
  const files = folders.map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'));
  return Promise.all(
    files
      .filter(existsSync)
      .map(async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest),
  );
}
