import { aDocument, storeDocuments } from '@test/builders';
import { createTestServices } from '@test/services';

import { addDocument, deleteDocument, editDocument, listDocuments } from './documentStorage';

it('refuses an eleventh document on Free', async () => {
  const services = await createTestServices();
  const [{ profileId }] = await storeDocuments(services, 10);

  await expect(addDocument(services, aDocument({ profileId }))).rejects.toMatchObject({
    reason: 'documents',
  });
});

it('takes an eleventh document on Pro', async () => {
  const services = await createTestServices({ pro: true });
  const [{ profileId }] = await storeDocuments(services, 10);

  await addDocument(services, aDocument({ profileId }));

  expect(await listDocuments(services.database)).toHaveLength(11);
});

it('updates an existing document at the cap', async () => {
  const services = await createTestServices();
  const [{ id }] = await storeDocuments(services, 10);

  const updated = await editDocument(services, id, { expiryDate: '2033-01-01' });

  expect(updated).toMatchObject({ id, expiryDate: '2033-01-01' });
});

describe('after losing Pro with 11 documents', () => {
  it('keeps the tenth editable', async () => {
    const services = await createTestServices();
    const documents = await storeDocuments(services, 11);

    expect((await editDocument(services, documents[9].id, { sex: 'F' })).sex).toBe('F');
  });

  it('keeps the eleventh read-only', async () => {
    const services = await createTestServices();
    const documents = await storeDocuments(services, 11);

    await expect(editDocument(services, documents[10].id, { sex: 'F' })).rejects.toMatchObject({
      reason: 'readOnly',
    });
  });

  it('still deletes the eleventh', async () => {
    const services = await createTestServices();
    const documents = await storeDocuments(services, 11);

    await deleteDocument(services, documents[10].id);

    expect(await listDocuments(services.database)).toEqual(documents.slice(0, 10));
  });
});
