import { act, screen } from '@testing-library/react-native';

import { launchApp, pickCountry, settle, tap, typeInto } from '@test/app';
import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';

import { listDocuments, startReview } from '..';

// prettier-ignore
const MAYAS_VISA = {
  source: 'mrz', type: 'visa', number: 'V1', issuingCountry: 'USA',
  surname: 'RAMAN', givenNames: 'MAYA', birthDate: '1990-04-23',
};

let services;
let passport;

beforeEach(async () => {
  services = await createTestServices();
  passport = await storeDocument(services);
});

async function review(values = {}) {
  await launchApp(services);
  act(() => startReview({ values: { ...MAYAS_VISA, ...values } }));
  await settle();
}

async function save() {
  await tap('Save');
  return (await listDocuments(services.database)).at(-1);
}

describe('typing a document for a known person', () => {
  it('fills in their name, birth date and nationality', async () => {
    await launchApp(services, '/review');
    await typeInto('Document number', 'R0417');
    await pickCountry('Issuing country', 'Germany');

    await tap('Maya', 'radio');

    expect(await save()).toMatchObject({
      number: 'R0417',
      surname: 'RAMAN',
      birthDate: '1990-04-23',
      nationality: 'CAN',
    });
  });

  it('leaves nothing of the first person when another is picked', async () => {
    await storeDocument(services, { givenNames: 'TOM', birthDate: null });
    await launchApp(services, '/review');

    await tap('Maya', 'radio');
    await tap('Tom', 'radio');

    expect(screen.getByRole('button', { name: 'Date of birth, Not set' })).toBeOnTheScreen();
  });
});

describe('a scan', () => {
  it('shows its suggested holder', async () => {
    await review();

    expect(screen.getByRole('radio', { name: 'Maya' })).toBeChecked();
  });

  it('goes to its holder’s profile while the Wallet shows all', async () => {
    const { id: profileId } = await storeProfile(services, { name: 'Theo' });
    await storeDocument(services, { givenNames: 'THEO', profileId });

    await review({ givenNames: 'THEO' });

    expect(await save()).toMatchObject({ number: 'V1', profileId });
  });

  it('with a birth date one digit off can be given to the person it nearly is', async () => {
    await review({ birthDate: '1990-04-28' });

    await tap('Same person');

    expect(await save()).toMatchObject({ number: 'V1', holderId: passport.holderId });
  });

  it('with a birth date in the future is refused', async () => {
    await review({ birthDate: '2090-04-23' });

    await tap('Save');

    expect(screen.getByText('This day is still to come')).toBeOnTheScreen();
  });
});

it('asks before another profile takes a person’s other documents too', async () => {
  await storeProfile(services, { name: 'Theo' });
  await storeDocument(services, { type: 'visa' });
  await launchApp(services, `/document/${passport.id}/edit`);

  await tap('Theo', 'radio');
  await tap('Save');

  expect(screen.getByText('Move Maya to the profile “Theo”?')).toBeOnTheScreen();
});

describe('a visa', () => {
  it('typed as an ESTA is electronic, on its holder’s passport', async () => {
    await review();

    await typeInto('Visa category', 'ESTA');

    expect(await save()).toMatchObject({ isElectronic: true, passportId: passport.id });
  });

  it('of category D is not said to count towards 90 in 180', async () => {
    await review({ issuingCountry: 'FRA', isSchengen: true });

    await typeInto('Visa category', 'D');

    expect(screen.queryByText(/90 days in 180/)).toBeNull();
  });

  it('keeps a kind that was chosen by hand, whatever is typed after', async () => {
    await review();
    await tap('Long stay', 'radio');

    await typeInto('Visa category', 'Student');

    expect((await save()).visaKind).toBe('long');
  });
});

it('an "other" document goes by its title', async () => {
  await review({ type: 'other' });

  await typeInto('Title', 'Travel insurance');
  await tap('Save');

  expect(screen.getByText('Your travel insurance')).toBeOnTheScreen();
});
