import { aDocument } from '@test/builders';

import { blankInput } from './records';
import { listUpdates, mergedDocument } from './updates';

function aScan(values) {
  return { ...blankInput('profile'), source: 'mrz', ...values };
}

function update(stored, scanned) {
  return mergedDocument(
    aDocument(stored),
    aScan({ type: stored.type ?? 'passport', ...scanned }),
    new Date(2027, 0, 8),
  );
}

it('takes a new value', () => {
  expect(update({}, { expiryDate: '2033-01-01' }).expiryDate).toBe('2033-01-01');
});

it('never lets a blank overwrite', () => {
  expect(update({ sex: 'F' }, {})).toMatchObject({
    surname: 'RAMAN',
    expiryDate: '2031-11-09',
    sex: 'F',
  });
});

it.each(['failed', 'unsure', 'suggested'])('keeps a sound value in place of a %s one', (mark) => {
  const doubtful = { surname: 'RAMAM', reviewMarks: { surname: mark } };

  expect(update({}, doubtful)).toMatchObject({ surname: 'RAMAN', needsReview: false });
});

it('fills a blank with a doubtful value, and marks it', () => {
  const doubtful = { sex: 'F', reviewMarks: { sex: 'unsure' } };

  expect(update({}, doubtful)).toMatchObject(doubtful);
});

it.each([
  ['Anna Katharina Elisabeth', 'ANNA KATHARINA E'],
  ['Jürgen', 'JUERGEN'],
  ['Anne-Marie', 'ANNE MARIE'],
])('keeps "%s" in place of "%s"', (givenNames, scanned) => {
  expect(update({ givenNames }, { givenNames: scanned }).givenNames).toBe(givenNames);
});

it('takes a typed spelling in place of the zone’s', () => {
  const typed = { source: 'manual', surname: 'Müller' };

  expect(update({ surname: 'MUELLER' }, typed).surname).toBe('Müller');
});

it('keeps its images beside the new ones', () => {
  expect(update({ images: ['old'] }, { images: ['new'] }).images).toEqual(['old', 'new']);
});

it('keeps a note beside a new one of the same name', () => {
  const { extra } = update({ extra: { Note: 'In the safe' } }, { extra: { Note: 'Scanned' } });

  expect(extra).toEqual({ Note: 'In the safe', 'Note 2': 'Scanned' });
});

it('turns Schengen back on only if that is ticked', () => {
  const updates = listUpdates(
    aDocument({ type: 'visa' }),
    aScan({ type: 'visa', isSchengen: true }),
  );

  expect(updates).toMatchObject([{ description: 'Schengen visa: Yes (was No)', needsTick: true }]);
});

it('removes the chip verification when the expiry changes', () => {
  expect(update({ nfcVerified: true }, { expiryDate: '2033-01-01' }).nfcVerified).toBe(false);
});

it('clears a mark when the field is read cleanly this time', () => {
  const marked = { reviewMarks: { surname: 'unsure' }, needsReview: true };

  expect(update(marked, { surname: 'RAMAN' }).needsReview).toBe(false);
});
