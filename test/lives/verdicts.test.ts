import {
  idCard,
  live,
  passport,
  permit,
  schengenVisa,
  trip,
  visa,
  visaFree,
  visit,
} from './builders';

const AMERICAN = passport('USA');
const INDIAN = passport('IND');
const SCHENGEN_VISA = schengenVisa('2026-06-01', '2028-05-31');
const SINGLE_ENTRY = schengenVisa('2026-12-01', '2027-06-30', { entries: 'single' });
const NO_VISA_FOR_SPAIN = { rules: [visaFree('ESP')], trip: trip('ESP') };
const ESTA = visa('USA', '2026-06-01', '2028-05-31', { isElectronic: true, passport: 'passport' });
const NINETY_DAYS_ON_VISA = [{ on: 'visa', country: 'USA', daysPerVisit: 90 }];

// prettier-ignore
const PASSPORTS = [
  ['fine', 'a European with an ID card alone', { documents: [idCard('DEU')], trip: trip('ESP') }],
  ['fine', 'a European whose passport is lost but who has an ID card', { documents: [passport('DEU', { isLost: true }), idCard('DEU')], trip: trip('ESP') }],
  ['stop', 'a European whose only document is a lost ID card', { documents: [idCard('DEU', { isLost: true })], trip: trip('ESP') }],
  ['stop', 'an ID card and an expired passport, outside Europe', { documents: [passport('DEU', { expiryDate: '2026-12-01' }), idCard('DEU')], trip: trip('JPN') }],
  ['look', 'the same, where the ID card has served before', { documents: [passport('DEU', { expiryDate: '2026-12-01' }), idCard('DEU')], visits: [visit('card', 'TUR', '2026-05-01', '2026-05-09')], trip: trip('TUR') }],
  ['fine', 'a citizen going home with two days left on the passport', { pro: false, documents: [passport('IND', { expiryDate: '2027-03-30' })], trip: trip('IND') }],
  ['fine', 'a European dual national, for 200 days', { documents: [AMERICAN, passport('ITA', { key: 'italian' })], trip: trip('ESP', '2027-03-01', '2027-09-16') }],
  ['look', 'a dual national whose passport of that country has expired', { documents: [passport('USA', { expiryDate: '2026-12-01' }), passport('CAN', { key: 'canadian' })], trip: trip('USA') }],
  ['fine', 'exactly three months left after leaving Schengen', { documents: [passport('USA', { expiryDate: '2027-06-28' })], ...NO_VISA_FOR_SPAIN }],
  ['stop', 'a day less than that', { documents: [passport('USA', { expiryDate: '2027-06-27' })], ...NO_VISA_FOR_SPAIN }],
  ['stop', 'the same passport for the Vatican', { documents: [passport('USA', { expiryDate: '2027-06-27' })], rules: [visaFree('ITA')], trip: trip('VAT') }],
  ['stop', 'a passport that is ten years old on arrival in Schengen', { documents: [passport('GBR', { issueDate: '2017-03-20', expiryDate: '2027-12-20' })], ...NO_VISA_FOR_SPAIN }],
  ['fine', 'one that turns ten the day after', { documents: [passport('GBR', { issueDate: '2017-03-21', expiryDate: '2027-12-20' })], ...NO_VISA_FOR_SPAIN }],
  ['look', 'one whose issue date is unknown', { documents: [passport('GBR', { issueDate: null })], ...NO_VISA_FOR_SPAIN }],
  ['fine', 'an emergency passport in place of a lost one', { documents: [passport('USA', { isLost: true }), passport('USA', { key: 'emergency', issueDate: '2027-01-05', expiryDate: '2028-01-04' })], ...NO_VISA_FOR_SPAIN }],
  ['stop', 'a replaced passport that would last, beside a new one that will not', { documents: [passport('USA', { replacedBy: 'emergency' }), passport('USA', { key: 'emergency', issueDate: '2027-01-05', expiryDate: '2027-04-04' })], ...NO_VISA_FOR_SPAIN }],
  ['look', 'under six months left, outside Schengen', { documents: [passport('USA', { expiryDate: '2027-08-01' })], rules: [visaFree('THA', { daysPerVisit: 60 })], trip: trip('THA') }],
  ['look', 'a visa and no passport', { documents: [SCHENGEN_VISA], trip: trip('ESP') }],
];

