import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback, LOOPBACK } from '../../dev/demo/listenOnLoopback';

/** A way to a database that can go down as a restart does, while the database itself stays up. */
export async function startDatabaseRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  let up = true;
  const relay = await listenOnLoopback(socket => {
    if (!up) return socket.destroy();
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => undefined);
  });
  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK}:${relay.port}`;
  return {
    url: url.href,
    stop: relay.stop,
    goDown() {
      up = false;
      relay.dropConnections();
    },
    comeBack() {
      up = true;
    },
  };
}
