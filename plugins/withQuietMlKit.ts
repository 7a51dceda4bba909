import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppBuildGradle,
} from 'expo/config-plugins';

/**
 * ML Kit hands its usage reports to Google's transport library, which finds its uploader through this
 * service and drops the reports when there is none. Leaving out the library itself would crash.
 */
const UPLOADER = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** The OCR library brings these, and loads them only for other scripts and for translation. */
const UNUSED_PARTS = [
  'text-recognition-chinese',
  'text-recognition-devanagari',
  'text-recognition-japanese',
  'text-recognition-korean',
  'translate',
];

const withoutUploader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== UPLOADER);
    const removal = { 'android:name': UPLOADER, 'tools:node': 'remove' };
    application.service = [...others, { $: removal }];
    return mod;
  });

const withoutUnusedParts: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    const rules = UNUSED_PARTS.map(
      (part) => `    exclude group: 'com.google.mlkit', module: '${part}'`,
    );
    const block = `\nconfigurations.configureEach {\n${rules.join('\n')}\n}\n`;
    if (!mod.modResults.contents.includes(block)) mod.modResults.contents += block;
    return mod;
  });

const withQuietMlKit: ConfigPlugin = (config) => withoutUploader(withoutUnusedParts(config));

export default withQuietMlKit;
