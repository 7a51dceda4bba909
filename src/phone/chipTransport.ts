import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';

import {
  ChipLinkError,
  type ChipLinkFailure,
  type ChipTransport,
} from '@/lib/services/chipTransport';

// Android polls for ever unless it is told to stop.
const CONNECT_WAIT_MS = 30_000;
const RECONNECT_WAIT_MS = 10_000;
// Android's default is shorter than a chip needs for one public-key operation.
const ANDROID_COMMAND_TIMEOUT_MS = 10_000;
const ANDROID_CONNECT_TRIES = 5;
const LONGEST_SHORT_APDU = 261;
const KEEP_AWAKE_TAG = 'chipRead';

const ANDROID_READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  // Keeps Android's presence check from reaching the chip while the phone computes a key.
  readerModeDelay: 5_000,
};

let isCancelled = false;

function linkError(failure: ChipLinkFailure, cause: unknown): ChipLinkError {
  const cancelled = isCancelled || cause instanceof NfcError.UserCancel;
  return new ChipLinkError(cancelled ? 'cancelled' : failure, cause);
}

async function pollAgain(): Promise<NfcTech | null> {
  if (Platform.OS === 'ios') return NfcManager.restartTechnologyRequestIOS();
  await NfcManager.cancelTechnologyRequest({ delayMsAndroid: 0 });
  return isCancelled ? null : NfcManager.requestTechnology(NfcTech.IsoDep, ANDROID_READER_MODE);
}

async function waitForChip(request: Promise<NfcTech | null>, waitMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('No chip answered.')), waitMs);
  });

  try {
    let technology = await Promise.race([request, deadline]);
    // Android answers null for a chip that it saw and could not hold, as when the phone slides by.
    for (let tries = 1; !technology; tries += 1) {
      if (tries === ANDROID_CONNECT_TRIES) throw new Error('The tag takes no connection.');
      technology = await Promise.race([pollAgain(), deadline]);
    }
  } finally {
    clearTimeout(timer);
  }
  if (Platform.OS === 'android') await NfcManager.setTimeout(ANDROID_COMMAND_TIMEOUT_MS);
}

// iOS refuses a message once its sheet is gone, which the next command reports anyway.
function ignoreClosedSheet(): void {}

export const phoneChipTransport: ChipTransport = {
  async availability() {
    if (!(await NfcManager.isSupported(NfcTech.IsoDep))) return 'missing';
    return (await NfcManager.isEnabled()) ? 'ready' : 'off';
  },

  async openSettings() {
    await NfcManager.goToNfcSetting();
  },

  async connect(alertMessage) {
    isCancelled = false;
    // Once a chip is connected, this event without an error is iOS's only sign of Cancel.
    NfcManager.setEventListener(NfcEvents.SessionClosed, (error?: unknown) => {
      if (!error) isCancelled = true;
    });
    try {
      // Nobody touches the phone during a read, and a screen that goes dark takes NFC with it.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      await NfcManager.start();
      if (isCancelled) throw new NfcError.UserCancel();
      const options = { ...ANDROID_READER_MODE, alertMessage };
      await waitForChip(NfcManager.requestTechnology(NfcTech.IsoDep, options), CONNECT_WAIT_MS);
    } catch (error) {
      throw linkError('notFound', error);
    }
  },

  async transceive(command) {
    try {
      return Uint8Array.from(await NfcManager.isoDepHandler.transceive(Array.from(command)));
    } catch (error) {
      throw linkError('lost', error);
    }
  },

  async hasExtendedLengths() {
    if (Platform.OS === 'ios') return true;
    try {
      return (await NfcManager.getMaxTransceiveLength()) > LONGEST_SHORT_APDU;
    } catch (error) {
      throw linkError('lost', error);
    }
  },

  async reconnect() {
    try {
      await waitForChip(pollAgain(), RECONNECT_WAIT_MS);
    } catch (error) {
      throw linkError('lost', error);
    }
  },

  showMessage(message) {
    if (Platform.OS === 'ios') NfcManager.setAlertMessageIOS(message).catch(ignoreClosedSheet);
  },

  async close(errorMessage) {
    isCancelled = true;
    NfcManager.setEventListener(NfcEvents.SessionClosed, null);
    if (Platform.OS === 'ios' && errorMessage) {
      await NfcManager.invalidateSessionWithErrorIOS(errorMessage).catch(ignoreClosedSheet);
    }
    await NfcManager.cancelTechnologyRequest();
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