// prettier-ignore
const RIGHT_TO_ENTER = [
  ['unchecked', 'Schengen with no visa and nothing said', { documents: [AMERICAN], trip: trip('ESP') }],
  ['unchecked', 'the same after an earlier visit on the passport', { documents: [AMERICAN], visits: [visit('passport', 'ESP', '2025-05-01', '2025-05-09')], trip: trip('ESP') }],
  ['fine', 'Italy, once Spain is said to be visa-free', { pro: false, documents: [AMERICAN], rules: [visaFree('ESP')], trip: trip('ITA') }],
  ['unchecked', 'Ireland on a Schengen visa', { documents: [INDIAN, SCHENGEN_VISA], trip: trip('IRL') }],
  ['fine', 'San Marino on a Schengen visa', { documents: [INDIAN, SCHENGEN_VISA], trip: trip('SMR') }],
  ['look', 'Andorra on a visa for one entry', { documents: [INDIAN, SINGLE_ENTRY], trip: trip('AND') }],
  ['look', 'a French visa that is not marked as Schengen, for Spain', { documents: [INDIAN, visa('FRA', '2026-06-01', '2028-05-31')], trip: trip('ESP') }],
  ['look', 'a visa that expired last year', { documents: [INDIAN, schengenVisa('2025-06-01', '2026-05-31')], trip: trip('ESP') }],
  ['fine', 'the same for someone who needs none now', { documents: [INDIAN, schengenVisa('2025-06-01', '2026-05-31')], ...NO_VISA_FOR_SPAIN }],
  ['stop', 'a visa that starts a day late', { documents: [INDIAN, schengenVisa('2027-01-01', '2027-06-30', { validFrom: '2027-03-21' })], trip: trip('ESP') }],
  ['stop', 'two visas with a day between them', { documents: [INDIAN, schengenVisa('2026-06-01', '2027-03-22'), schengenVisa('2027-03-24', '2028-03-23', { key: 'next' })], trip: trip('ESP') }],
  ['stop', 'a visa that falls short, beside one without dates', { documents: [INDIAN, schengenVisa('2026-06-01', '2027-03-22'), schengenVisa(null, null, { key: 'undated' })], trip: trip('ESP') }],
  ['look', 'a visa that falls short, though none is said to be needed', { documents: [INDIAN, schengenVisa('2026-06-01', '2027-03-22')], ...NO_VISA_FOR_SPAIN }],
  ['look', 'a US visa that ends during the trip', { documents: [INDIAN, visa('USA', '2017-03-23', '2027-03-22')], rules: NINETY_DAYS_ON_VISA, trip: trip('USA') }],
  ['stop', 'one that ends before it', { documents: [INDIAN, visa('USA', '2017-03-20', '2027-03-19')], rules: NINETY_DAYS_ON_VISA, trip: trip('USA') }],
  ['stop', 'a single entry that is used', { documents: [INDIAN, SINGLE_ENTRY], visits: [visit('visa', 'FRA', '2026-12-01', '2026-12-09')], trip: trip('ESP') }],
  ['look', 'a single entry that a later plan needs', { documents: [INDIAN, SINGLE_ENTRY], visits: [visit('visa', 'FRA', '2027-05-01', '2027-05-09')], trip: trip('ESP') }],
  ['fine', 'a single entry, for a leg that leads into that plan', { documents: [INDIAN, SINGLE_ENTRY], visits: [visit('visa', 'FRA', '2027-03-28', '2027-04-02')], trip: trip('ESP') }],
  ['stop', 'a single entry, after a day out of the area', { documents: [INDIAN, SINGLE_ENTRY], visits: [visit('visa', 'FRA', '2027-03-10', '2027-03-20'), visit('passport', 'GBR', '2027-03-20', '2027-03-20')], trip: trip('ESP') }],
  ['fine', 'a first trip on a visa whose entries are blank', { documents: [INDIAN, { ...SCHENGEN_VISA, entries: null }], trip: trip('ESP') }],
  ['unchecked', 'a second trip on it', { documents: [INDIAN, { ...SCHENGEN_VISA, entries: null }], visits: [visit('visa', 'FRA', '2026-12-01', '2026-12-09')], trip: trip('ESP') }],
  ['look', 'an ESTA that names no passport, and is older than the only one', { documents: [passport('GBR', { issueDate: '2027-01-05' }), { ...ESTA, passport: undefined }], rules: NINETY_DAYS_ON_VISA, trip: trip('USA') }],
  ['fine', 'an ESTA on the passport in use', { documents: [passport('GBR'), ESTA], rules: NINETY_DAYS_ON_VISA, trip: trip('USA') }],
  ['stop', 'an ESTA whose passport expires first, though another lasts', { documents: [passport('GBR', { expiryDate: '2027-03-01' }), passport('IRL', { key: 'irish' }), ESTA], rules: NINETY_DAYS_ON_VISA, trip: trip('USA') }],
  ['stop', 'an ESTA whose passport is lost, though another lasts', { documents: [passport('GBR', { isLost: true }), passport('IRL', { key: 'irish' }), ESTA], rules: NINETY_DAYS_ON_VISA, trip: trip('USA') }],
  ['look', 'an expired ESTA, though no visa is needed', { documents: [passport('GBR'), { ...ESTA, expiryDate: '2026-12-01' }], rules: [visaFree('USA', { daysPerVisit: 90 })], trip: trip('USA') }],
  ['stop', 'a sticker in the passport that was lost', { documents: [passport('IND', { isLost: true }), passport('IND', { key: 'new', issueDate: '2027-01-05' }), { ...SCHENGEN_VISA, passport: 'passport' }], trip: trip('ESP') }],
];

