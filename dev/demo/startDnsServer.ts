import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { decode, encode, RECURSION_AVAILABLE, RECURSION_DESIRED } from 'dns-packet';
import { lookUp } from './demoZone';
import { LOOPBACK } from './listenOnLoopback';

const NO_SUCH_NAME = 3;

export interface DnsServer {
  port: number;
  stop(): Promise<void>;
}

/** Serves the demo zone over UDP. It never cuts an answer short, so no client turns to TCP. */
export async function startDnsServer(): Promise<DnsServer> {
  const socket = createSocket('udp4', (query, sender) => {
    try {
      socket.send(answerTo(query), sender.port, sender.address);
    } catch {
      // What is not DNS gets no answer.
    }
  });
  await once(socket.bind(0, LOOPBACK), 'listening');
  return {
    port: socket.address().port,
    stop: () => new Promise(resolve => socket.close(resolve)),
  };
}

function answerTo(query: Buffer): Buffer {
  const { id, questions = [] } = decode(query);
  const [question] = questions;
  const answers = question && lookUp(question.name, question.type);
  const flags = RECURSION_DESIRED | RECURSION_AVAILABLE | (answers ? 0 : NO_SUCH_NAME);
  return encode({ type: 'response', id, flags, questions, answers });
}
