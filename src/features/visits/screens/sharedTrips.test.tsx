import { screen } from '@testing-library/react-native';

import { launchApp, pickDate, tap, typeInto } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';
import { aVisit } from '@test/visits/builders';

import { visitTable } from '../headless';

let services;

/** Maya's and Tom's visits on one trip to Thailand. */
async function storeTrip(entryDate, exitDate) {
  services = await createTestServices();
  const dates = [entryDate, exitDate, 'THA'];
  const mayas = aVisit(await storeDocument(services), dates);
  const toms = {
    ...aVisit(await storeDocument(services, { givenNames: 'TOM' }), dates),
    note: 'Diving',
  };
  await visitTable.putAll(services.database, [mayas, toms]);
  return [mayas, toms];
}

const reread = ({ id }) => visitTable.find(services.database, id);

describe('the editor', () => {
  it('moves a trip for all who went, each on their own document', async () => {
    const [mayas, toms] = await storeTrip('2026-12-08', '2026-12-20');
    await launchApp(services, `/visit/${mayas.id}`);

    await pickDate('Exit date', '2026-12-22');
    await tap('Save');

    expect(await reread(toms)).toEqual({ ...toms, exitDate: '2026-12-22' });
  });

  it('does not overwrite a note that it did not show', async () => {
    const [mayas, toms] = await storeTrip('2026-12-08', '2026-12-20');
    await launchApp(services, `/visit/${mayas.id}`);

    await typeInto('Note', 'Temples');
    await tap('Save');

    expect([(await reread(mayas)).note, (await reread(toms)).note]).toEqual(['Temples', 'Diving']);
  });

  it('leaves alone someone who is unticked', async () => {
    const [mayas, toms] = await storeTrip('2026-12-08', '2026-12-20');
    await launchApp(services, `/visit/${mayas.id}`);

    await tap('Tom', 'checkbox');
    await pickDate('Exit date', '2026-12-22');
    await tap('Save');

    expect([await reread(mayas), await reread(toms)]).toEqual([
      { ...mayas, exitDate: '2026-12-22' },
      toms,
    ]);
  });

  it('deletes a trip for all who are ticked', async () => {
    const [mayas] = await storeTrip('2026-12-08', '2026-12-20');
    await launchApp(services, `/visit/${mayas.id}`);
    await tap('Delete visit');
    expect(screen.getByText('Delete the visit to Thailand for Maya and Tom?')).toBeOnTheScreen();

    await tap('Delete visit');

    expect(await visitTable.all(services.database)).toEqual([]);
  });

  it('checks a planned trip for all who are going', async () => {
    const [mayas] = await storeTrip('2027-03-08', '2027-03-20');
    await launchApp(services, `/visit/${mayas.id}`);

    await tap('Check this trip');

    expect(screen.getByTestId('traveller-Tom')).toBeOnTheScreen();
  });
});

it.each([
  ['Yes, everyone', '2027-01-07'],
  ['Only Maya', null],
])('logging Maya’s exit with "%s" gives Tom the exit date %s', async (answer, exitDate) => {
  const [, toms] = await storeTrip('2026-12-08', null);
  await launchApp(services, '/visits');

  await tap('Log exit today');
  await tap(answer);

  expect(await reread(toms)).toMatchObject({ exitDate });
});

it('logs nobody’s exit if the question is closed', async () => {
  const [mayas] = await storeTrip('2026-12-08', null);
  await launchApp(services, '/visits');

  await tap('Log exit today');
  await tap('Close');

  expect(await reread(mayas)).toEqual(mayas);
});
