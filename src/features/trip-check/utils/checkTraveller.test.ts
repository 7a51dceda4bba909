import { aDocument } from '@test/builders';

import { checkTraveller } from './checkTraveller';

const JUNE = { entryDate: '2027-06-01', exitDate: '2027-06-20' };

const passport = (changes = {}) => aDocument({ issueDate: '2021-11-09', ...changes });
const german = (changes = {}) =>
  passport({ issuingCountry: 'DEU', nationality: 'DEU', ...changes });
const visa = (changes = {}) =>
  aDocument({ id: 'visa', type: 'visa', issuingCountry: 'JPN', ...changes });
const schengenVisa = (changes = {}) =>
  visa({ issuingCountry: 'FRA', isSchengen: true, ...changes });
const frenchPermit = (changes = {}) =>
  aDocument({ type: 'residence_permit', issuingCountry: 'FRA', ...changes });
const visit = (entryDate, exitDate) => ({ documentId: 'visa', entryDate, exitDate });

/** A trip from 1 to 20 June 2027, checked on 7 January. */
function check(
  destination,
  documents,
  { visits = [], rules = [], isPro = false, exitDate = JUNE.exitDate } = {},
) {
  const context = {
    trip: { destination, ...JUNE, exitDate },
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

  it('is called expired once it is', () => {
    expect(check('JPN', [passport({ expiryDate: '2027-01-06' })])).toMatch(
      /^stop: .*expired on 6 Jan 2027/,
    );
  });

  it('is not held to Schengen’s three months for someone who lives there', () => {
    expect(check('FRA', [passport({ expiryDate: '2027-07-01' }), frenchPermit()])).toMatch(
      /^look: .*under six months/,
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

  it('that ended last is the one named', () => {
    const ended = [visa({ expiryDate: '2025-03-01' }), visa({ expiryDate: '2020-01-01' })];

    expect(check('JPN', [passport(), ...ended])).toMatch(/ended on 1 Mar 2025/);
  });

  it('is a caution when a later planned visit needs its one entry', () => {
    const visits = [visit('2027-10-01', '2027-10-09')];

    expect(check('JPN', [passport(), visa({ entries: 'single' })], { visits })).toMatch(
      /^look: .*too few entries/,
    );
  });

  it('from another Schengen state is a caution while it is not marked as Schengen', () => {
    expect(check('ESP', [passport(), schengenVisa({ isSchengen: false })])).toMatch(
      /^look: .*isn’t marked/,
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

  it('counts the days on other Schengen visas where the destination’s is unmarked', () => {
    const unmarked = visa({ id: 'unmarked', issuingCountry: 'ESP' });

    expect(
      check('ESP', [...documents, unmarked], { visits: eightyDaysInSpring, isPro: true }),
    ).toMatch(/^stop: The stay rule allows 10 days/);
  });

  it('holds again once a residence permit has ended', () => {
    expect(
      check('FRA', [passport(), frenchPermit({ expiryDate: '2025-01-01' })], { isPro: true }),
    ).toMatch(/allows up to 90 days/);
  });

  it('says that an open visit is counted only through today', () => {
    const visits = [visit('2027-01-01', null)];

    expect(check('ESP', documents, { visits, isPro: true })).toMatch(
      /if the current visit ends today/,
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
    expect(
      check('ESP', [frenchPermit(), ...documents], { visits: eightyDaysInSpring, isPro: true }),
    ).toMatch(/^fine: .*aren’t counted here/);
  });
});

describe('a Schengen trip of 91 days', () => {
  const exitDate = '2027-08-30';

  it('will not work on Free either', () => {
    expect(check('ESP', [passport()], { exitDate })).toMatch(/^stop: .*the trip takes 91/);
  });

  it('will not work for a resident of another Schengen state', () => {
    expect(check('ESP', [passport(), frenchPermit()], { exitDate })).toMatch(/^stop: .*takes 91/);
  });

  it('is no problem for someone who lives there', () => {
    expect(check('FRA', [passport(), frenchPermit()], { exitDate })).toMatch(/^fine/);
  });
});
