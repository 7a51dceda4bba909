import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, pickCountry, pickDate, settle, tap, typeInto } from '@test/app';
import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';

import { listDocuments, startReview } from '..';

const SCAN = { source: 'mrz', number: 'AB123456', surname: 'RAMAN', issuingCountry: 'CAN' };

async function review(services, values = {}) {
  const app = await launchApp(services);
  act(() => startReview({ values: { ...SCAN, ...values } }));
  await settle();
  return app;
}

async function saved({ database }) {
  return (await listDocuments(database))[0];
}

describe('Review', () => {
  it('saves a document that was typed in, and opens it', async () => {
    const services = await createTestServices();
    const app = await launchApp(services, '/review');

    await tap('Driver’s licence', 'radio');
    await typeInto('Document number', 'R0417');
    await pickCountry('Issuing country', 'Canada');
    await pickDate('Expiry date', '2030-03-11');
    await typeInto('Surname', 'Raman');
    await tap('Save');

    const document = await saved(services);
    expect(document).toMatchObject({
      type: 'driver_licence',
      issuingCountry: 'CAN',
      expiryDate: '2030-03-11',
    });
    expect(app.getPathname()).toBe(`/document/${document.id}`);
  });

  it('names the fields that stop a save', async () => {
    await review(await createTestServices(), { number: '', issuingCountry: '' });

    await tap('Save');

    expect(
      screen.getByText('Not saved yet. Fix the document number and issuing country.'),
    ).toBeOnTheScreen();
  });

  it('tells a screen reader that a save was refused', async () => {
    await review(await createTestServices(), { surname: '' });

    await tap('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Not saved yet. Fix the surname.',
    );
  });

  it('saves one document on a double tap', async () => {
    const services = await createTestServices();
    await review(services);
    const save = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(save);
    fireEvent.press(save);
    await settle();

    expect(await listDocuments(services.database)).toHaveLength(1);
  });

  it('holds Save back until a photo is sealed', async () => {
    const services = await createTestServices();
    services.photos.willPick(Uint8Array.of(1, 2, 3));
    jest.spyOn(services.files, 'save').mockReturnValue(new Promise(() => {}));
    await review(services);

    await tap('Add a photo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('opens the captured image from beside Save', async () => {
    const services = await createTestServices();
    await review(services, { images: [await services.files.save(Uint8Array.of(1))] });

    await tap('Compare with photo 1');

    expect(screen.getByRole('heading', { name: 'Photo 1.jpg' })).toBeOnTheScreen();
  });

  it('starts on the profile that the Wallet shows', async () => {
    const services = await createTestServices({ pro: true });
    await storeProfile(services, { name: 'Theo' });
    await storeDocument(services);
    await launchApp(services);

    await tap('Theo', 'radio');
    await tap('Add');
    await tap(/^Manual entry/);

    expect(screen.getByRole('radio', { name: 'Theo' })).toBeChecked();
  });

  it('saves extra details', async () => {
    const services = await createTestServices();
    await review(services);

    await tap('Add a detail');
    await typeInto('Name of detail', 'Place of birth');
    await typeInto('Value', 'Chennai');
    await tap('Save');

    expect((await saved(services)).extra).toEqual({ 'Place of birth': 'Chennai' });
  });

  it('seals a photo that is added', async () => {
    const services = await createTestServices();
    services.photos.willPick(Uint8Array.of(1, 2, 3));
    await review(services);

    await tap('Add a photo');
    await tap('Save');

    const [name] = (await saved(services)).images;
    expect(await services.files.read(name)).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('suggests Schengen for a short-stay French visa, and leaves the choice to the user', async () => {
    await review(await createTestServices(), {
      type: 'visa',
      issuingCountry: 'FRA',
      visaCategory: 'C',
    });

    expect(screen.getByText(/looks like a short-stay Schengen visa/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Schengen visa' })).not.toBeChecked();
  });

  it('keeps the input and names the cause when the save fails', async () => {
    const services = await createTestServices();
    await review(services);
    await typeInto('Given names', 'Maya');
    services.disk.writesLeft = 0;

    await tap('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Given names')).toHaveDisplayValue('Maya');
  });

  it('stays when the user would rather keep editing', async () => {
    const app = await review(await createTestServices());

    await tap('Back');
    await tap('Keep editing');

    expect(app.getPathname()).toBe('/review');
  });

  it('leaves once the changes are discarded', async () => {
    const app = await review(await createTestServices());

    await tap('Back');
    await tap('Discard');

    expect(app.getPathname()).toBe('/');
  });
});

it('warns before an edit removes the chip verification', async () => {
  const services = await createTestServices({ pro: true });
  const { id } = await storeDocument(services, { nfcVerified: true });
  await launchApp(services, `/document/${id}/edit`);

  await pickDate('Expiry date', '2032-01-01');
  await tap('Save');

  expect(screen.getByText('Remove chip verification?')).toBeOnTheScreen();
  expect((await saved(services)).nfcVerified).toBe(true);
});

it('warns before a visa loses its details to another type', async () => {
  const services = await createTestServices();
  const { id } = await storeDocument(services, { type: 'visa', visaCategory: 'C' });
  await launchApp(services, `/document/${id}/edit`);

  await tap('ID card', 'radio');
  await tap('Save');

  expect(screen.getByText('No longer a visa?')).toBeOnTheScreen();
  expect((await saved(services)).visaCategory).toBe('C');
});