// prettier-ignore
const RESIDENTS = [
  ['fine', 'a resident going home for 200 days, on Free', { pro: false, documents: [INDIAN, permit('DEU', '2024-01-01', '2029-01-01')], trip: trip('DEU', '2027-03-01', '2027-09-16') }],
  ['fine', 'a long-stay visa, for 200 days', { documents: [INDIAN, visa('FRA', '2027-02-01', '2028-01-31', { visaKind: 'long' })], trip: trip('FRA', '2027-03-01', '2027-09-16') }],
  ['fine', 'a resident’s week in another Schengen state', { documents: [INDIAN, permit('DEU', '2024-01-01', '2029-01-01')], visits: [visit('permit', 'DEU', '2026-01-01', '2027-01-05')], trip: trip('ESP') }],
  ['stop', 'a resident’s 200 days in another Schengen state', { documents: [INDIAN, permit('DEU', '2024-01-01', '2029-01-01')], trip: trip('ESP', '2027-03-01', '2027-09-16') }],
  ['look', 'a resident’s week after 88 days in a third state', { documents: [INDIAN, permit('DEU', '2024-01-01', '2029-01-01')], visits: [visit('permit', 'ITA', '2026-10-10', '2027-01-05')], trip: trip('ESP') }],
  ['fine', 'a resident’s trip to another Schengen state, on a passport over ten years old', { documents: [passport('GBR', { issueDate: '2017-03-01', expiryDate: '2027-12-01' }), permit('DEU', '2024-01-01', '2029-01-01')], trip: trip('ESP') }],
  ['fine', 'a permanent permit', { documents: [INDIAN, permit('DEU', '2024-01-01', null)], trip: trip('DEU') }],
  ['unchecked', 'a permit without dates', { documents: [INDIAN, permit('DEU', null, null)], trip: trip('DEU') }],
  ['unchecked', 'a resident’s trip to Britain', { documents: [INDIAN, permit('DEU', '2024-01-01', '2029-01-01')], trip: trip('GBR') }],
  ['look', 'a permit that ends before the trip begins', { documents: [INDIAN, permit('DEU', '2024-01-01', '2027-02-01')], trip: trip('IND') }],
  ['fine', 'the same, with the next permit in hand', { documents: [INDIAN, permit('DEU', '2024-01-01', '2027-02-01'), permit('DEU', '2027-01-05', '2030-01-04', { key: 'next' })], trip: trip('IND') }],
  ['look', 'a lost permit', { documents: [INDIAN, permit('DEU', '2024-01-01', '2029-01-01', { isLost: true })], trip: trip('IND') }],
  ['fine', 'a permit that ended years ago', { documents: [INDIAN, permit('DEU', '2019-01-01', '2022-01-01')], trip: trip('IND') }],
];

