import { FakeDisk } from '@test/fakes/disk';

import { MIGRATIONS } from '.';
import { defineTable, migrate } from '..';

const documents = defineTable('documents', { key: 'id' });

// prettier-ignore
const ANNAS_PASSPORT = {
  profileId: 'family', type: 'passport', surname: 'BERG', givenNames: 'ANNA', birthDate: '1990-04-23',
  nationality: 'IND', issuingCountry: 'IND', isSchengen: 0, images: '[]', extra: '{}', source: 'manual',
  needsReview: 0, reviewMarks: '{}', nfcVerified: 0, createdAt: '', updatedAt: '',
};
const SCHENGEN_VISA = { type: 'visa', isSchengen: 1 };
const VISA_FREE = { ...SCHENGEN_VISA, visaCategory: 'Visa-free' };

/** Stores these rows at version 6, and gives each one back at version 7 with its holder's EES date. */
async function migrated(rows) {
  const connection = await new FakeDisk().connect();
  await migrate(connection, MIGRATIONS.slice(0, 6));
  await connection.run(
    "INSERT INTO profiles VALUES ('family', 'Me', 'self', ''), ('own', 'Anna', 'partner', '')",
  );
  for (const [id, row] of Object.entries(rows)) {
    await documents.put(connection, { ...ANNAS_PASSPORT, id, number: id, ...row });
  }

  await migrate(connection, MIGRATIONS.slice(0, 7));
  const after = await connection.all(`
    SELECT documents.*, eesFirstDate FROM documents
    JOIN holders ON holders.id = holderId AND holders.profileId = documents.profileId`);
  return Object.fromEntries(after.map((row) => [row.id, row]));
}

it('gives twins a holder each', async () => {
  const { anna, twin } = await migrated({ anna: {}, twin: { givenNames: 'MIA' } });

  expect(twin.holderId).not.toBe(anna.holderId);
});

it('gives a document without a birth date to the person of that name', async () => {
  const { undated, tom } = await migrated({
    undated: { givenNames: 'Tom', birthDate: null },
    anna: {},
    tom: { givenNames: 'TOM', birthDate: '1988-02-02' },
  });

  expect(undated.holderId).toBe(tom.holderId);
});

it('keeps a replaced passport with its replacement, under another surname too', async () => {
  const { married, maiden } = await migrated({
    married: {},
    maiden: { surname: 'HARTLEY', birthDate: null, replacedById: 'married' },
  });

  expect(maiden.holderId).toBe(married.holderId);
});

it('moves the EES date from a visa to its holder alone', async () => {
  const { anna, tom } = await migrated({
    anna: {},
    visa: { ...SCHENGEN_VISA, eesFirstDate: '2025-11-03' },
    tom: { givenNames: 'TOM', birthDate: null },
  });

  expect([anna.eesFirstDate, tom.eesFirstDate]).toEqual(['2025-11-03', null]);
});

it('keeps a person’s own EES date over one that a visa without a birth date picked up', async () => {
  const { own } = await migrated({
    own: { ...SCHENGEN_VISA, eesFirstDate: '2026-11-15' },
    undated: { ...SCHENGEN_VISA, birthDate: null, eesFirstDate: '2026-02-03' },
  });

  expect(own.eesFirstDate).toBe('2026-11-15');
});

it('brings a visa-free record after its passport, which was moved and corrected', async () => {
  const { passport, record } = await migrated({
    passport: { profileId: 'own', birthDate: '1990-04-28' },
    record: { ...VISA_FREE, number: 'passport' },
  });

  expect(record).toMatchObject({
    holderId: passport.holderId,
    profileId: 'own',
    passportId: 'passport',
  });
});

it('keeps a visa-free record whose passport is gone', async () => {
  const { record } = await migrated({ record: { ...VISA_FREE, eesFirstDate: '2025-11-03' } });

  expect(record).toMatchObject({ passportId: null, eesFirstDate: '2025-11-03' });
});

it.each([
  ['Type D', 'long'],
  ['C', 'short'],
  [null, 'short'],
])('stores a visa of category %s as a %s stay', async (visaCategory, kind) => {
  const { visa } = await migrated({ visa: { type: 'visa', visaCategory } });

  expect(visa.visaKind).toBe(kind);
});

it('links an ESTA to the passport that was in use when it was issued', async () => {
  const { esta } = await migrated({
    renewed: { issueDate: '2026-12-01' },
    old: { issueDate: '2017-11-21', replacedById: 'renewed' },
    esta: { type: 'visa', visaCategory: 'ESTA', issueDate: '2025-11-01' },
  });

  expect(esta).toMatchObject({ isElectronic: 1, passportId: 'old' });
});

it('leaves an ESTA unlinked where either of two passports could be the one', async () => {
  const { esta } = await migrated({
    one: {},
    other: {},
    esta: { type: 'visa', visaCategory: 'ESTA' },
  });

  expect(esta.passportId).toBeNull();
});
