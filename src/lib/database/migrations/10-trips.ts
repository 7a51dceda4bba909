import type { Sql, SqlConnection } from '../database';

// prettier-ignore
const SCHENGEN_NAMES = {
  AUT: 'Austria', BEL: 'Belgium', BGR: 'Bulgaria', HRV: 'Croatia', CZE: 'Czechia', DNK: 'Denmark',
  EST: 'Estonia', FIN: 'Finland', FRA: 'France', DEU: 'Germany', GRC: 'Greece', HUN: 'Hungary',
  ISL: 'Iceland', ITA: 'Italy', LVA: 'Latvia', LIE: 'Liechtenstein', LTU: 'Lithuania',
  LUX: 'Luxembourg', MLT: 'Malta', NLD: 'Netherlands', NOR: 'Norway', POL: 'Poland',
  PRT: 'Portugal', ROU: 'Romania', SVK: 'Slovakia', SVN: 'Slovenia', ESP: 'Spain', SWE: 'Sweden',
  CHE: 'Switzerland',
};
const SCHENGEN_AREA = [...Object.keys(SCHENGEN_NAMES), 'AND', 'MCO', 'SMR', 'VAT', 'EUE'];

const RESHAPE = `
  ALTER TABLE visits ADD COLUMN country TEXT NOT NULL DEFAULT '';
  ALTER TABLE visits ADD COLUMN allowedUntil TEXT;

  ALTER TABLE stayRules RENAME TO oldStayRules;
  -- A rule belongs to a visa, or to a holder who needs no visa for a place.
  CREATE TABLE stayRules (
    id TEXT PRIMARY KEY,
    documentId TEXT UNIQUE REFERENCES documents ON DELETE CASCADE,
    holderId TEXT REFERENCES holders ON DELETE CASCADE,
    place TEXT,
    maxDays INTEGER,
    windowDays INTEGER,
    daysPerVisit INTEGER,
    monthsPerVisit INTEGER,
    validFrom TEXT,
    validTo TEXT,
    UNIQUE (holderId, place)
  ) STRICT;
  INSERT INTO stayRules (id, documentId, maxDays, windowDays, validFrom, validTo)
  SELECT documentId, documentId, maxDays, windowDays, validFrom, validTo FROM oldStayRules;
  DROP TABLE oldStayRules;

  CREATE TRIGGER visitsOutliveTheirDocument BEFORE DELETE ON documents
  WHEN OLD.type IN ('passport', 'id_card', 'residence_permit')
  BEGIN
    UPDATE visits SET documentId = coalesce((
      SELECT id FROM documents
      WHERE holderId = OLD.holderId AND id <> OLD.id AND CASE OLD.type
        WHEN 'residence_permit' THEN type = OLD.type AND issuingCountry = OLD.issuingCountry
        ELSE type IN ('passport', OLD.type)
      END
      ORDER BY replacedById IS NOT NULL OR lostOn IS NOT NULL, expiryDate DESC LIMIT 1
    ), OLD.id) WHERE documentId = OLD.id;
  END;
`;

// The trip check of version 6 saved a trip's country as its note.
const FILL_COUNTRIES = `
  WITH states AS (SELECT key AS code, value AS name FROM json_each(?))
  UPDATE visits SET country = CASE
    WHEN NOT visa.isSchengen AND visa.issuingCountry NOT IN (SELECT code FROM states)
      THEN visa.issuingCountry
    ELSE coalesce(
      (SELECT code FROM states WHERE name = visits.note COLLATE NOCASE),
      (SELECT code FROM states WHERE code = visa.issuingCountry),
      'EUE')
  END
  FROM documents AS visa WHERE visa.id = visits.documentId
`;

// One with an expiry date or a scanned zone is a real authorisation, which must go on reminding.
const VISA_FREE_RECORDS = `
  SELECT * FROM documents
  WHERE type = 'visa' AND lower(visaCategory) IN ('visa-free', 'visa free', 'visafree')
    AND expiryDate IS NULL AND mrzRaw IS NULL
  ORDER BY createdAt DESC, rowid DESC
`;

const RULE_IN_WORDS = `maxDays || ' days in any ' || windowDays || coalesce(', until ' || validTo, '')`;

/** What version 6 kept for a visa-free stay: a visa with the details of a passport. */
interface VisaFreeRecord {
  id: string;
  holderId: string;
  passportId: string | null;
  issuingCountry: string;
  issueDate: string | null;
  isSchengen: number;
  images: string;
  extra: string;
}

type Passport = Pick<VisaFreeRecord, 'id' | 'images' | 'extra'>;
type Details = Record<string, string>;

