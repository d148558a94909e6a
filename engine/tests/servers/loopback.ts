import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK = '127.0.0.1';
/** A deadline that no passing test reaches. */
export const PATIENT_MS = 120_000;

const closers: (() => void)[] = [];

afterEach(() => closers.splice(0).forEach(close => close()));

/** Serves until the test ends, and gives the port. */
export async function listen(server: net.Server, port = 0): Promise<number> {
  server.on('connection', socket => {
    // The engine hangs up on servers that are still talking.
    socket.on('error', () => socket.destroy());
    closers.push(() => socket.destroy());
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  closers.push(() => server.close());
  return (server.address() as net.AddressInfo).port;
}

export function serveTcp(onConnection?: (socket: net.Socket) => void): Promise<number> {
  return listen(net.createServer(onConnection));
}

export async function closedPort(): Promise<number> {
  const server = net.createServer();
  const port = await listen(server);
  await once(server.close(), 'close');
  return port;
}

export async function openUdp(): Promise<dgram.Socket> {
  const socket = dgram.createSocket('udp4');
  await once(socket.bind(0, LOOPBACK), 'listening');
  closers.push(() => socket.close());
  return socket;
}
