import type { ComponentType } from 'react';

import type { Database, SqlConnection } from '../database';
import type { BackupFolders } from './backupFolders';
import type { BillingService } from './billing';
import type { Biometrics } from './biometrics';
import type { Calendars } from './calendars';
import type { Cameras } from './cameras';
import type { ChipTransport } from './chipTransport';
import type { DatePickerProps } from './datePicker';
import type { Network } from './network';
import type { NotificationScheduler } from './notifications';
import type { Pdfs } from './pdfs';
import type { Photos } from './photos';
import type { ScreenPrivacy } from './screenPrivacy';
import type { Cipher, Random, Secrets } from './security';
import type { Clock, Lifecycle, System } from './system';
import type { TempFiles } from './tempFiles';
import type { TextRecognizer } from './textRecognizer';
import type { VoiceAndWatch } from './voiceAndWatch';
import type { SealedFiles } from '../files/sealedFiles';

/** Everything outside the app's own code. Each entry point builds one and hands it to `start`. */
export interface Services {
  database: Database;
  /** A new, empty database that never reaches the disk. */
  connectInMemory(): Promise<SqlConnection>;
  files: SealedFiles;
  /** Lets this recovery key, and no other, open the wallet on a phone that lacks its key. */
  allowRecoveryWith(recoveryKey: Uint8Array): Promise<void>;
  tempFiles: TempFiles;
  backupFolders: BackupFolders;
  secrets: Secrets;
  cipher: Cipher;
  random: Random;
  clock: Clock;
  lifecycle: Lifecycle;
  system: System;
  network: Network;
  billing: BillingService;
  notifications: NotificationScheduler;
  calendars: Calendars;
  photos: Photos;
  pdfs: Pdfs;
  cameras: Cameras;
  textRecognizer: TextRecognizer;
  chipTransport: ChipTransport;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  voiceAndWatch: VoiceAndWatch;
  DatePicker: ComponentType<DatePickerProps>;
}
