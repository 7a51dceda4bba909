import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { launchApp, typeInto } from '@test/app';
import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';

it('Search by country: "CAN" shows only Canadian documents, in airplane mode', async () => {
  const services = await createTestServices({ pro: true });
  const { id: profileId } = await storeProfile(services, { name: 'Duncan' });
  const duncan = { profileId, givenNames: 'DUNCAN', surname: 'REID', nationality: 'GBR' };
  await storeDocument(services, { issuingCountry: 'CAN' });
  await storeDocument(services, { ...duncan, issuingCountry: 'GBR' });
  await storeDocument(services, { ...duncan, type: 'visa', issuingCountry: 'CAN' });
  services.network.goOffline();
  onlineManager.setOnline(false);
  await launchApp(services);

  await typeInto('Search name, number or country', 'CAN');

  expect(screen.getAllByTestId('document-card')).toHaveLength(2);
  expect(screen.getByText('Passport · Canada')).toBeOnTheScreen();
  expect(screen.getByText('Visa · Canada')).toBeOnTheScreen();
});
