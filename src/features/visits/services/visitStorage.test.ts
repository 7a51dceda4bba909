import { deleteDocument, listDocuments, type TravelDocument } from '@/features/documents/headless';
import { storeDocument, storeDocuments, storeProfile } from '@test/builders';
import { createTestServices, setTier, type TestServices } from '@test/services';
import { aRule, aVisit, type Dates, storeRule, storeVisa } from '@test/visits/builders';

import { listStayRules, saveStayRule } from './stayRuleStorage';
import { readTravelLog } from './travelLog';
import { addVisaFreeStay } from './visaFreeStorage';
import { addVisit, addVisits, deleteVisit, editVisit, listVisits } from './visitStorage';
import { isVisaFree } from '../utils/visaFree';

const NOVEMBER: Dates = ['2026-11-10', '2026-11-20'];

let services: TestServices;
let visa: TravelDocument;

beforeEach(async () => {
  services = await createTestServices();
  visa = await storeVisa(services);
});

const add = (dates: Dates, on = visa) => addVisit(services, aVisit(on, dates));

describe('a visit', () => {
  it.each<[...Dates, string]>([
    ['2026-11-10', '2026-11-09', 'The exit is before the entry'],
    ['2027-01-08', null, 'A planned visit needs an exit date'],
    ['0202-11-10', '2026-11-20', 'Check the year'],
    ['2026-11-10', '9999-11-20', 'Check the year'],
  ])('from %s to %s is refused: %s', async (entryDate, exitDate, message) => {
    await expect(add([entryDate, exitDate])).rejects.toThrow(message);
  });

  it.each<Dates>([
    ['2026-11-19', '2026-11-25'],
    ['2026-11-01', '2026-11-11'],
    ['2026-11-15', '2026-11-15'],
    ['2026-11-01', '2026-11-30'],
    ['2026-11-01', null],
  ])('from %s to %s overlaps one from 10 to 20 November', async (entryDate, exitDate) => {
    await add(NOVEMBER);

    await expect(add([entryDate, exitDate])).rejects.toThrow('France, 10–20 Nov 2026');
  });

  it('may begin on the day that another ends', async () => {
    await add(NOVEMBER);

    await expect(add(['2026-11-20', '2026-11-25'])).resolves.toMatchObject({
      entryDate: '2026-11-20',
    });
  });

  it('of one day is not logged twice', async () => {
    await add(['2026-11-10', '2026-11-10']);

    await expect(add(['2026-11-10', '2026-11-10'])).rejects.toThrow('overlaps');
  });

  it('overlaps one on another visa of the same person', async () => {
    await storeVisa(services, { issuingCountry: 'JPN', isSchengen: false }, [NOVEMBER]);

    await expect(add(['2026-11-15', '2026-11-25'])).rejects.toThrow('Japan, 10–20 Nov 2026');
  });

  it('may share its days with other people’s', async () => {
    await storeVisa(services, { birthDate: '2015-01-01' }, [NOVEMBER]);
    await storeVisa(services, { profileId: (await storeProfile(services)).id }, [NOVEMBER]);

    await add(NOVEMBER);

    expect(await listVisits(services.database)).toHaveLength(3);
  });

  it('cannot be open beside another open one', async () => {
    await add(['2027-01-01', null]);

    await expect(add(['2027-01-07', null])).rejects.toThrow('open visit: France, since 1 Jan 2027');
  });

  it('may be planned for the day after an open one', async () => {
    await add(['2027-01-01', null]);

    await expect(add(['2027-01-08', '2027-01-10'])).resolves.toMatchObject({
      entryDate: '2027-01-08',
    });
  });

  it('is not compared with itself when edited', async () => {
    const { id } = await add(NOVEMBER);

    await editVisit(services, id, { exitDate: '2026-11-22' });

    expect(await listVisits(services.database)).toMatchObject([{ id, exitDate: '2026-11-22' }]);
  });

  it('goes with its visa, as does the rule', async () => {
    await add(NOVEMBER);
    await storeRule(services, visa);

    await deleteDocument(services, visa.id);

    expect(await readTravelLog(services.database)).toEqual({
      documents: [],
      visits: [],
      rules: [],
    });
  });
});

