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

/** The folders of the Expo modules and the React Native libraries that Gradle will build. */
export function linkedAndroidLibraries(): string[] {
  return ['resolve', 'react-native-config'].flatMap((command) => {
    const json = execFileSync(
      'npx',
      ['expo-modules-autolinking', command, '--platform', 'android', '--json'],
      { cwd: repository, encoding: 'utf8' },
    );
    return allMatches(json, /"sourceDir":"([^"]+)"/g).filter((folder) =>
      folder.includes('node_modules'),
    );
  });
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
