import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A loopback TCP proxy that can drop and refuse connections, as a restart does. */
export const startDatabaseProxy = async (context, databaseUrl) => {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  const forwardSocket = (source, destination) => {
    sockets.add(source);
    source.on('error', () => destination.destroy()).pipe(destination);
  };
  const proxy = createServer(clientSocket => {
    const databaseSocket = connect(target);
    forwardSocket(clientSocket, databaseSocket);
    forwardSocket(databaseSocket, clientSocket);
  });

  const listen = proxyPort =>
    once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
  const disconnect = () => {
    proxy.close();
    sockets.forEach(socket => socket.destroy());
  };
  await listen(0);
  context.after(disconnect);

  const proxyPort = proxy.address().port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete('host');
  return {
    databaseUrl: url.href,
    disconnect,
    reconnect: () => listen(proxyPort),
  };
};