// prettier-ignore
const DAYS = [
  ['fine', 'the last nine of 90 days', { documents: [AMERICAN], visits: [visit('passport', 'FRA', '2026-10-15', '2027-01-03')], ...NO_VISA_FOR_SPAIN }],
  ['stop', 'one day more', { documents: [AMERICAN], visits: [visit('passport', 'FRA', '2026-10-15', '2027-01-04')], ...NO_VISA_FOR_SPAIN }],
  ['stop', 'one day more, with nothing said about visas', { documents: [AMERICAN], visits: [visit('passport', 'FRA', '2026-10-15', '2027-01-04')], trip: trip('ESP') }],
  ['look', 'days that a later plan needs', { documents: [AMERICAN], visits: [visit('passport', 'FRA', '2027-05-01', '2027-07-25')], ...NO_VISA_FOR_SPAIN }],
  ['look', 'a trip that fits only if the open visit ends first', { documents: [AMERICAN], visits: [visit('passport', 'FRA', '2026-12-25', null)], ...NO_VISA_FOR_SPAIN }],
  ['fine', 'Free, with the last visit out of the window', { pro: false, documents: [INDIAN, SCHENGEN_VISA], visits: [visit('visa', 'FRA', '2026-09-01', '2026-09-21')], trip: trip('ESP') }],
  ['unchecked', 'Free, with its last day still in it', { pro: false, documents: [INDIAN, SCHENGEN_VISA], visits: [visit('visa', 'FRA', '2026-09-01', '2026-09-22')], trip: trip('ESP') }],
  ['stop', 'Free, for 91 days', { pro: false, documents: [INDIAN, SCHENGEN_VISA], trip: trip('ESP', '2027-03-01', '2027-05-30') }],
  ['stop', 'nine days on a visa with eight left', { documents: [INDIAN, { ...SCHENGEN_VISA, daysAllowed: 15 }], visits: [visit('visa', 'FRA', '2026-07-01', '2026-07-07')], trip: trip('ESP') }],
  ['look', 'days of a visa that a later plan needs', { documents: [INDIAN, { ...SCHENGEN_VISA, daysAllowed: 15 }], visits: [visit('visa', 'FRA', '2027-07-01', '2027-07-07')], trip: trip('ESP') }],
  ['unchecked', 'a visa with no limit entered', { documents: [INDIAN, visa('JPN', '2026-06-01', '2029-05-31')], trip: trip('JPN') }],
  ['unchecked', 'no visa needed, and no limit entered', { documents: [AMERICAN], rules: [visaFree('JPN')], trip: trip('JPN') }],
  ['fine', 'exactly the days of a visit', { documents: [AMERICAN], rules: [visaFree('JPN', { daysPerVisit: 9 })], trip: trip('JPN') }],
  ['unchecked', 'the same once Pro has lapsed', { pro: false, documents: [AMERICAN], rules: [visaFree('JPN', { daysPerVisit: 9 })], trip: trip('JPN') }],
  ['stop', 'six months and a day', { documents: [AMERICAN], rules: [visaFree('GBR', { monthsPerVisit: 6 })], trip: trip('GBR', '2027-03-15', '2027-09-15') }],
  ['fine', 'a saved trip on a single entry, a day longer', { documents: [INDIAN, SINGLE_ENTRY], visits: [visit('visa', 'ESP', '2027-03-20', '2027-03-27')], trip: trip('ESP') }],
  ['fine', 'a saved trip of 80 days, a month later', { documents: [AMERICAN], rules: [visaFree('ESP')], visits: [visit('passport', 'ESP', '2027-03-01', '2027-05-19')], trip: trip('ESP', '2027-04-01', '2027-06-19') }],
];

describe.each([
  ['passports', PASSPORTS],
  ['the right to enter', RIGHT_TO_ENTER],
  ['residents', RESIDENTS],
  ['days', DAYS],
])('%s', (_, lives) => {
  it.each(lives)('says %s of %s', async (verdict, _, life) => {
    expect((await live(life)).verdict).toBe(verdict);
  });
});
