import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import type { Random, Secrets } from '@/lib/services/security';

import { strings } from '../strings';
import { isValidPin, TRIES_BEFORE_WAIT } from '../utils/rules';

type Security = Pick<Services, 'secrets' | 'random' | 'biometrics'>;

interface HashedPin {
  pinHash: string;
  pinSalt: string;
  /** Lets the keypad check the PIN at its last digit. */
  pinLength: number;
}

export interface AppLock extends HashedPin {
  /** New each time the lock is turned on, and kept when the PIN changes. */
  id: string;
  biometric: boolean;
}

const SALT_BYTES = 16;
// Few, so that unlocking is quick on Hermes. No number of rounds could protect six digits from
// someone who can read the keystore, and the wallet's key is in there too.
const HASH_ROUNDS = 1000;

function hashOf(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: HASH_ROUNDS }));
}

async function hashNewPin(random: Random, pin: string): Promise<HashedPin> {
  if (!isValidPin(pin)) throw new UserError(strings.badPin);
  const pinSalt = bytesToHex(await random.bytes(SALT_BYTES));
  return { pinHash: hashOf(pin, pinSalt), pinSalt, pinLength: pin.length };
}

/** Null while the lock is off. */
export async function readAppLock(secrets: Secrets): Promise<AppLock | null> {
  const stored = await secrets.get('appLock');
  return stored === null ? null : JSON.parse(stored);
}

function writeAppLock(secrets: Secrets, lock: AppLock): Promise<void> {
  return secrets.set('appLock', JSON.stringify(lock));
}

/** Wrong PINs in a row. */
export async function readWrongPins(secrets: Secrets): Promise<number> {
  return Number(await secrets.get('pinAttempts'));
}

export function forgetWrongPins({ secrets }: Security): Promise<void> {
  return secrets.remove('pinAttempts');
}

/** After five wrong PINs it refuses even the right one, until `forgetWrongPins` ends the wait. */
export async function checkPin(services: Security, pin: string): Promise<boolean> {
  const { secrets } = services;
  const lock = await readAppLock(secrets);
  const wrongPins = await readWrongPins(secrets);
  if (!lock || wrongPins >= TRIES_BEFORE_WAIT) return false;

  // Counted before it is checked, so that closing the app at the right moment gains no try.
  await secrets.set('pinAttempts', String(wrongPins + 1));
  if (hashOf(pin, lock.pinSalt) !== lock.pinHash) return false;

  await forgetWrongPins(services);
  return true;
}

export async function checkBiometrics(services: Security): Promise<boolean> {
  const lock = await readAppLock(services.secrets);
  if (!lock?.biometric) return false;
  if (!(await services.biometrics.authenticate(strings.unlockPrompt))) return false;

  await forgetWrongPins(services);
  return true;
}

async function requirePin(services: Security, pin: string): Promise<AppLock> {
  const lock = await readAppLock(services.secrets);
  if (!lock || !(await checkPin(services, pin))) throw new UserError(strings.wrongPin);
  return lock;
}

export async function turnOnLock({ secrets, random }: Security, pin: string): Promise<void> {
  if (await readAppLock(secrets)) throw new UserError(strings.alreadyOn);
  const hashedPin = await hashNewPin(random, pin);
  await writeAppLock(secrets, { ...hashedPin, id: random.id(), biometric: false });
}

export async function changePin(
  services: Security,
  { currentPin, newPin }: { currentPin: string; newPin: string },
): Promise<void> {
  const lock = await requirePin(services, currentPin);
  await writeAppLock(services.secrets, { ...lock, ...(await hashNewPin(services.random, newPin)) });
}

export async function turnOffLock(services: Security, pin: string): Promise<void> {
  await requirePin(services, pin);
  await services.secrets.remove('appLock');
}

/** Turning it on takes a match, which is also when iOS asks for permission to use Face ID. */
export async function setBiometric(
  { secrets, biometrics }: Security,
  biometric: boolean,
): Promise<void> {
  if (biometric && !(await biometrics.authenticate(strings.allowPrompt))) return;
  const lock = await readAppLock(secrets);
  if (lock) await writeAppLock(secrets, { ...lock, biometric });
}
