import { runInThisContext } from 'node:vm';

// Jest hands each test file a copy of `process.env`, and only the real one moves `Date`.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const homeZone = realEnvironment.TZ;

/** Moves the device to a zone, such as "Asia/Tokyo", until the test ends. */
export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
}

let intlOptions: jest.SpyInstance | undefined;

/** Moves the device as a running Hermes sees it: `Intl` has the new zone, and `Date` the old. */
export function flyWithTheAppOpen(timeZone: string) {
  intlOptions = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  intlOptions.mockReturnValue({ timeZone });
}

afterEach(() => {
  intlOptions?.mockRestore();
  if (homeZone === undefined) delete realEnvironment.TZ;
  else setTimeZone(homeZone);
});