/** Gives the holder the record's rule. One that a newer record's displaces comes back as a detail. */
async function moveRule(sql: Sql, record: VisaFreeRecord): Promise<Details> {
  const { id, holderId, issuingCountry, issueDate, isSchengen } = record;
  const place = isSchengen || SCHENGEN_AREA.includes(issuingCountry) ? 'SCHENGEN' : issuingCountry;
  await sql.run(
    `INSERT INTO stayRules (id, holderId, place, maxDays, windowDays, validFrom, validTo)
     SELECT 'visa-free-' || record.id, ?, ?, maxDays, windowDays, coalesce(rule.validFrom, ?), validTo
     FROM documents AS record LEFT JOIN stayRules AS rule ON documentId = record.id
     WHERE record.id = ?
     ON CONFLICT (holderId, place) DO UPDATE SET
       maxDays = excluded.maxDays, windowDays = excluded.windowDays,
       validFrom = excluded.validFrom, validTo = excluded.validTo
     WHERE maxDays IS NULL AND excluded.maxDays IS NOT NULL`,
    [holderId, place, issueDate, id],
  );
  const [displaced] = await sql.all<{ words: string }>(
    `SELECT ${RULE_IN_WORDS} AS words FROM stayRules WHERE documentId = ?
     EXCEPT SELECT ${RULE_IN_WORDS} FROM stayRules WHERE holderId = ? AND place = ?`,
    [id, holderId, place],
  );
  await sql.run('DELETE FROM stayRules WHERE documentId = ?', [id]);
  return displaced ? { 'Earlier stay rule': displaced.words } : {};
}

async function findPassport(sql: Sql, record: VisaFreeRecord): Promise<Passport | undefined> {
  const [passport] = await sql.all<Passport>(
    `SELECT id, images, extra FROM documents WHERE holderId = ? AND type = 'passport'
     ORDER BY id IS NOT ?, replacedById IS NOT NULL, expiryDate DESC`,
    [record.holderId, record.passportId],
  );
  return passport;
}

/** The record is all that is left of the passport, so it stands for it, marked for review. */
function turnIntoPassport(sql: Sql, { id }: VisaFreeRecord): Promise<void> {
  return sql.run(
    `UPDATE documents SET
       type = 'passport', issuingCountry = coalesce(nullif(nationality, ''), 'XXX'),
       issueDate = NULL, visaCategory = NULL, visaKind = NULL, entries = NULL, isSchengen = 0,
       needsReview = 1, reviewMarks = '{"issuingCountry":"unsure","expiryDate":"unsure"}'
     WHERE id = ?`,
    [id],
  );
}

function withDetails(own: Details, added: Details): Details {
  const details = new Map(Object.entries(own));
  for (const [name, value] of Object.entries(added)) {
    let freeName = name;
    for (let copy = 2; (details.get(freeName) ?? value) !== value; copy += 1) {
      freeName = `${name} ${copy}`;
    }
    details.set(freeName, value);
  }
  return Object.fromEntries(details);
}

/** Foreign keys are off during a migration, so each table that names the record is seen to. */
async function mergeIntoPassport(
  sql: Sql,
  record: VisaFreeRecord,
  passport: Passport,
  ruleDetails: Details,
): Promise<void> {
  const images = [...JSON.parse(passport.images), ...JSON.parse(record.images)];
  const added = withDetails(JSON.parse(record.extra), ruleDetails);
  await sql.run('UPDATE documents SET images = ?, extra = ? WHERE id = ?', [
    JSON.stringify(images),
    JSON.stringify(withDetails(JSON.parse(passport.extra), added)),
    passport.id,
  ]);

  const references: [table: string, column: string, newId: string | null][] = [
    ['visits', 'documentId', passport.id],
    ['shareLinks', 'documentId', passport.id],
    ['documents', 'replacedById', passport.id],
    // Its plans were not about renewing the passport, so they become standalone.
    ['plans', 'documentId', null],
    ['scheduledReminders', 'documentId', null],
  ];
  for (const [table, column, newId] of references) {
    await sql.run(`UPDATE ${table} SET ${column} = ? WHERE ${column} = ?`, [newId, record.id]);
  }
  // With no expiry date it never reminded, and its timing must not become the passport's.
  await sql.run('DELETE FROM reminderSettings WHERE documentId = ?', [record.id]);
  await sql.run('DELETE FROM remindersSeen WHERE documentId = ?', [record.id]);
  await sql.run('DELETE FROM documents WHERE id = ?', [record.id]);
}

export async function trips(connection: SqlConnection): Promise<void> {
  await connection.runScript(RESHAPE);
  await connection.run(FILL_COUNTRIES, [JSON.stringify(SCHENGEN_NAMES)]);

  for (const record of await connection.all<VisaFreeRecord>(VISA_FREE_RECORDS)) {
    const ruleDetails = await moveRule(connection, record);
    const passport = await findPassport(connection, record);
    if (passport) await mergeIntoPassport(connection, record, passport, ruleDetails);
    else await turnIntoPassport(connection, record);
  }
}
