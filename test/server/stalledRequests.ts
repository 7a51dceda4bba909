import { once } from 'node:events';
import { connect } from 'node:net';

import { DEVICE_TOKEN } from './requests';

/** Sends the start of a request and no more. `answer` is all that came before the server hung up. */
export function stallRequest(server: { url: string }, start: string) {
  const { port, hostname } = new URL(server.url);
  const socket = connect(Number(port), hostname).on('error', () => undefined);
  let received = '';
  socket.on('data', (chunk) => (received += chunk)).write(start);
  const answer = new Promise<string>((resolve) => socket.on('close', () => resolve(received)));
  return { socket, answer };
}

/** Resolves once the server is waiting for the upload's body. */
export async function stallUpload(server: { url: string }, forwardedFor = '192.0.2.1') {
  const headers = [
    'POST /smartfill HTTP/1.1',
    'Host: localhost',
    `Authorization: Bearer ${DEVICE_TOKEN}`,
    `X-Forwarded-For: ${forwardedFor}`,
    'Content-Type: multipart/form-data; boundary=edge',
    'Content-Length: 100000',
    'Expect: 100-continue',
  ];
  const upload = stallRequest(server, `${headers.join('\r\n')}\r\n\r\n`);
  await once(upload.socket, 'data');
  return upload;
}
