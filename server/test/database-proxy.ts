import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

/** A TCP proxy in front of PostgreSQL, which can fail as the database or the network would. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: net.Socket[] = [];
  let isFrozen = false;

  const proxy = net.createServer((client) => {
    const database = net.connect(target);
    client.on('error', () => database.destroy());
    database.on('error', () => client.destroy());
    sockets.push(client, database);
    if (!isFrozen) client.pipe(database).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  /** The open connections carry nothing from now on, and are not closed. */
  function stallConnections() {
    for (const socket of sockets) socket.unpipe();
  }

  return {
    databaseUrl: url.href,
    stallConnections,
    /** Stalls the open connections and each new one. */
    freeze() {
      isFrozen = true;
      stallConnections();
    },
    unfreeze() {
      isFrozen = false;
    },
    start: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
    /** Resets the open connections and refuses new ones. */
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(proxy.close(), 'close');
    },
  };
}
