import { listDocuments } from '@/features/documents/headless';
import { listVisits, stayRuleTable } from '@/features/visits/headless';
import { aDocumentRow, aProfileRow, aVisitRow, UNTIDY_WALLET } from '@test/releases/untidyWallet';
import { BOTH_WAYS } from '@test/releases/version6';

const SCHENGEN_VISA = { type: 'visa', issuingCountry: 'FRA', visaCategory: 'C', isSchengen: 1 };

function aVisaFreeRow(id, changes = {}) {
  const record = { type: 'visa', visaCategory: 'Visa-free', number: 'TOM', expiryDate: null };
  return aDocumentRow(id, { ...record, issuingCountry: 'THA', ...changes });
}

describe.each(BOTH_WAYS)('a first-release wallet, %s', (_, bringIn) => {
  async function open(tables, files = []) {
    const { database } = await bringIn({
      files,
      tables: { profiles: [aProfileRow('me')], ...tables },
    });
    expect(await database.all('PRAGMA foreign_key_check')).toEqual([]);
    const documents = Object.fromEntries(
      (await listDocuments(database)).map((each) => [each.id, each]),
    );
    return {
      database,
      documents,
      visits: await listVisits(database),
      rules: await stayRuleTable.all(database),
    };
  }
  const openUntidy = () => open(UNTIDY_WALLET.tables, UNTIDY_WALLET.files);

  it('has each visit in a country, with the visa-free ones on a passport', async () => {
    const { visits, documents } = await openUntidy();

    expect(visits.map(({ documentId, country }) => [documentId, country])).toEqual([
      ['mia', 'JPN'],
      ['tom', 'ESP'],
      ['annaVisa', 'FRA'],
      ['granItaly', 'ITA'],
    ]);
    expect(Object.values(documents).filter(({ type }) => type === 'visa')).toHaveLength(1);
  });

  it('gives each holder their visa-free places, with the limits that they had', async () => {
    const { rules, documents } = await openUntidy();

    expect(
      new Set(rules.map(({ holderId, place, maxDays }) => [holderId, place, maxDays])),
    ).toEqual(
      new Set([
        [documents.tom.holderId, 'SCHENGEN', 90],
        [documents.mia.holderId, 'JPN', 180],
        [documents.granItaly.holderId, 'SCHENGEN', null],
      ]),
    );
  });

  it('moves a visa-free record’s photos and details to its passport', async () => {
    const { documents } = await openUntidy();

    expect(documents.tom).toMatchObject({
      images: ['tomPhoto', 'stampPhoto'],
      extra: { Note: 'Stamped in Madrid' },
    });
  });

  it('keeps its plan as a standalone one', async () => {
    const { database } = await openUntidy();

    expect(await database.all("SELECT kind, documentId FROM plans WHERE id = 'etias'")).toEqual([
      { kind: 'standalone', documentId: null },
    ]);
  });

  it('keeps two details of one name apart', async () => {
    const { documents } = await open({
      documents: [
        aDocumentRow('tom', { extra: '{"Note":"In the safe"}' }),
        aVisaFreeRow('thai', { extra: '{"Note":"TM6 card"}' }),
      ],
    });

    expect(documents.tom.extra).toEqual({ Note: 'In the safe', 'Note 2': 'TM6 card' });
  });

  it('makes one passport to review of the records whose passport is gone', async () => {
    const { documents, visits } = await open({
      documents: [aVisaFreeRow('thai'), aVisaFreeRow('japan', { issuingCountry: 'JPN' })],
      visits: [
        aVisitRow('thai', '2026-01-01', '2026-01-09'),
        aVisitRow('japan', '2026-02-01', '2026-02-09'),
      ],
    });

    expect(Object.values(documents)).toMatchObject([
      { type: 'passport', number: 'TOM', issuingCountry: 'CAN', needsReview: true },
    ]);
    expect(visits.map(({ country }) => country)).toEqual(['THA', 'JPN']);
  });

  it('takes the holder’s new passport where the old one is gone', async () => {
    const { visits } = await open({
      documents: [aVisaFreeRow('thai'), aDocumentRow('renewed')],
      visits: [aVisitRow('thai', '2026-01-01', '2026-01-09')],
    });

    expect(visits).toMatchObject([{ documentId: 'renewed' }]);
  });

  it('keeps a link to the record live, and leaves the passport’s reminders alone', async () => {
    const link = {
      id: 'link',
      documentId: 'thai',
      token: 't',
      fields: '[]',
      expiresAt: '2027-01-09T00:00:00.000Z',
      revoked: 0,
      revokePending: 0,
      serverId: 's',
      deviceToken: 'd',
    };
    const { database } = await open({
      documents: [aDocumentRow('tom'), aVisaFreeRow('thai')],
      shareLinks: [link],
      reminderSettings: [{ id: 'muted', scope: 'document', documentId: 'thai', offsetsDays: '[]' }],
    });

    expect(await database.all('SELECT documentId FROM shareLinks')).toEqual([
      { documentId: 'tom' },
    ]);
    expect(await database.all('SELECT * FROM reminderSettings')).toEqual([]);
  });

  it('leaves a record with an expiry date as a visa, with its rule', async () => {
    const { documents, rules } = await open({
      documents: [aDocumentRow('tom'), aVisaFreeRow('eta', { expiryDate: '2028-01-01' })],
      stayRules: [{ documentId: 'eta', maxDays: 60, windowDays: 180 }],
    });

    expect(documents.eta.type).toBe('visa');
    expect(rules).toMatchObject([{ documentId: 'eta', maxDays: 60 }]);
  });

  it('takes the newer of two rules for one place, and notes the older', async () => {
    const { documents, rules } = await open({
      documents: [
        aDocumentRow('tom'),
        aVisaFreeRow('older', { number: 'OLD' }),
        aVisaFreeRow('newer'),
      ],
      stayRules: [
        { documentId: 'older', maxDays: 30, windowDays: 180, validTo: '2024-07-14' },
        { documentId: 'newer', maxDays: 60, windowDays: 180, validTo: '2027-12-31' },
      ],
    });

    expect(rules).toMatchObject([{ place: 'THA', maxDays: 60, validTo: '2027-12-31' }]);
    expect(documents.tom.extra).toEqual({
      'Earlier stay rule': '30 days in any 180, until 2024-07-14',
    });
  });

  it('keeps the end of an older record’s rule, where the newer has no rule', async () => {
    const { rules } = await open({
      documents: [
        aDocumentRow('tom'),
        aVisaFreeRow('older', { number: 'OLD' }),
        aVisaFreeRow('newer'),
      ],
      stayRules: [{ documentId: 'older', maxDays: 30, windowDays: 180, validTo: '2027-03-31' }],
    });

    expect(rules).toMatchObject([{ maxDays: 30, validTo: '2027-03-31' }]);
  });

  it.each([
    ['short', SCHENGEN_VISA],
    ['long', { ...SCHENGEN_VISA, visaCategory: 'D', isSchengen: 0 }],
  ])('reads the country that the trip check noted, on a %s-stay visa', async (_, visa) => {
    const { visits } = await open({
      documents: [aDocumentRow('visa', visa)],
      visits: [{ ...aVisitRow('visa', '2027-03-01', '2027-03-09'), note: 'Portugal' }],
    });

    expect(visits).toMatchObject([{ country: 'PRT', note: 'Portugal' }]);
  });
});
