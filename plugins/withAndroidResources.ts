import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes each text at its path under Android's res/. */
export const withAndroidResources: ConfigPlugin<Record<string, string>> = (config, resources) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      for (const [name, contents] of Object.entries(resources)) {
        const file = path.join(folder, name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, contents);
      }
      return mod;
    },
  ]);
