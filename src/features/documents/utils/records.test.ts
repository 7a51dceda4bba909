import { aDocument } from '@test/builders';

import { editedDocument } from './records';

const NOW = new Date(2027, 0, 8);
const VERIFIED = {
  nfcVerified: true,
  nfcVerifiedAt: '2027-01-01T10:00:00.000Z',
  chipPhotoPath: 'face',
};

describe('an edit', () => {
  it.each([{ number: 'X1' }, { birthDate: '1991-01-01' }, { expiryDate: '2032-01-01' }])(
    'of %j removes the chip verification',
    (changes) => {
      expect(editedDocument(aDocument(VERIFIED), changes, NOW)).toMatchObject({
        nfcVerified: false,
        nfcVerifiedAt: null,
        chipPhotoPath: null,
      });
    },
  );

  it('of a name keeps the chip verification', () => {
    expect(editedDocument(aDocument(VERIFIED), { surname: 'Raman' }, NOW)).toMatchObject(VERIFIED);
  });

  it('drops the visa fields of a document that is no visa', () => {
    const visa = aDocument({ type: 'visa', visaCategory: 'C', isSchengen: true });

    expect(editedDocument(visa, { type: 'other' }, NOW)).toMatchObject({
      visaCategory: null,
      isSchengen: false,
    });
  });

  it('accepts a suggested field without asking for a review', () => {
    const edited = editedDocument(aDocument(), { reviewMarks: { issueDate: 'suggested' } }, NOW);

    expect(edited.needsReview).toBe(false);
  });
});
