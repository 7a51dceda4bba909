import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';

import {
  addProfile,
  defaultProfileId,
  deleteProfile,
  editProfile,
  listProfiles,
} from './profileStorage';

it('starts a wallet with one profile', async () => {
  const { database } = await createTestServices();

  expect(await listProfiles(database)).toMatchObject([{ name: 'Me', relation: 'self' }]);
});

it('refuses a second profile on Free', async () => {
  const adding = addProfile(await createTestServices(), { name: 'Maya', relation: 'child' });

  await expect(adding).rejects.toMatchObject({ reason: 'profiles' });
});

it('refuses a name that another profile has, in any case', async () => {
  const services = await createTestServices({ pro: true });
  await storeProfile(services, { name: 'Maya' });

  await expect(addProfile(services, { name: 'MAYA', relation: 'other' })).rejects.toThrow(
    'already',
  );
});

it('keeps a second profile read-only on Free', async () => {
  const services = await createTestServices();
  const { id } = await storeProfile(services);

  const renaming = editProfile(services, id, { name: 'May', relation: 'child' });

  await expect(renaming).rejects.toMatchObject({ reason: 'readOnly' });
});

it('refuses to delete a profile that has documents', async () => {
  const services = await createTestServices({ pro: true });
  const { id } = await storeProfile(services);
  await storeDocument(services, { profileId: id });

  await expect(deleteProfile(services, id)).rejects.toThrow('move or delete its documents');
});

it('refuses to delete the only profile', async () => {
  const services = await createTestServices();
  const [only] = await listProfiles(services.database);

  await expect(deleteProfile(services, only.id)).rejects.toThrow('only profile');
});

it('forgets the default profile once it is deleted', async () => {
  const services = await createTestServices({ pro: true });
  const { id } = await storeProfile(services);
  await defaultProfileId.write(services.database, id);

  await deleteProfile(services, id);

  expect(await defaultProfileId.read(services.database)).toBeNull();
});
