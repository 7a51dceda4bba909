import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Stands on loopback between the server and its test database, and can go silent. */
export async function startDatabaseProxy(databaseUrl: string) {
  const database = new URL(databaseUrl);
  const socketPath = database.searchParams.get('socketPath');
  const sockets: Socket[] = [];
  let passesNewConnections = true;

  function keep(socket: Socket) {
    sockets.push(socket);
    return socket.on('error', () => undefined);
  }

  const proxy = createServer({ allowHalfOpen: true }, (client) => {
    keep(client);
    if (!passesNewConnections) return;
    const upstream = socketPath
      ? connect(socketPath)
      : connect(Number(database.port || 3306), database.hostname);
    client.pipe(keep(upstream)).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const address = new URL(databaseUrl);
  address.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  address.searchParams.delete('socketPath');

  return {
    url: address.href,
    /** The connections stay open and pass nothing on, as when a firewall has forgotten them. */
    silenceOpenConnections: () => sockets.forEach((socket) => socket.unpipe()),
    passNewConnections: (passes: boolean) => (passesNewConnections = passes),
    stop() {
      sockets.forEach((socket) => socket.destroy());
      proxy.close();
    },
  };
}
