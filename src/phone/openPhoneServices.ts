import { openStorage } from '@/lib/openStorage';
import type { Services } from '@/lib/services';

import { phoneBackupFolders } from './backupFolders';
import { noStoreBilling } from './billing';
import { phoneBiometrics } from './biometrics';
import { createPhoneCalendars } from './calendars';
import { phoneCameras } from './cameras';
import { phoneChipTransport } from './chipTransport';
import { phoneClock } from './clock';
import { phoneDisk } from './disk';
import { phoneLifecycle, untilInForeground } from './lifecycle';
import { createPhoneNetwork, httpsOnly } from './network';
import { phoneNotifications } from './notifications';
import { phonePdfs } from './pdfs';
import { PhoneDatePicker } from './PhoneDatePicker';
import { readPixels } from './photoPixels';
import { phonePhotos } from './photos';
import { sweepPlainCopies } from './plainCopies';
import { phoneScreenPrivacy } from './screenPrivacy';
import { phoneSecrets } from './secrets';
import { phoneCipher, phoneRandom } from './security';
import { phoneSystem } from './system';
import { phoneTempFiles } from './tempFiles';
import { phoneTextRecognizer } from './textRecognizer';
import { phoneVoiceAndWatch } from './voiceAndWatch';

let opening: Promise<Services> | null = null;

async function open(): Promise<Services> {
  // iOS can start the app while the phone, and so the keychain, is locked.
  await untilInForeground();
  sweepPlainCopies();

  const security = { secrets: phoneSecrets, cipher: phoneCipher, random: phoneRandom };
  return {
    ...security,
    ...(await openStorage(phoneDisk, security)),
    tempFiles: phoneTempFiles,
    backupFolders: phoneBackupFolders,
    clock: phoneClock,
    lifecycle: phoneLifecycle,
    system: phoneSystem,
    network: createPhoneNetwork(httpsOnly(process.env.EXPO_PUBLIC_API_URL)),
    billing: noStoreBilling,
    notifications: phoneNotifications,
    calendars: createPhoneCalendars(),
    photos: { ...phonePhotos, readPixels },
    pdfs: phonePdfs,
    cameras: phoneCameras,
    textRecognizer: phoneTextRecognizer,
    chipTransport: phoneChipTransport,
    biometrics: phoneBiometrics,
    screenPrivacy: phoneScreenPrivacy,
    voiceAndWatch: phoneVoiceAndWatch,
    DatePicker: PhoneDatePicker,
  };
}

/**
 * Opens once a process. Android mounts the app anew whenever it rebuilds its activity, as on a
 * change of text size, and a second connection would bypass the first one's queue.
 */
export function openPhoneServices(): Promise<Services> {
  opening ??= open().catch((error: unknown) => {
    opening = null;
    throw error;
  });
  return opening;
}
