import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';

/** A loopback TCP proxy in front of a test database. To its clients, `stop` looks like a crash of PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  const proxy = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, noop);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: proxyUrl.href,
    stop() {
      proxy.close();
      for (const socket of sockets.splice(0)) socket.destroy();
    },
    restart: () => once(proxy.listen(Number(proxyUrl.port), '127.0.0.1'), 'listening'),
  };
}
