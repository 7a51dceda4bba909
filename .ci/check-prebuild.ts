// Generates the native projects in a temporary copy, and checks what would be built from them.
import { XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import {
  allMatches,
  generateProjects,
  linkedAndroidLibraries,
  linkedPodspecs,
  type Manifest,
  read,
  readManifests,
  removeProjects,
  xcodeTarget,
} from './nativeProjects';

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
  'NSMicrophoneUsageDescription', // vision-camera links the API
  'NSPhotoLibraryUsageDescription',
];
const IOS_ENTITLEMENTS = ['com.apple.developer.nfc.readersession.formats'];

describe('expo prebuild', () => {
  let libraries: string[];
  let manifests: Manifest[];

  before(async () => {
    generateProjects();
    libraries = linkedAndroidLibraries();
    manifests = await readManifests(libraries);
  });
  after(removeProjects);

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

  it('links both cameras into the iOS app, and no ML Kit', () => {
    const podspecs = linkedPodspecs();
    const isLinked = (pod: string): boolean => podspecs.some((text) => text.includes(pod));

    assert.deepEqual(['ExpoCamera', 'VisionCamera', 'MLKit'].filter(isLinked), [
      'ExpoCamera',
      'VisionCamera',
    ]);
  });

  it('removes the uploader of ML Kit’s reports from the Android build', () => {
    const removal = /<service android:name="[\w.]+\.TransportBackendDiscovery" tools:node="remove"/;
    assert.match(read('android/app/src/main/AndroidManifest.xml'), removal);
  });

  it('lets a release build be minified without the parts of ML Kit that are left out', () => {
    assert.match(read('android/app/proguard-rules.pro'), /^-dontwarn com\.google\.mlkit\.\*\*$/m);
  });

  it('leaves Translate and the models of other scripts out of the Android build', () => {
    const exclusion = /exclude group: 'com.google.mlkit', module: '(?:text-recognition-)?(\w+)'/g;
    assert.deepEqual(allMatches(read('android/app/build.gradle'), exclusion), [
      'chinese',
      'devanagari',
      'japanese',
      'korean',
      'translate',
    ]);
  });

  it('turns SQLCipher on for both platforms', () => {
    assert.match(read('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
    assert.match(read('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
  });

  it('turns Android’s cloud backup off', () => {
    assert.match(read('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
  });

  it('sends the wallet’s folder, and nothing else, to a new Android phone', () => {
    const rules = read('android/app/src/main/res/xml/wallet_transfer.xml');

    assert.match(
      read('android/app/src/main/AndroidManifest.xml'),
      /dataExtractionRules="@xml\/wallet_transfer"/,
    );
    assert.match(
      rules,
      /<device-transfer>\s*<include domain="file" path="wallet\/" \/>\s*<\/device/,
    );
  });

  it('starts iOS through a scene', () => {
    assert.match(read('ios/Stampfold/Info.plist'), /EXExpoAppSceneDelegate/);
    assert.doesNotMatch(read('ios/Stampfold/AppDelegate.swift'), /startReactNative/);
  });

  it('keeps the quick action of a cold start', () => {
    assert.match(read('ios/Stampfold/AppDelegate.swift'), /LaunchAction\.id = shortcutItem\.type/);
  });

  it('gives the iOS app, its watch app and the Android app one build number', () => {
    const [number] = allMatches(read('android/app/build.gradle'), /versionCode (\d+)/g);

    assert.deepEqual(
      allMatches(read('ios/Stampfold/Info.plist'), /CFBundleVersion\S+\s*<string>(\d+)/g),
      [number],
    );
    assert.ok(
      read('ios/Stampfold.xcodeproj/project.pbxproj').includes(
        `CURRENT_PROJECT_VERSION = ${number};`,
      ),
    );
  });

  it('shrinks the Android release, and keeps its inline modules', () => {
    const switchedOn = allMatches(
      read('android/gradle.properties'),
      /enable(\w+)InReleaseBuilds=true/g,
    );

    assert.ok(switchedOn.includes('Minify') && switchedOn.includes('ShrinkResources'));
    assert.match(read('android/app/proguard-rules.pro'), /-keep class inline\.modules\./);
  });
});