it('adds none of several visits when two of them overlap', async () => {
  const visits = [
    aVisit(visa, ['2027-02-01', '2027-02-10']),
    aVisit(visa, ['2027-02-09', '2027-02-15']),
  ];

  await expect(addVisits(services, visits)).rejects.toThrow('overlaps');

  expect(await listVisits(services.database)).toEqual([]);
});

describe('a visa past the Free cap', () => {
  beforeEach(async () => {
    await storeDocuments(services, 9);
    visa = await storeVisa(services, {}, [NOVEMBER]);
  });

  it('takes no new visit', async () => {
    await expect(add(['2026-12-01', '2026-12-05'])).rejects.toMatchObject({ reason: 'readOnly' });
  });

  it('still lets a visit be deleted', async () => {
    const [visit] = await listVisits(services.database);

    await deleteVisit(services, visit.id);

    expect(await listVisits(services.database)).toEqual([]);
  });
});

describe('a stay rule', () => {
  it('needs Pro', async () => {
    await expect(saveStayRule(services, aRule(visa))).rejects.toMatchObject({
      reason: 'stayRules',
    });
  });

  it('takes the place of the visa’s earlier rule', async () => {
    await setTier(services, { pro: true });
    await storeRule(services, visa);

    await saveStayRule(services, aRule(visa, { maxDays: 30 }));

    expect(await listStayRules(services.database)).toMatchObject([{ maxDays: 30 }]);
  });

  it.each([
    [{ maxDays: 0 }, 'whole number from 1 to 3650'],
    [{ maxDays: 1.5 }, 'whole number from 1 to 3650'],
    [{ windowDays: 3651 }, 'whole number from 1 to 3650'],
    [{ maxDays: 180, windowDays: 90 }, 'The window must be longer'],
    [{ validFrom: '2027-02-01', validTo: '2027-01-31' }, 'before the first valid day'],
    [{ validTo: '9999-01-01' }, 'Check the year'],
  ])('with %j is refused', async (changes, message) => {
    await setTier(services, { pro: true });

    await expect(saveStayRule(services, aRule(visa, changes))).rejects.toThrow(message);
  });
});

describe('a visa-free stay', () => {
  let passportId: string;

  beforeEach(async () => {
    passportId = (await storeDocument(services, { number: 'HK583920' })).id;
  });

  it('is a visa with the passport’s details and no expiry', async () => {
    const stay = await addVisaFreeStay(services, { passportId, destination: 'ESP' });

    expect(stay).toMatchObject({
      number: 'HK583920',
      surname: 'RAMAN',
      issuingCountry: 'ESP',
      expiryDate: null,
    });
    expect(isVisaFree(stay)).toBe(true);
  });

  it.each([
    ['ESP', true],
    ['IRL', false],
  ])('in %s has isSchengen %s', async (destination, isSchengen) => {
    expect(await addVisaFreeStay(services, { passportId, destination })).toMatchObject({
      isSchengen,
    });
  });

  it('is made once for a passport and a country', async () => {
    await addVisaFreeStay(services, { passportId, destination: 'JPN' });
    await addVisaFreeStay(services, { passportId, destination: 'JPN' });

    expect((await listDocuments(services.database)).filter(isVisaFree)).toHaveLength(1);
  });

  it('is made once for the whole Schengen area', async () => {
    await addVisaFreeStay(services, { passportId, destination: 'ESP' });
    await addVisaFreeStay(services, { passportId, destination: 'ITA' });

    expect((await listDocuments(services.database)).filter(isVisaFree)).toHaveLength(1);
  });

  it('counts against the document cap', async () => {
    await storeDocuments(services, 8);

    await expect(
      addVisaFreeStay(services, { passportId, destination: 'ESP' }),
    ).rejects.toMatchObject({ reason: 'documents' });
  });
});
