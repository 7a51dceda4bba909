import { runInThisContext } from 'node:vm';

// Jest hands each test file a copy of `process.env`, and only the real one moves `Date`.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const homeZone = realEnvironment.TZ;

/** Moves the device to a zone, such as "Asia/Tokyo", until the test ends. */
export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
}

afterEach(() => {
  if (homeZone === undefined) delete realEnvironment.TZ;
  else setTimeZone(homeZone);
});
