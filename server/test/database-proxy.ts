import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';

/** A loopback TCP proxy in front of the test database, through which a test cuts connections. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let shouldCut = (_chunk) => false;

  const listener = createServer((client) => {
    sockets.add(client);
    const filter = new Transform({
      transform: (chunk, _encoding, callback) =>
        callback(shouldCut(chunk) ? new Error('The test cut the connection') : null, chunk),
    });
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(client, filter, upstream, client, () => sockets.delete(client));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${listener.address().port}`;

  /** Cuts every connection, and each new one until `restoreConnections` is called. */
  function cutConnections() {
    shouldCut = () => true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    /** Cuts each connection that sends `text`, until `restoreConnections` is called. */
    cutSenderOnText(text) {
      shouldCut = (chunk) => chunk.includes(text);
    },
    cutConnections,
    /** Calls `cutConnections` when a connection sends `text`. */
    cutConnectionsOnText(text) {
      shouldCut = (chunk) => {
        if (!chunk.includes(text)) return false;
        cutConnections();
        return true;
      };
    },
    restoreConnections() {
      shouldCut = () => false;
    },
    stopProxy() {
      listener.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
