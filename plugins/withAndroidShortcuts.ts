import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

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

async function shortcutResources(packageName: string): Promise<Record<string, string>> {
  const shortcuts = await readFile(path.join(__dirname, 'shortcuts.xml'), 'utf8');
  return {
    // Gradle fills this placeholder in a manifest, but not in a resource.
    'xml/shortcuts.xml': shortcuts.replaceAll('${applicationId}', packageName),
    'values/shortcut_words.xml': await readFile(path.join(__dirname, 'shortcutWords.xml'), 'utf8'),
    'drawable/shortcut_scan.xml': shortcutIcon(icons.scan),
    'drawable/shortcut_next.xml': shortcutIcon(icons.clock),
    'drawable/shortcut_expiry.xml': shortcutIcon(icons.calendar),
  };
}

const withResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const packageName = mod.android?.package;
      if (!packageName) throw new Error('The shortcuts need android.package in the app config.');

      const folder = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      for (const [name, contents] of Object.entries(await shortcutResources(packageName))) {
        const file = path.join(folder, name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, contents);
      }
      return mod;
    },
  ]);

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
const withAndroidShortcuts: ConfigPlugin = (config) => withManifestEntry(withResources(config));

export default withAndroidShortcuts;
