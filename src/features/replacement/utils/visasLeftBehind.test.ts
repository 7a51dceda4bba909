import type { TravelDocument } from '@/features/documents/headless';
import { aDocument } from '@test/builders';

import { visasLeftBehind } from './visasLeftBehind';

const TODAY = '2027-01-07';
const newer = aDocument({ issueDate: '2026-12-01', expiryDate: '2036-12-01' });
const older = aDocument({ expiryDate: '2027-04-17', replacedById: newer.id });
const visa = aDocument({ type: 'visa', issueDate: '2024-02-01', expiryDate: TODAY });

it('names the holder’s visa up to its last day', () => {
  expect(visasLeftBehind(older, [older, newer, visa], TODAY)).toEqual([visa]);
});

it.each<[string, Partial<TravelDocument>]>([
  ['that has expired', { expiryDate: '2027-01-06' }],
  ['of someone else', { holderId: 'theo' }],
  ['that names another passport', { passportId: newer.id }],
  ['issued after the new passport', { issueDate: '2026-12-20' }],
  ['held under another nationality', { nationality: 'DEU' }],
  ['that has been replaced', { replacedById: 'another' }],
])('leaves out a visa %s', (_, changes) => {
  expect(visasLeftBehind(older, [newer, { ...visa, ...changes }], TODAY)).toEqual([]);
});

it('names no visas for a card', () => {
  expect(visasLeftBehind({ ...older, type: 'id_card' }, [visa], TODAY)).toEqual([]);
});
