import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { type ChipBehaviour, testMasterList } from '@dev/chip';
import { launchApp, leaveAppFor, pickDate, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { rsaChipKey } from '@test/chip/nodeKeys';
import { BORN_IN_1971, storedDocument, storeVerifiedPassport } from '@test/chip/wallet';
import { createTestServices, setTier, type TestServices } from '@test/services';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

afterEach(() => jest.restoreAllMocks());

async function openChipScreen(
  changes: Partial<TravelDocument> = {},
  behaviour: ChipBehaviour = {},
) {
  const passport = await storeDocument(services, changes);
  services.chipTransport.present(passport, behaviour);
  await launchApp(services, `/document/${passport.id}/chip`);
  return passport;
}

async function readTheChip() {
  await tap('Continue');
  await tap('Start reading');
}

describe('before the read', () => {
  it('hides the action on a phone without NFC', async () => {
    services.chipTransport.setAvailability('missing');
    await launchApp(services, `/document/${(await storeDocument(services)).id}`);

    expect(screen.getByText('Verified card')).toBeOnTheScreen();
    expect(screen.queryByText('Verify with NFC')).toBeNull();
  });

  it('goes on once NFC has been switched on in the settings', async () => {
    services.chipTransport.setAvailability('off');
    await openChipScreen();

    await tap('Open NFC settings');
    await leaveAppFor(services, 5_000);

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('does not go on while a date is missing', async () => {
    await openChipScreen({ birthDate: null });

    await tap('Save and continue');

    expect(screen.getByText('Pick a date')).toBeOnTheScreen();
  });

  it('adds a missing date to the record', async () => {
    const passport = await openChipScreen({ birthDate: null });

    await pickDate('Date of birth', '1990-04-23');
    await tap('Save and continue');

    expect((await storedDocument(services, passport.id)).birthDate).toBe('1990-04-23');
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it.each([
    ['ios', /top edge of your iPhone/],
    ['android', /middle of your phone’s back/],
  ] as const)('says where to hold the phone on %s', async (system, words) => {
    await openChipScreen();
    jest.replaceProperty(Platform, 'OS', system);

    await tap('Continue');

    expect(screen.getByText(words)).toBeOnTheScreen();
  });

  it('reads no document but a passport', async () => {
    await openChipScreen({ type: 'visa' });

    expect(screen.getByText('Only for passports')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('is verified, with the chip’s photo', async () => {
    await openChipScreen();

    await readTheChip();

    expect(screen.getByRole('heading', { name: 'Chip verified' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo from the chip')).toBeOnTheScreen();
  });

  it('is verified for a holder whose passport gives only a year of birth', async () => {
    await openChipScreen(BORN_IN_1971);

    await readTheChip();

    expect(screen.getByRole('heading', { name: 'Chip verified' })).toBeOnTheScreen();
  });

  it('is kept on Pro', async () => {
    const passport = await openChipScreen();

    await readTheChip();

    expect((await storedDocument(services, passport.id)).nfcVerified).toBe(true);
  });

  it('can still be kept after a save that failed', async () => {
    const passport = await openChipScreen();
    jest.spyOn(services.files, 'save').mockRejectedValueOnce(new Error('ENOSPC'));
    await readTheChip();

    await tap('Keep this read');

    expect((await storedDocument(services, passport.id)).nfcVerified).toBe(true);
  });

  it.each<[string, ChipBehaviour]>([
    ['Chip not found', { link: 'absent' }],
    ['Access denied – check number/dates', { wrongKey: true }],
    ['Connection lost – hold still', { link: 'dropsForGood' }],
    ['The chip’s data didn’t pass its checks', { alteredGroup: 1 }],
    ['The chip didn’t prove itself', { missingGroups: [15] }],
  ])('can be “%s”', async (message, behaviour) => {
    await openChipScreen({}, behaviour);

    await readTheChip();

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('offers no second try of a check that the phone cannot carry', async () => {
    await openChipScreen(
      {},
      { chipKey: rsaChipKey(2048, 'sha256'), phoneHasOnlyShortLengths: true },
    );

    await readTheChip();

    expect(screen.getByText('Copy check not possible on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).toBeNull();
  });

  it('can be tried for again after a failure', async () => {
    const passport = await openChipScreen({}, { link: 'absent' });
    await readTheChip();
    services.chipTransport.present(passport);

    await tap('Try again');

    expect(screen.getByRole('heading', { name: 'Chip verified' })).toBeOnTheScreen();
  });

  it('names the issuer after a detour to import certificates', async () => {
    await services.tempFiles.willPick('list.ml', testMasterList(['CAN']));
    await openChipScreen({ issuingCountry: 'CAN' });
    await readTheChip();
    services.clock.advance(60_000);

    await tap(/^Issuer not checked/);
    await tap('Import a file');
    await tap('Trust and import');
    await tap('Back');

    expect(screen.getByText('Signed by Canada')).toBeOnTheScreen();
  });

  it('takes the chip’s name when asked to', async () => {
    const passport = await openChipScreen({ surname: 'RAMAH' }, { details: { surname: 'RAMAN' } });
    await readTheChip();

    await tap('Use the chip’s details');

    expect(await storedDocument(services, passport.id)).toMatchObject({
      surname: 'RAMAN',
      nfcVerified: true,
    });
  });
});

describe('without Pro', () => {
  it('says before the read that nothing is saved', async () => {
    await setTier(services, { pro: false });

    await openChipScreen();

    expect(screen.getByText(/they aren’t saved/)).toBeOnTheScreen();
  });

  it('shows the photo and leaves the record as it was', async () => {
    await setTier(services, { pro: false });
    const passport = await openChipScreen();

    await readTheChip();

    expect(screen.getByLabelText('Photo from the chip')).toBeOnTheScreen();
    expect(await storedDocument(services, passport.id)).toEqual(passport);
  });

  it('keeps the read once Pro is bought from “Keep this read”', async () => {
    await setTier(services, { pro: false });
    const passport = await openChipScreen();
    await readTheChip();

    await tap('Keep this read');
    await tap('Get Pro');

    expect((await storedDocument(services, passport.id)).nfcVerified).toBe(true);
  });

  it('hides a kept read until Pro returns', async () => {
    const passport = await storeVerifiedPassport(services);
    await setTier(services, { pro: false });
    await launchApp(services, `/document/${passport.id}`);
    expect(screen.queryByText('7 Jan 2027, 12:00')).toBeNull();

    await setTier(services, { pro: true });
    await leaveAppFor(services, 1_000);

    expect(screen.getByText('7 Jan 2027, 12:00')).toBeOnTheScreen();
  });
});
