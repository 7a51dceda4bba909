import { play } from './play';

const DANA = { givenNames: 'Dana', surname: 'Ortiz', birthDate: '1991-02-04' };

function document(key, type, issuingCountry, fields) {
  return {
    ...DANA,
    key,
    type,
    issuingCountry,
    number: (fields.key ?? key).toUpperCase(),
    ...fields,
  };
}

/** Its key is `passport`, and it runs from 2022 to 2032. */
export function passport(country, changes = {}) {
  const dates = { issueDate: '2022-05-03', expiryDate: '2032-05-02' };
  return document('passport', 'passport', country, { nationality: country, ...dates, ...changes });
}

export function idCard(country, changes = {}) {
  return passport(country, { key: 'card', type: 'id_card', ...changes });
}

/** Its key is `visa`, and it is for any number of entries. */
export function visa(country, issueDate, expiryDate, changes = {}) {
  return document('visa', 'visa', country, {
    issueDate,
    expiryDate,
    entries: 'multiple',
    ...changes,
  });
}

export function schengenVisa(issueDate, expiryDate, changes = {}) {
  return visa('FRA', issueDate, expiryDate, { isSchengen: true, visaKind: 'short', ...changes });
}

export function permit(country, issueDate, expiryDate, changes = {}) {
  return document('permit', 'residence_permit', country, { issueDate, expiryDate, ...changes });
}

export function visit(on, country, entryDate, exitDate, allowedUntil = null) {
  return { on, country, entryDate, exitDate, allowedUntil };
}

export function visaFree(country, limit = {}) {
  return { on: 'passport', country, ...limit };
}

/** Nine days in March, unless told. */
export function trip(destination, entryDate = '2027-03-20', exitDate = '2027-03-28') {
  return { destination, entryDate, exitDate };
}

/** The answers for the one person in a life, who has Pro on 8 January 2027 unless told. */
export async function live(life) {
  const { people, reminds, ...answers } = await play({ today: '2027-01-08', pro: true, ...life });
  const [[key]] = people;
  return Object.fromEntries(
    Object.entries(answers).map(([question, byKey]) => [question, byKey[key]]),
  );
}
