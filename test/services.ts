import { createElement } from 'react';

import { ensureFirstProfile } from '@/features/profiles/headless';
import { saveEntitlement } from '@/features/subscription/headless';
import { openStorage } from '@/lib/openStorage';
import type { Services } from '@/lib/services';
import type { DatePickerProps } from '@/lib/services/datePicker';
import { FakeBilling } from '@dev/fakeBilling';
import { FakeCalendars } from '@dev/fakeCalendars';
import { FakeNetwork } from '@dev/fakeNetwork';

import { FakeBackupFolders } from './fakes/backupFolders';
import { createCaptureFakes } from './fakes/capture';
import { createChipFakes } from './fakes/chip';
import { FakeDisk } from './fakes/disk';
import { createLockFakes } from './fakes/lock';
import { createNotificationFakes } from './fakes/notifications';
import { FakePdfs } from './fakes/pdfs';
import { FakeSecrets, nodeCipher, nodeRandom } from './fakes/security';
import { FakeClock, FakeLifecycle, FakeSystem } from './fakes/system';
import { FakePhotos, FakeTempFiles } from './fakes/tempFiles';
import { createVoiceAndWatchFakes } from './fakes/voiceAndWatch';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** A fresh install on real SQLite and real AES-GCM, with fakes for the rest of the phone. */
export async function createTestServices({ pro = false } = {}) {
  const clock = new FakeClock();
  const disk = new FakeDisk();
  const tempFiles = new FakeTempFiles(clock);
  const security = { secrets: new FakeSecrets(), cipher: nodeCipher, random: nodeRandom };

  const services = {
    ...security,
    ...(await openStorage(disk, security)),
    ...createCaptureFakes(tempFiles),
    ...createChipFakes(),
    ...createVoiceAndWatchFakes(),
    ...createLockFakes(),
    ...createNotificationFakes(clock),
    calendars: new FakeCalendars(clock),
    clock,
    tempFiles,
    backupFolders: new FakeBackupFolders(tempFiles),
    photos: new FakePhotos(tempFiles),
    pdfs: new FakePdfs(),
    lifecycle: new FakeLifecycle(),
    system: new FakeSystem(),
    network: new FakeNetwork(null),
    billing: new FakeBilling(),
    DatePicker: (props: DatePickerProps) =>
      createElement('DatePicker', { ...props, testID: 'date-picker' }),
  } satisfies Services;

  await ensureFirstProfile(services);
  await setTier(services, { pro });
  return { ...services, disk };
}

/** Sets both the store's answer and the cached one. */
export async function setTier(
  services: Pick<Services, 'database' | 'clock'> & { billing: FakeBilling },
  { pro }: { pro: boolean },
) {
  services.billing.pro = pro;
  await saveEntitlement(services, { pro });
}
