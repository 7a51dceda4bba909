import { aDocument, aProfile } from '@test/builders';

import { checkTraveller } from './checkTraveller';
import { listTravellers } from './travellers';

const JUNE = { entryDate: '2027-06-01', exitDate: '2027-06-20' };

const passport = (changes = {}) => aDocument({ issueDate: '2021-11-09', ...changes });
const german = (changes = {}) =>
  passport({ issuingCountry: 'DEU', nationality: 'DEU', ...changes });
const visa = (changes = {}) =>
  aDocument({ id: 'visa', type: 'visa', issuingCountry: 'JPN', ...changes });
const schengenVisa = (changes = {}) =>
  visa({ issuingCountry: 'FRA', isSchengen: true, ...changes });
const visit = (entryDate, exitDate) => ({ documentId: 'visa', entryDate, exitDate });

/** A trip from 1 to 20 June 2027, checked on 7 January. */
function check(destination, documents, { visits = [], rules = [], isPro = false } = {}) {
  const context = {
    trip: { destination, ...JUNE },
    log: { documents, visits, rules },
    today: '2027-01-07',
    isPro,
  };
  const { verdict, findings } = checkTraveller(documents, context);
  return `${verdict}: ${findings.map(({ reason }) => reason).join(' ')}`;
}

describe('a passport', () => {
  it('will not work if it expires before the return', () => {
    expect(check('JPN', [passport({ expiryDate: '2027-06-19' })])).toMatch(
      /^stop: .*before the trip ends/,
    );
  });

  it('is a caution outside Schengen with under six months left', () => {
    expect(check('JPN', [passport({ expiryDate: '2027-12-19' })])).toMatch(
      /^look: .*under six months/,
    );
  });

  it('serves outside Schengen with six months left', () => {
    expect(check('JPN', [passport({ expiryDate: '2027-12-20' })])).toMatch(/^fine/);
  });

  it('will not work for Schengen a day short of three months after leaving', () => {
    expect(check('ESP', [passport({ expiryDate: '2027-09-19' })])).toMatch(
      /^stop: .*until 20 Sep 2027/,
    );
  });

  it('serves for Schengen with three months after leaving', () => {
    expect(check('ESP', [passport({ expiryDate: '2027-09-20' })])).toMatch(/^fine/);
  });

  it('will not work for Schengen once it is ten years old at entry', () => {
    expect(check('ESP', [passport({ issueDate: '2017-06-01' })])).toMatch(/^stop: .*ten years old/);
  });

  it('serves for Schengen when it turns ten during the trip', () => {
    expect(check('ESP', [passport({ issueDate: '2017-06-02' })])).toMatch(/^fine/);
  });

  it('has an unknown issue date called unknown', () => {
    expect(check('ESP', [passport({ issueDate: null })])).toMatch(/^look: .*issue date is unknown/);
  });

  it('cannot be checked without an expiry date', () => {
    expect(check('JPN', [passport({ expiryDate: null })])).toMatch(/^look: .*no expiry date/);
  });

  it('does not count once it is replaced', () => {
    expect(check('JPN', [passport({ replacedById: 'new' })])).toMatch(
      /^look: There is no passport/,
    );
  });
});

describe('a citizen', () => {
  it('goes home on a passport that only just lasts', () => {
    expect(check('CAN', [passport({ expiryDate: '2027-06-20' })])).toMatch(
      /^fine: .*rules for visitors don’t apply/,
    );
  });

  it('of one Schengen state is no visitor in another', () => {
    expect(check('ESP', [german({ expiryDate: '2027-06-21', issueDate: null })])).toMatch(/^fine/);
  });

  it('of Europe may travel there on an ID card', () => {
    expect(check('ESP', [german({ type: 'id_card' })])).toMatch(
      /^look: ID card \(Germany\) serves/,
    );
  });
});

