// Lets Expo load the TypeScript in plugins/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The stores refuse an upload unless this is higher than the last one's.
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 2);

const PAPER = '#F6F0E3';
const NIGHT_PAPER = '#141B1C';
const INK = '#1F3D3F';

const CAMERA_REASON = 'Stampfold uses the camera to read your documents.';
const FACE_ID_REASON = 'Stampfold uses Face ID to unlock your wallet.';
// The App Store refuses a build without one, since vision-camera links the microphone's API.
const MICROPHONE_REASON = 'Stampfold records no sound. Its camera library includes this feature.';

const config: ExpoConfig = {
  name: 'Stampfold',
  slug: 'stampfold',
  version,
  scheme: 'stampfold',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.stampfold',
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
  },
  android: {
    package: 'app.stampfold',
    versionCode: BUILD_NUMBER,
    // This is the cloud's backup. From Android 12, the transfer to a new phone runs without it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK,
    },
  },
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // These are compiled into the app's own target, the only place where Siri finds App Shortcuts.
    inlineModules: { watchedDirectories: ['intents', 'native'] },
  },
  plugins: [
    // Changes are applied from the last plugin to the first, so this one has the last word.
    './plugins/withLeastAccess.ts',
    './plugins/withAndroidShortcuts.ts',
    './plugins/withQuietMlKit.ts',
    './plugins/withWalletTransfer.ts',
    './plugins/withLaunchAction.ts',
    [
      'expo-quick-actions',
      {
        iosActions: [
          { id: 'scan', title: 'Scan a document', icon: 'symbol:doc.viewfinder' },
          { id: 'next', title: 'Next to expire', icon: 'symbol:clock' },
        ],
      },
    ],
    '@bacons/apple-targets',
    ['expo-router', { sitemap: false }],
    [
      'expo-build-properties',
      {
        // Built with Xcode 27, an app without scenes stops at launch on iOS 27.
        ios: { enableSceneSupport: true },
        android: {
          minSdkVersion: 26,
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          extraProguardRules: [
            // Expo finds the modules in native/ through this class, by its name.
            '-keep class inline.modules.ExpoInlineModulesList { *; }',
            // R8 stops at a missing class, and withQuietMlKit leaves out the unused ones.
            '-dontwarn com.google.mlkit.**',
          ].join('\n'),
        },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON, configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Stampfold reads the photos of documents that you choose.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Stampfold keeps your reminders in your calendar. It changes no other event.',
        remindersPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: INK }],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: 'Stampfold reads your passport’s chip to verify it.',
        selectIdentifiers: ['A0000002471001'],
        includeNdefEntitlement: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: PAPER,
        dark: { image: './assets/splash-dark.png', backgroundColor: NIGHT_PAPER },
      },
    ],
  ],
};

export default config;
