import { Mutex } from 'async-mutex';

import type { Secrets } from './services/security';

export interface PhoneSetting<Value> {
  read(secrets: Secrets): Promise<Value>;
  write(secrets: Secrets, value: Value): Promise<void>;
}

// They share one keystore entry, so two writes at once would lose one.
const writes = new Mutex();

async function readAll(secrets: Secrets): Promise<Record<string, unknown>> {
  return JSON.parse((await secrets.get('phoneSettings')) ?? '{}');
}

/** A small setting of this install alone. No backup, transfer or reinstall carries it. */
export function definePhoneSetting<Value>(name: string, initial: Value): PhoneSetting<Value> {
  return {
    read: async (secrets) => ((await readAll(secrets))[name] as Value | undefined) ?? initial,
    write: (secrets, value) =>
      writes.runExclusive(async () => {
        const settings = { ...(await readAll(secrets)), [name]: value };
        await secrets.set('phoneSettings', JSON.stringify(settings));
      }),
  };
}
