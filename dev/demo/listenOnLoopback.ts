import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export interface LoopbackServer {
  port: number;
  /** How many connections it has accepted, a scanner's included. */
  connectionsAccepted(): number;
  connectionsOpen(): number;
  dropConnections(): void;
  stop(): Promise<void>;
}

/** Serves TCP on a port that the system picks. */
export async function listenOnLoopback(serve: (socket: Socket) => void): Promise<LoopbackServer> {
  const sockets = new Set<Socket>();
  let accepted = 0;
  const server = createServer({ noDelay: true }, socket => {
    accepted += 1;
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    // A scanner hangs up with a reset.
    socket.on('error', () => socket.destroy());
    serve(socket);
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    port: (server.address() as AddressInfo).port,
    connectionsAccepted: () => accepted,
    connectionsOpen: () => sockets.size,
    dropConnections,
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
