import { aDocument } from '@test/builders';

import { findDuplicate } from './duplicates';

describe('a duplicate', () => {
  const passport = aDocument({ number: 'AB123456' });

  it('has the same type, country and number, however spaced', () => {
    expect(findDuplicate([passport], aDocument({ number: 'ab 123-456' }))).toBe(passport);
  });

  it.each([{ type: 'visa' }, { issuingCountry: 'USA' }])('is not one with %j', (difference) => {
    expect(findDuplicate([passport], { ...passport, ...difference })).toBeUndefined();
  });

  it('is never found among documents without a number', () => {
    const unnumbered = aDocument({ type: 'other', number: '' });

    expect(findDuplicate([unnumbered], unnumbered)).toBeUndefined();
  });
});
