import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { callApi, loadDeviceToken } from '@/lib/api';
import { definePhoneSetting } from '@/lib/phoneSettings';
import type { StoredQuery } from '@/lib/queries';
import type { Services } from '@/lib/services';

import { type Reading, readingSchema } from '../extract';
import { SIDE_NAMES } from './readSide';

export const allowsCloud = definePhoneSetting('smartFillAllowsCloud', false);

/** Where photos may be sent. Null unless the user has allowed it and this build has a server. */
export async function allowedCloudUrl({ network, secrets }: Services): Promise<string | null> {
  return (await allowsCloud.read(secrets)) ? network.apiUrl : null;
}

export const usesCloudQuery: StoredQuery<boolean> = {
  key: ['smartFillUsesCloud'],
  load: async (services) => (await allowedCloudUrl(services)) !== null,
};

/** By hand, as FormData takes only a Blob, and React Native cannot make one from bytes. */
function multipartBody(jpegs: Uint8Array[], boundary: string): Uint8Array<ArrayBuffer> {
  const parts = jpegs.flatMap((jpeg, index) => {
    const name = SIDE_NAMES[index];
    const headers = [
      `--${boundary}`,
      `Content-Disposition: form-data; name="${name}"; filename="${name}.jpg"`,
      'Content-Type: image/jpeg',
    ];
    return [utf8ToBytes(`${headers.join('\r\n')}\r\n\r\n`), jpeg, utf8ToBytes('\r\n')];
  });
  return concatBytes(...parts, utf8ToBytes(`--${boundary}--\r\n`));
}

/** Sends the sealed photos, front first. Sealing has already stripped their metadata. */
export async function readInCloud(
  services: Services,
  apiUrl: string,
  images: string[],
): Promise<Reading> {
  if (!(await services.network.isOnline())) throw new Error('The phone is offline');

  const jpegs = await Promise.all(images.map((name) => services.files.read(name)));
  const boundary = services.random.id();
  const answer = await callApi(apiUrl, {
    method: 'POST',
    path: '/smartfill',
    deviceToken: await loadDeviceToken(services),
    contentType: `multipart/form-data; boundary=${boundary}`,
    body: multipartBody(jpegs, boundary),
  });
  return readingSchema.parse(answer);
}
