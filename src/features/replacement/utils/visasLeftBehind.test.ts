import type { TravelDocument } from '@/features/documents/headless';
import { aDocument } from '@test/builders';

import { visasLeftBehind } from './visasLeftBehind';

const TODAY = '2027-01-07';
const older = aDocument({ expiryDate: '2027-04-17' });
const newer = aDocument({ issueDate: '2026-12-01', expiryDate: '2036-12-01' });
const visa = aDocument({ type: 'visa', issueDate: '2024-02-01', expiryDate: TODAY });

it('names the holder’s visa up to its last day', () => {
  expect(visasLeftBehind({ older, newer }, [older, newer, visa], TODAY)).toEqual([visa]);
});

it.each<[string, Partial<TravelDocument>]>([
  ['that has expired', { expiryDate: '2027-01-06' }],
  ['without an expiry date, such as a visa-free stay', { expiryDate: null }],
  ['of someone else', { givenNames: 'THEO', birthDate: '2019-05-06' }],
  ['issued after the new passport', { issueDate: '2026-12-20' }],
  ['held under another nationality', { nationality: 'DEU' }],
  ['that has been replaced', { replacedById: 'another' }],
])('leaves out a visa %s', (_, changes) => {
  expect(visasLeftBehind({ older, newer }, [{ ...visa, ...changes }], TODAY)).toEqual([]);
});

it('names no visas for a card', () => {
  const cards = { older: aDocument({ type: 'id_card' }), newer: aDocument({ type: 'id_card' }) };

  expect(visasLeftBehind(cards, [visa], TODAY)).toEqual([]);
});
