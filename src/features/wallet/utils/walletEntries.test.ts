import { aDocument, aHolder, aProfile } from '@test/builders';

import { filterEntries, walletEntries } from './walletEntries';

const TODAY = '2027-01-07';

function listed(documents, chips = {}) {
  const entries = walletEntries(documents, [aHolder()], [aProfile({ id: 'profile' })], TODAY);
  return filterEntries(entries, { query: '', ...chips }, TODAY).map(({ document }) => document);
}

it('combines the type and status chips', () => {
  const wanted = aDocument({ type: 'visa', expiryDate: '2027-02-01' });
  const others = [aDocument({ type: 'visa' }), aDocument({ expiryDate: '2027-02-01' })];

  expect(listed([...others, wanted], { type: 'visa', status: 'expiring' })).toEqual([wanted]);
});

it('lists the soonest expiry first, then none, then what was replaced', () => {
  const soon = aDocument({ expiryDate: '2027-02-01' });
  const later = aDocument({ expiryDate: '2031-01-01' });
  const never = aDocument({ expiryDate: null });
  const replaced = aDocument({ expiryDate: '2026-01-01', replacedById: later.id });

  expect(listed([replaced, never, later, soon])).toEqual([soon, later, never, replaced]);
});
