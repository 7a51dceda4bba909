import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { withAndroidResources } from './withAndroidResources';
import { icons } from '../src/shared/icons';
import { lightColors } from '../src/shared/theme/palette';

/** One of the app's line icons on a disc of paper, at the size that launchers expect. */
function shortcutIcon(icon: string): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0-44 0" android:fillColor="${lightColors.page}" />
  <group android:translateX="12" android:translateY="12">
    <path android:pathData="${icon}" android:strokeColor="${lightColors.text}"
      android:strokeWidth="1.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
`;
}

function shortcutResources(packageName: string): Record<string, string> {
  const shortcuts = readFileSync(path.join(__dirname, 'shortcuts.xml'), 'utf8');
  return {
    // Gradle fills this placeholder in a manifest, but not in a resource.
    'xml/shortcuts.xml': shortcuts.replaceAll('${applicationId}', packageName),
    'values/shortcut_words.xml': readFileSync(path.join(__dirname, 'shortcutWords.xml'), 'utf8'),
    'drawable/shortcut_scan.xml': shortcutIcon(icons.scan),
    'drawable/shortcut_next.xml': shortcutIcon(icons.clock),
    'drawable/shortcut_expiry.xml': shortcutIcon(icons.calendar),
  };
}

const withManifestEntry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return mod;
  });

/** Adds the launcher's shortcuts and the assistant's App Actions. All are stampfold:// links. */
const withAndroidShortcuts: ConfigPlugin = (config) => {
  const packageName = config.android?.package;
  if (!packageName) throw new Error('The shortcuts need android.package in the app config.');
  return withManifestEntry(withAndroidResources(config, shortcutResources(packageName)));
};

export default withAndroidShortcuts;
