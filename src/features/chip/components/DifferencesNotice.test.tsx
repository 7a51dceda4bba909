import { screen } from '@testing-library/react-native';

import { editDocument } from '@/features/documents';
import { launchApp, tap } from '@test/app';
import { storeVerifiedPassport } from '@test/chip/wallet';
import { createTestServices } from '@test/services';

const TITLE = 'The chip differs from your record';

async function openAfterEdit(edit, route = '') {
  const services = await createTestServices({ pro: true });
  const { id } = await storeVerifiedPassport(services, { surname: 'RAMAN', sex: 'F' });
  await editDocument(services, id, edit);
  await launchApp(services, `/document/${id}${route}`);
}

it.each([
  ['Document Detail', ''],
  ['the kept read', '/chip'],
])('shows a later edit that the chip contradicts on %s', async (_, route) => {
  await openAfterEdit({ surname: 'Windsor' }, route);

  expect(screen.getByText('Surname: RAMAN, not Windsor')).toBeOnTheScreen();
});

it('goes once the chip’s details are taken', async () => {
  await openAfterEdit({ surname: 'Windsor' });

  await tap('Use the chip’s details');

  expect(screen.queryByText(TITLE)).toBeNull();
});

it.each([{ surname: 'Raman' }, { sex: null }])('is not raised by the edit %j', async (edit) => {
  await openAfterEdit(edit);

  expect(screen.getByText('Verified')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});
