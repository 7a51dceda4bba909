import { expect, test } from '@playwright/test';

import { devAction, openApp, pickCountry, pickDate, tap } from './support/app';

test('the trip check finds the one passport in the family that will not last', async ({ page }) => {
  await openApp(page);
  await devAction(page, 'Add the sample family');

  await tap(page, 'Trip check');
  await pickCountry(page, 'Destination', 'Spain');
  await pickDate(page, 'Arriving', '2027-03-20');
  await pickDate(page, 'Leaving', '2027-03-28');
  await tap(page, 'Check the trip');

  await expect(page.getByTestId('traveller-Maya')).toContainText('Will not work');
  await expect(page.getByTestId('traveller-Theo')).toContainText('Passport (Germany) is valid');
});
