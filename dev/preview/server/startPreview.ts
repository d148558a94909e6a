import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Call } from 'lanterm-engine/client/send';
import { WebSocketServer } from 'ws';
import type { NetworkInterface } from '../../../src/platform/NetworkStatus';
import { LOOPBACK } from '../../demo/listenOnLoopback';
import { serveEngine } from './serveEngine';
import { startBundler, type BundlerOptions } from './startBundler';

export interface PreviewNetwork {
  interfaces: NetworkInterface[];
  /** Stands between a page and its engine. */
  confine(call: Call): Call;
}

export interface PreviewOptions extends BundlerOptions {
  /** If it is busy or not given, the system picks one. */
  port?: number;
}

export interface Preview {
  /** Shows the app in a column of a phone's size. At `/app` it fills the window. */
  url: string;
  stop(): Promise<void>;
}

export async function startPreview(
  network: PreviewNetwork,
  { port = 0, ...bundling }: PreviewOptions,
): Promise<Preview> {
  const bundler = await startBundler(bundling);

  const server = createServer((request, response) => {
    if (!namesThisComputer(request)) response.writeHead(403).end();
    else if (request.url === '/') sendPage(response, 'column.html');
    else if (request.url === '/app') sendPage(response, 'app.html');
    else if (request.url === '/interfaces') response.end(JSON.stringify(network.interfaces));
    else bundler.metroServer.processRequest(request, response, () => response.writeHead(404).end());
  });
  await listen(server, port).catch(() => listen(server, 0));

  const sockets = new WebSocketServer({ server, path: '/engine', verifyClient: isOwnPage });
  sockets.on('connection', socket => serveEngine(socket, network.confine));

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async stop() {
      sockets.clients.forEach(socket => socket.terminate());
      server.close().closeAllConnections();
      await bundler.end();
    },
  };
}

/** A site can point a name of its own at 127.0.0.1, and is then its own origin here. */
function namesThisComputer({ headers }: IncomingMessage): boolean {
  return /^(127\.0\.0\.1|localhost):\d+$/.test(headers.host ?? '');
}

/** Browsers let any site open a WebSocket to any other, and the engine can scan and log in. */
function isOwnPage({ origin, req }: { origin: string; req: IncomingMessage }): boolean {
  return namesThisComputer(req) && origin === `http://${req.headers.host}`;
}

function listen(server: Server, port: number): Promise<unknown> {
  return once(server.listen(port, LOOPBACK), 'listening');
}

function sendPage(response: ServerResponse, name: string): void {
  const headers = { 'Content-Type': 'text/html; charset=utf-8', 'X-Frame-Options': 'SAMEORIGIN' };
  response.writeHead(200, headers).end(readFileSync(path.join(__dirname, '..', name)));
}
