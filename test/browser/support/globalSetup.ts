import { servePreview } from './servePreview';
import { startTestServer } from '../../server';

/** Starts the real server and an exported preview, unless PREVIEW_URL names a running one. */
export default async function globalSetup() {
  if (process.env.PREVIEW_URL) return undefined;

  const server = await startTestServer();
  const preview = await servePreview(server.url).catch(async (error) => {
    await server.stop();
    throw error;
  });
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    preview.stop();
    await server.stop();
  };
}
