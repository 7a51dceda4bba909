import { aDocument } from '@test/builders';

import { schengenAcceptsUntil } from './tenYearRule';

const EXTENDED = aDocument({
  nationality: 'GBR',
  issueDate: '2017-09-01',
  expiryDate: '2028-06-01',
});

it('ends the day before a passport with extra months turns ten', () => {
  expect(schengenAcceptsUntil(EXTENDED, [])).toBe('2027-08-31');
});

it('says nothing of a passport that expires as it turns ten', () => {
  expect(schengenAcceptsUntil({ ...EXTENDED, expiryDate: '2027-09-01' }, [])).toBeNull();
});

it('says nothing to someone who is Irish too', () => {
  expect(schengenAcceptsUntil(EXTENDED, [aDocument({ nationality: 'IRL' })])).toBeNull();
});
