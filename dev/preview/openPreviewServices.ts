import { openStorage } from '@/lib/openStorage';
import type { Services } from '@/lib/services';
import { phoneLifecycle } from '@/phone/lifecycle';
import { phonePhotos } from '@/phone/photos';
import { phoneCipher, phoneRandom } from '@/phone/security';

import { openDevBilling } from '../panel/billingSection';
import { devClock } from '../panel/clockSection';
import { previewBackupFolders } from './standIns/backupFolders';
import { previewCalendars } from './standIns/calendars';
import { previewCameras } from './standIns/cameras';
import { createPreviewChip } from './standIns/chip';
import { previewDisk, previewSecrets } from './standIns/disk';
import { previewBiometrics, previewScreenPrivacy } from './standIns/lock';
import { previewNetwork } from './standIns/network';
import { previewNotifications } from './standIns/notifications';
import { previewPdfs } from './standIns/pdfs';
import { readPixels } from './standIns/photoPixels';
import { PreviewDatePicker } from './standIns/PreviewDatePicker';
import { previewSystem } from './standIns/system';
import { previewTempFiles } from './standIns/tempFiles';
import { previewTextRecognizer } from './standIns/textRecognizer';
import { previewVoiceAndWatch } from './standIns/voiceAndWatch';

/** The phone's own adapters where Expo runs them in a browser, and stand-ins for the rest. */
export async function openPreviewServices(): Promise<Services> {
  const security = { secrets: previewSecrets, cipher: phoneCipher, random: phoneRandom };
  const storage = await openStorage(previewDisk, security);
  return {
    ...security,
    ...storage,
    tempFiles: previewTempFiles,
    backupFolders: previewBackupFolders,
    clock: devClock,
    lifecycle: phoneLifecycle,
    system: previewSystem,
    network: previewNetwork,
    billing: await openDevBilling(storage.database),
    notifications: previewNotifications,
    calendars: previewCalendars,
    photos: { ...phonePhotos, readPixels },
    pdfs: previewPdfs,
    cameras: previewCameras,
    textRecognizer: previewTextRecognizer,
    chipTransport: createPreviewChip(storage.database),
    biometrics: previewBiometrics,
    screenPrivacy: previewScreenPrivacy,
    voiceAndWatch: previewVoiceAndWatch,
    DatePicker: PreviewDatePicker,
  };
}
