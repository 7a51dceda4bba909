import { openStorage } from '../openStorage';
import type { Services } from '../services';
import { noStoreBilling } from './billing';
import { phoneBiometrics } from './biometrics';
import { phoneCameras } from './cameras';
import { phoneChipTransport } from './chipTransport';
import { phoneCompanions } from './companions';
import { phoneDisk } from './disk';
import { phoneLifecycle, untilInForeground } from './lifecycle';
import { createPhoneNetwork, httpsOnly } from './network';
import { phoneNotifications } from './notifications';
import { PhoneDatePicker } from './PhoneDatePicker';
import { phonePhotos } from './photos';
import { phoneScreenPrivacy } from './screenPrivacy';
import { phoneSecrets } from './secrets';
import { phoneCipher, phoneRandom } from './security';
import { phoneSystem } from './system';
import { phoneTempFiles, sweepTempFiles } from './tempFiles';
import { phoneTextRecognizer } from './textRecognizer';

export async function openPhoneServices(): Promise<Services> {
  // iOS can start the app while the phone, and so the keychain, is locked.
  await untilInForeground();
  sweepTempFiles();

  const security = { secrets: phoneSecrets, cipher: phoneCipher, random: phoneRandom };
  return {
    ...security,
    ...(await openStorage(phoneDisk, security)),
    tempFiles: phoneTempFiles,
    clock: { now: () => new Date() },
    lifecycle: phoneLifecycle,
    system: phoneSystem,
    network: createPhoneNetwork(httpsOnly(process.env.EXPO_PUBLIC_API_URL)),
    billing: noStoreBilling,
    notifications: phoneNotifications,
    photos: phonePhotos,
    cameras: phoneCameras,
    textRecognizer: phoneTextRecognizer,
    chipTransport: phoneChipTransport,
    biometrics: phoneBiometrics,
    screenPrivacy: phoneScreenPrivacy,
    companions: phoneCompanions,
    DatePicker: PhoneDatePicker,
  };
}
