import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { Server } from 'node:net';
import { generate } from 'selfsigned';
import type { DemoPort } from './demoDevices';
import { listenOnLoopback, type LoopbackServer } from './listenOnLoopback';
import { startSshServer, type SshServer } from './ssh/startSshServer';

/** Starts the real server behind one port of a demo device. */
export async function startPort(
  port: DemoPort,
  hostname = 'device',
): Promise<LoopbackServer | SshServer> {
  switch (port.kind) {
    case 'plain':
      return listenOnLoopback(socket => socket.resume().write(port.greeting ?? ''));
    case 'http':
      return listenFor(createHttpServer(answerAs(port.server)));
    case 'https':
      return listenFor(createHttpsServer(await selfSigned(hostname), answerAs(port.server)));
    case 'ssh':
      return startSshServer({ ...port, hostname });
  }
}

function listenFor(server: Server): Promise<LoopbackServer> {
  return listenOnLoopback(socket => server.emit('connection', socket));
}

function answerAs(server: string): RequestListener {
  return (_request, response) => response.writeHead(200, { Server: server }).end();
}

async function selfSigned(hostname: string): Promise<{ key: string; cert: string }> {
  const subject = [{ name: 'commonName', value: `${hostname}.lan` }];
  const { private: key, cert } = await generate(subject, { keyType: 'ec', algorithm: 'sha256' });
  return { key, cert };
}