describe('a dual national', () => {
  it('is told to use the passport that makes them a citizen', () => {
    expect(check('ESP', [german(), passport()])).toMatch(/^fine: Passport \(Germany\) serves/);
  });

  it('is told to use the passport that lasts', () => {
    expect(check('JPN', [passport(), german({ expiryDate: '2027-07-01' })])).toMatch(
      /^fine: Passport \(Canada\) serves/,
    );
  });

  it('is cautioned when the destination’s own passport has lapsed', () => {
    expect(check('CAN', [passport({ expiryDate: '2027-01-01' }), german()])).toMatch(
      /^look: .*make their citizens enter on it/,
    );
  });
});

describe('a held visa', () => {
  it('will not work if it ends before the return', () => {
    expect(check('JPN', [passport(), visa({ expiryDate: '2027-06-19' })])).toMatch(
      /^stop: Visa \(Japan\) is valid only until/,
    );
  });

  it('will not work if it starts after the arrival', () => {
    expect(check('JPN', [passport(), visa({ issueDate: '2027-06-02' })])).toMatch(
      /^stop: .*starts on 2 Jun/,
    );
  });

  it('will not work with no entries left', () => {
    const visits = [visit('2026-05-01', '2026-05-09')];

    expect(check('JPN', [passport(), visa({ entries: 'single' })], { visits })).toMatch(
      /^stop: .*no entries left/,
    );
  });

  it('keeps its one entry for this very trip once that is saved', () => {
    const visits = [visit(JUNE.entryDate, JUNE.exitDate)];

    expect(check('JPN', [passport(), visa({ entries: 'single' })], { visits })).toMatch(/^fine/);
  });

  it('is only a caution when it ended long ago', () => {
    expect(check('JPN', [passport(), visa({ expiryDate: '2020-01-01' })])).toMatch(
      /^look: .*new one may be needed/,
    );
  });

  it('gives way to a newer one', () => {
    const documents = [passport(), visa({ id: 'new' }), visa({ expiryDate: '2027-03-01' })];

    expect(check('JPN', documents)).toMatch(/^fine/);
  });

  it('from one Schengen state covers another', () => {
    expect(check('ESP', [passport(), schengenVisa()])).toMatch(/^fine: .*Visa \(France\) covers/);
  });

  it('for another country is left out', () => {
    expect(check('USA', [passport(), visa({ expiryDate: '2027-03-01' })])).toMatch(/^fine/);
  });
});

describe('the stay rule', () => {
  const documents = [passport(), schengenVisa()];
  const eightyDaysInSpring = [visit('2027-03-01', '2027-05-19')];

  it('stops a trip that needs more days than are left', () => {
    expect(check('ESP', documents, { visits: eightyDaysInSpring, isPro: true })).toMatch(
      /^stop: The stay rule allows 10 days, and the trip takes 20/,
    );
  });

  it('is not checked on Free', () => {
    expect(check('ESP', documents, { visits: eightyDaysInSpring })).toMatch(/^fine/);
  });

  it('cautions when the trip crowds out a later one', () => {
    const visits = [visit('2027-07-01', '2027-09-18')];

    expect(check('ESP', documents, { visits, isPro: true })).toMatch(/^look: Staying over 10 days/);
  });

  it('is the visa’s own outside Schengen', () => {
    const rules = [{ documentId: 'visa', maxDays: 15, windowDays: 90 }];

    expect(check('JPN', [passport(), visa()], { rules, isPro: true })).toMatch(
      /^stop: The stay rule allows 15 days/,
    );
  });

  it('is mentioned and not counted for a resident of another Schengen state', () => {
    const permit = aDocument({ type: 'residence_permit', issuingCountry: 'FRA' });

    expect(
      check('ESP', [permit, ...documents], { visits: eightyDaysInSpring, isPro: true }),
    ).toMatch(/^fine: .*aren’t counted here/);
  });
});

it('tells apart a family that shares one profile', () => {
  const family = [passport(), passport({ givenNames: 'THEO', birthDate: '2019-05-06' })];

  expect(listTravellers([aProfile({ id: 'profile' })], family)).toMatchObject([
    { name: 'Maya Raman', documents: [family[0]] },
    { name: 'Theo Raman', documents: [family[1]] },
  ]);
});
