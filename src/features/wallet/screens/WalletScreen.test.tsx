import { act, fireEvent, screen } from '@testing-library/react-native';
import { useWindowDimensions } from 'react-native';

import { listDocuments } from '@/features/documents';
import { launchApp, pickCountry, settle, tap, typeInto } from '@test/app';
import { storeDocument, storeDocuments, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';

describe('the list', () => {
  it('invites a first document', async () => {
    await launchApp(await createTestServices());

    expect(screen.getByText('Add your first document')).toBeOnTheScreen();
  });

  it('shows holder, country, the last four digits and the status on a card', async () => {
    const services = await createTestServices();
    await storeDocument(services, { number: 'HK583920' });

    await launchApp(services);

    expect(screen.getByTestId('document-card')).toHaveTextContent(
      /^Passport · CanadaMaya Raman.*•••• 3920Valid$/,
    );
  });

  it('leads with the name where several people share the list', async () => {
    const services = await createTestServices();
    await storeDocument(services);
    await storeDocument(services, { givenNames: 'THEO' });

    await launchApp(services);

    expect(screen.getAllByTestId('document-card')[1]).toHaveTextContent(/^Theo RamanPassport/);
  });

  it('shows one profile’s documents', async () => {
    const services = await createTestServices({ pro: true });
    const theo = await storeProfile(services, { name: 'Theo' });
    await storeDocument(services);
    await storeDocument(services, { profileId: theo.id, givenNames: 'THEO' });
    await launchApp(services);

    await tap('Theo', 'radio');

    expect(screen.getByTestId('document-card')).toHaveTextContent(/Theo Raman/);
  });

  it('shows every type again when the type chip is tapped off', async () => {
    const services = await createTestServices();
    await storeDocument(services);
    await storeDocument(services, { type: 'visa' });
    await launchApp(services);
    await tap('Type', 'checkbox');
    await tap('Visa');

    await tap('Visa', 'checkbox');

    expect(screen.getAllByTestId('document-card')).toHaveLength(2);
  });

  it('narrows by type', async () => {
    const services = await createTestServices();
    await storeDocument(services);
    await storeDocument(services, { type: 'visa' });
    await launchApp(services);

    await tap('Type', 'checkbox');
    await tap('Visa');

    expect(screen.getByTestId('document-card')).toHaveTextContent(/Visa · Canada/);
  });

  it('offers a way out of a search that finds nothing', async () => {
    const services = await createTestServices();
    await storeDocument(services);
    await launchApp(services);
    await typeInto('Search name, number or country', 'zzz');

    await tap('Clear search and filters');

    expect(screen.getByText('Maya Raman')).toBeOnTheScreen();
  });

  it('decrypts no image', async () => {
    const services = await createTestServices();
    await storeDocument(services, { images: [await services.files.save(Uint8Array.of(1))] });
    const read = jest.spyOn(services.disk.folder, 'read');

    await launchApp(services);

    expect(read).not.toHaveBeenCalled();
  });
});

describe('Document Detail', () => {
  it('follows the date past midnight', async () => {
    const services = await createTestServices();
    const { id } = await storeDocument(services, { expiryDate: '2027-01-07' });
    await launchApp(services, `/document/${id}`);

    services.clock.set(new Date(2027, 0, 8, 0, 0, 1));
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    await settle();

    expect(screen.getByText('Expired on 7 Jan 2027')).toBeOnTheScreen();
  });

  it('does not call a child’s passport yours when a family shares one profile', async () => {
    const services = await createTestServices();
    await storeDocument(services, { birthDate: '1990-04-23' });
    const { id } = await storeDocument(services, { birthDate: '2019-06-02' });

    await launchApp(services, `/document/${id}`);

    expect(screen.getByRole('heading', { name: 'Maya’s passport' })).toBeOnTheScreen();
  });

  it('offers no copy of an empty detail', async () => {
    const services = await createTestServices();
    const { id } = await storeDocument(services, { extra: { Authority: '' } });

    await launchApp(services, `/document/${id}`);

    expect(screen.getByText('Authority')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Authority/ })).toBeNull();
  });

  it('shows no Verified badge once a passport was changed to another type', async () => {
    const services = await createTestServices({ pro: true });
    const { id } = await storeDocument(services, { type: 'visa', nfcVerified: true });

    await launchApp(services, `/document/${id}`);

    expect(screen.queryByText('Verified')).toBeNull();
  });

  it('deletes a document once confirmed, and returns to the Wallet', async () => {
    const services = await createTestServices();
    const { id } = await storeDocument(services);
    await launchApp(services, `/document/${id}`);

    await tap('Delete');
    await tap('Delete');

    expect(screen.getByText('Add your first document')).toBeOnTheScreen();
  });

  it('keeps a document when the deletion is cancelled', async () => {
    const services = await createTestServices();
    const { id } = await storeDocument(services);
    await launchApp(services, `/document/${id}`);

    await tap('Delete');
    await tap('Cancel');

    expect(await listDocuments(services.database)).toHaveLength(1);
  });

  it('shows the details beside an image that is missing', async () => {
    const services = await createTestServices();
    const { id } = await storeDocument(services, { number: 'HK583920', images: ['gone'] });

    await launchApp(services, `/document/${id}`);

    expect(screen.getByText('This photo can’t be opened')).toBeOnTheScreen();
    expect(screen.getByText('HK583920')).toBeOnTheScreen();
  });

  it('opens one form on a double tap, so that no stale one waits beneath', async () => {
    const services = await createTestServices();
    const { id } = await storeDocument(services);
    const app = await launchApp(services, `/document/${id}`);
    const edit = screen.getByRole('button', { name: 'Edit' });

    fireEvent.press(edit);
    fireEvent.press(edit);
    await tap('Save');

    expect(app.getPathname()).toBe(`/document/${id}`);
  });

  it('leads Edit to the Paywall for a document past the Free cap', async () => {
    const services = await createTestServices();
    const documents = await storeDocuments(services, 11);
    const app = await launchApp(services, `/document/${documents[10].id}`);

    await tap('Edit');

    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('on a tablet', () => {
  const phone = useWindowDimensions.getMockImplementation();
  beforeEach(() =>
    useWindowDimensions.mockImplementation(() => ({ width: 1024, height: 768, fontScale: 1 })),
  );
  afterEach(() => useWindowDimensions.mockImplementation(phone));

  it('follows a search that leaves the chosen document out', async () => {
    const services = await createTestServices();
    await storeDocument(services);
    await storeDocument(services, { givenNames: 'THEO', number: 'HK583920' });
    await launchApp(services);
    await tap(/^Maya Raman/);

    await typeInto('Search name, number or country', 'theo');

    expect(screen.getByText('HK583920')).toBeOnTheScreen();
  });

  it('selects a new document, though a search was left in the box', async () => {
    const services = await createTestServices();
    await storeDocument(services);
    await launchApp(services);
    await typeInto('Search name, number or country', 'canada');
    await tap('Add');
    await tap(/^Manual entry/);
    await typeInto('Document number', 'HK583920');
    await pickCountry('Issuing country', 'Ireland');
    await typeInto('Surname', 'Byrne');
    await tap('Save');

    await tap('Back');

    expect(screen.getAllByTestId('document-card')).toHaveLength(2);
    expect(screen.getByText('HK583920')).toBeOnTheScreen();
  });

  it('shows the chosen document beside the list', async () => {
    const services = await createTestServices();
    await storeDocument(services);
    await storeDocument(services, { givenNames: 'THEO', number: 'HK583920' });
    await launchApp(services);

    await tap(/Theo Raman/);

    expect(screen.getAllByTestId('document-card')).toHaveLength(2);
    expect(screen.getByText('HK583920')).toBeOnTheScreen();
  });
});
