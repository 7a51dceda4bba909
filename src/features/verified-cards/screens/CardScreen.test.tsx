import { fireEvent, screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import type { TravelDocument } from '@/features/documents';
import { launchApp, leaveAppFor, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { storeFirstReleaseCard, storePassportWithCard } from '@test/chip/cards';
import { importTestIssuers, storeVerifiedPassport } from '@test/chip/wallet';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { openCard } from '../services/cardStorage';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQID') }));

const DAY = 24 * 60 * 60 * 1000;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

function open({ id }: TravelDocument, route = 'card') {
  return launchApp(services, `/document/${id}/${route}`);
}

describe('without a card', () => {
  it('says that Pro is missing', async () => {
    await setTier(services, { pro: false });

    await open(await storeDocument(services));

    expect(screen.getByText('Verified cards are part of Pro.')).toBeOnTheScreen();
  });

  it('says that the passport has expired, and offers no card', async () => {
    await open(await storeVerifiedPassport(services, { expiryDate: '2027-01-06' }));

    expect(screen.getByText('This passport has expired.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create card' })).toBeNull();
  });

  it('leads through a read of the chip to a card', async () => {
    const passport = await storeDocument(services);
    services.chipTransport.present(passport);
    await open(passport);

    await tap('Read the chip');
    await tap('Continue');
    await tap('Start reading');
    await tap('Go to verified card');
    await tap('Create card');

    expect(screen.getByLabelText('Chip verified 7 Jan 2027, 12:00')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  it('says that it is not a travel document', async () => {
    await open(await storePassportWithCard(services));

    expect(screen.getByText('Not a travel document')).toBeOnTheScreen();
  });

  it('claims no check that was not made', async () => {
    await open(await storePassportWithCard(services, {}, { chipKey: null }), 'card-export');

    expect(screen.getByText('Issuer not checked')).toBeOnTheScreen();
    expect(screen.queryByText(/Signed by|Original chip/)).toBeNull();
  });

  it('masks the number until it is revealed', async () => {
    await open(await storePassportWithCard(services, { number: 'AT204817' }));
    expect(screen.getByText('•••• 4817')).toBeOnTheScreen();

    fireEvent(screen.getByLabelText('Show the full number'), 'valueChange', true);

    expect(screen.getByText('AT204817')).toBeOnTheScreen();
  });

  it('remembers its paper', async () => {
    const passport = await storePassportWithCard(services);
    await open(passport);

    await tap('Midnight', 'radio');

    expect((await openCard(services, passport.id))!.paper).toBe('midnight');
  });

  it('is alone in the full-screen view', async () => {
    await open(await storePassportWithCard(services));

    await tap('Show full screen');

    expect(screen.getByText('Maya Raman')).toBeOnTheScreen();
    expect(screen.queryByText('Export as image')).toBeNull();
  });

  it('offers to check its issuer once certificates are imported', async () => {
    const passport = await storePassportWithCard(services, { issuingCountry: 'CAN' });
    services.clock.advance(DAY);
    await importTestIssuers(services, ['CAN']);
    await open(passport);

    await tap('Check the issuer');
    await tap('Show full screen');

    expect(screen.getByText('Signed by Canada')).toBeOnTheScreen();
  });

  it('has its hash checked each time it opens', async () => {
    const passport = await storePassportWithCard(services);
    await launchApp(services, `/document/${passport.id}`);
    await services.files.write(passport.chipPhotoPath!, Uint8Array.of(1));

    await tap(/^Verified card/);

    expect(screen.getByText(/no longer matches the chip data/)).toBeOnTheScreen();
  });

  it('turns void, with the reason, when the passport expires', async () => {
    await open(await storePassportWithCard(services, { expiryDate: '2027-01-07' }));

    await leaveAppFor(services, DAY);

    expect(screen.getByText('The passport has expired.')).toBeOnTheScreen();
    expect(screen.queryByText('Export as image')).toBeNull();
  });

  it('is deleted after asking', async () => {
    await open(await storePassportWithCard(services));

    await tap('Delete card');
    await tap('Delete card');

    expect(screen.getByRole('button', { name: 'Create card' })).toBeOnTheScreen();
  });
});

describe('a stored card from a chip that gave no answer', () => {
  it('leads through a new read to a valid card', async () => {
    await open(await storeFirstReleaseCard(services, { originalChip: 'notChecked' }));

    await tap('Read the chip');
    await tap('Continue');
    await tap('Start reading');
    await tap('Go to verified card');
    await tap('Issue again');

    expect(screen.getByText('Export as image')).toBeOnTheScreen();
  });

  it('leaves its passport without the badge', async () => {
    const { id } = await storeFirstReleaseCard(services, { originalChip: 'notChecked' });

    await launchApp(services, `/document/${id}`);

    expect(screen.getByText(/The last read didn’t prove the chip/)).toBeOnTheScreen();
    expect(screen.queryByText('Verified')).toBeNull();
  });
});

describe('an export', () => {
  it('leaves the birth date out until it is chosen', async () => {
    await open(await storePassportWithCard(services, { birthDate: '1990-04-23' }), 'card-export');
    expect(screen.queryByText('23 Apr 1990')).toBeNull();

    await tap('Birth date', 'checkbox');

    expect(screen.getByText('23 Apr 1990')).toBeOnTheScreen();
  });

  it('can leave the photo out', async () => {
    await open(await storePassportWithCard(services), 'card-export');
    expect(await screen.findByLabelText('Portrait from the chip')).toBeOnTheScreen();

    await tap('Photo', 'checkbox');

    expect(screen.queryByLabelText('Portrait from the chip')).toBeNull();
  });

  it('reaches the share sheet without a file of view-shot’s own', async () => {
    await open(await storePassportWithCard(services), 'card-export');

    await tap('Share image');

    expect(jest.mocked(captureRef).mock.lastCall![1]).toEqual({ format: 'png', result: 'base64' });
    expect(services.system.sharedFiles).toMatchObject([{ mime: 'image/png' }]);
  });

  it('cannot be reached by a link once the card is void', async () => {
    const passport = await storePassportWithCard(services, { expiryDate: '2027-01-07' });
    services.clock.advance(DAY);

    await open(passport, 'card-export');

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });
});
