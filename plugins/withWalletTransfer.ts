import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withAndroidResources } from './withAndroidResources';

// A section without rules copies everything, so the cloud's has to name each of these.
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="wallet/" />
  </device-transfer>
</data-extraction-rules>
`;

/** Sends the encrypted wallet along in Android's transfer to a new phone, and nothing to the cloud. */
const withWalletTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withAndroidResources(config, { 'xml/wallet_transfer.xml': RULES }), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/wallet_transfer';
    return mod;
  });

export default withWalletTransfer;
