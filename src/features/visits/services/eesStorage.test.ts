import {
  addDocument,
  documentTable,
  editDocument,
  type TravelDocument,
} from '@/features/documents/headless';
import { storeProfile } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';
import { aVisa, storeVisa } from '@test/visits/builders';

import { setEesDate } from './eesStorage';

let services: TestServices;
let visa: TravelDocument;

beforeEach(async () => {
  services = await createTestServices();
  visa = await storeVisa(services, { issueDate: '2026-06-01', eesFirstDate: '2025-11-03' });
});

async function dateOn({ id }: TravelDocument) {
  return (await documentTable.find(services.database, id))?.eesFirstDate;
}

it.each(['2025-10-12', '2027-01-07'])(
  'takes %s on Free, whatever the visa’s own dates',
  async (date) => {
    await setEesDate(services, visa.id, date);

    expect(await dateOn(visa)).toBe(date);
  },
);

it.each([
  ['2025-10-11', 'EES began on 12 Oct 2025'],
  ['2027-01-08', 'This day is still to come'],
  ['2026-02-30', 'This is not a real date'],
])('refuses %s: %s', async (date, message) => {
  await expect(setEesDate(services, visa.id, date)).rejects.toThrow(message);
});

it('refuses a visa that is not a Schengen visa', async () => {
  const other = await storeVisa(services, { isSchengen: false });

  await expect(setEesDate(services, other.id, '2026-01-01')).rejects.toThrow(
    'Only a Schengen visa',
  );
});

describe('the date belongs to the person', () => {
  it.each(['2026-01-15', null])(
    'so setting it to %s reaches their other Schengen visas',
    async (date) => {
      const other = await storeVisa(services, { issuingCountry: 'DEU' });

      await setEesDate(services, visa.id, date);

      expect(await dateOn(other)).toBe(date);
    },
  );

  it.each([
    ['another birth date', { birthDate: '2015-01-01' }],
    ['no Schengen mark', { isSchengen: false }],
  ])('so it stays off a visa with %s', async (_, changes) => {
    const other = await storeVisa(services, changes);

    await setEesDate(services, visa.id, '2026-01-15');

    expect(await dateOn(other)).toBeNull();
  });

  it('so a visa added later carries it', async () => {
    const later = await addDocument(services, aVisa({ profileId: visa.profileId }));

    expect(await dateOn(later)).toBe('2025-11-03');
  });

  it('so a visa that is later marked as Schengen takes it', async () => {
    const other = await storeVisa(services, { isSchengen: false });

    await editDocument(services, other.id, { isSchengen: true });

    expect(await dateOn(other)).toBe('2025-11-03');
  });

  it('so a visa that loses the mark gives it up', async () => {
    await editDocument(services, visa.id, { isSchengen: false });

    expect(await dateOn(visa)).toBeNull();
  });

  it('so a visa moved to another person takes theirs', async () => {
    const { id: profileId } = await storeProfile(services);
    await storeVisa(services, { profileId, eesFirstDate: '2026-05-05' });

    await editDocument(services, visa.id, { profileId });

    expect(await dateOn(visa)).toBe('2026-05-05');
  });

  it('so a misfiled visa leaves it behind when it is moved', async () => {
    const misfiled = await storeVisa(services);

    await editDocument(services, misfiled.id, { profileId: (await storeProfile(services)).id });

    expect([await dateOn(visa), await dateOn(misfiled)]).toEqual(['2025-11-03', null]);
  });

  it('so it moves with their only Schengen visa to a new profile', async () => {
    await editDocument(services, visa.id, { profileId: (await storeProfile(services)).id });

    expect(await dateOn(visa)).toBe('2025-11-03');
  });

  it('so it outlasts a corrected birth date', async () => {
    await editDocument(services, visa.id, { birthDate: '1990-04-24' });

    expect(await dateOn(visa)).toBe('2025-11-03');
  });
});
