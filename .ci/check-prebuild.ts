// Generates the native projects in a temporary copy, and checks what would be built from them.
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // "Connect to create a link"
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE', // expo-screen-capture uses it as it loads
  'android.permission.INTERNET',
  'android.permission.NFC',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders survive a restart
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT', // Biometrics on Android 8
  'android.permission.VIBRATE',
  'android.permission.WRITE_CALENDAR',
];
const IOS_USAGE_DESCRIPTIONS = [
  'NFCReaderUsageDescription',
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription', // Before iOS 17
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription', // expo-dev-client strips it from a release
  'NSPhotoLibraryUsageDescription',
];
const IOS_ENTITLEMENTS = ['com.apple.developer.nfc.readersession.formats'];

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

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

interface XcodeTarget {
  buildPhases: { comment: string }[];
  fileSystemSynchronizedGroups: { comment: string }[];
}

function read(file: string): string {
  return readFileSync(path.join(copy, file), 'utf8');
}

function allMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, match]) => match).sort();
}

function xcodeTarget(name: string): { phases: string[]; folders: string[] } {
  const target: XcodeTarget = IOSConfig.XcodeUtils.getPbxproj(copy).pbxTargetByName(name);
  assert.ok(target, `The Xcode project has no target named ${name}.`);
  return {
    phases: target.buildPhases.map(({ comment }) => comment),
    folders: target.fileSystemSynchronizedGroups.map(({ comment }) => comment),
  };
}

/** The folders of the Expo modules and the React Native libraries that Gradle will build. */
function linkedAndroidLibraries(): string[] {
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

function readManifests(folders: string[]): Promise<Manifest[]> {
  const files = folders.map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'));
  return Promise.all(
    files
      .filter(existsSync)
      .map(async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest),
  );
}

describe('expo prebuild', () => {
  let libraries: string[];
  let manifests: Manifest[];

  before(async () => {
    for (const name of SOURCES) {
      cpSync(path.join(repository, name), path.join(copy, name), { recursive: true });
    }
    symlinkSync(path.join(repository, 'node_modules'), path.join(copy, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: copy, stdio: 'pipe' });

    libraries = linkedAndroidLibraries();
    manifests = await readManifests([path.join(copy, 'android/app'), ...libraries]);
  });
  after(() => rmSync(copy, { recursive: true }));

  it('compiles the intents and the inline modules into the iOS app', () => {
    assert.deepEqual(xcodeTarget('Stampfold').folders, ['intents', 'native']);
  });

  it('shares the summary’s Swift types between the watch and the intents', () => {
    const project = read('ios/Stampfold.xcodeproj/project.pbxproj');
    assert.deepEqual(allMatches(project, /_shared\/(\w+)\.swift/g), ['DocumentSummary', 'Expiry']);
  });

  it('builds the watch app and embeds it', () => {
    assert.deepEqual(xcodeTarget('StampfoldWatch').folders, ['watch']);
    assert.ok(xcodeTarget('Stampfold').phases.includes('Embed Watch Content'));
  });

  it('gives the iOS icon its quick actions', () => {
    const type = /UIApplicationShortcutItemType<\/key>\s*<string>(\w+)/g;
    assert.deepEqual(allMatches(read('ios/Stampfold/Info.plist'), type), ['next', 'scan']);
  });

  it('has exactly the listed usage descriptions', () => {
    const keys = allMatches(read('ios/Stampfold/Info.plist'), /<key>(\w+UsageDescription)</g);
    assert.deepEqual(keys, IOS_USAGE_DESCRIPTIONS);
  });

  it('has exactly the listed entitlements', () => {
    const keys = allMatches(read('ios/Stampfold/Stampfold.entitlements'), /<key>(.+?)</g);
    assert.deepEqual(keys, IOS_ENTITLEMENTS);
  });

  it('has exactly the listed Android permissions, once the libraries’ are merged in', () => {
    const entries = manifests.flatMap((manifest) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ]);
    const asked = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

    assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);
  });

  it('requires no camera or NFC of an Android device', () => {
    const features = manifests.flatMap((manifest) => manifest['uses-feature'] ?? []);
    const names = features.map(({ $ }) => $['android:name']);

    assert.ok(features.every(({ $ }) => $['android:required'] === 'false'));
    for (const implied of ['camera', 'camera.autofocus', 'nfc']) {
      assert.ok(
        names.includes(`android.hardware.${implied}`),
        `${implied} is not marked optional.`,
      );
    }
  });

  it('requires no camera or NFC of an iOS device', () => {
    const onlyArm64 =
      /UIRequiredDeviceCapabilities<\/key>\s*<array>\s*<string>arm64\S+\s*<\/array>/;
    assert.match(read('ios/Stampfold/Info.plist'), onlyArm64);
  });

  it('names the shortcuts in the main activity', () => {
    const entry = /<activity .*"android.app.shortcuts" [^>]*"@xml\/shortcuts".*<\/activity>/s;
    assert.match(read('android/app/src/main/AndroidManifest.xml'), entry);
  });

  it('writes well-formed shortcuts and capabilities for this package', async () => {
    const shortcuts = read('android/app/src/main/res/xml/shortcuts.xml');

    await assert.doesNotReject(XML.parseXMLAsync(shortcuts));
    assert.deepEqual(allMatches(shortcuts, /shortcutId="(\w+)"/g), ['expiry', 'next', 'scan']);
    assert.deepEqual(allMatches(shortcuts, /<capability\s+android:name="[\w.]+\.(\w+)"/g), [
      'CHECK_EXPIRY',
      'GET_THING',
      'OPEN_APP_FEATURE',
    ]);
    assert.doesNotMatch(shortcuts, /applicationId/);
  });

  it('writes every resource that the shortcuts refer to', () => {
    const shortcuts = read('android/app/src/main/res/xml/shortcuts.xml');
    const words = read('android/app/src/main/res/values/shortcut_words.xml');

    assert.deepEqual(
      allMatches(shortcuts, /"@(?:string|array)\/(\w+)"/g),
      allMatches(words, / name="(\w+)"/g),
    );
    for (const icon of allMatches(shortcuts, /"@(drawable\/\w+)"/g)) {
      assert.match(read(`android/app/src/main/res/${icon}.xml`), /^<vector/);
    }
  });

  it('leaves the watch library out of the Android build', () => {
    assert.ok(!libraries.some((folder) => folder.includes('watch-connectivity')));
  });

  it('turns SQLCipher on for both platforms', () => {
    assert.match(read('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
    assert.match(read('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
  });

  it('turns Android’s backup off', () => {
    assert.match(read('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
  });
});
