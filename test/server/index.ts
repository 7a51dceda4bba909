export { createTestDatabase } from './database';
export { startDatabaseProxy } from './databaseProxy';
export { startServerProcess, startTestServer, type TestServer } from './process';
export {
  aShare,
  asDevice,
  askAboutLink,
  DEVICE_TOKEN,
  hoursFromNow,
  openLink,
  postShare,
  postSmartFill,
  randomToken,
  revokeLink,
} from './requests';
export { stallRequest, stallUpload } from './stalledRequests';
