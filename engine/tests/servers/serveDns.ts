import net from 'node:net';
import * as dns from 'dns-packet';
import { listen, LOOPBACK, openUdp } from './loopback';

type Responder = (
  question: dns.Question | undefined,
  request: { id: number | undefined; transport: 'udp' | 'tcp' },
) => dns.Packet;

/** Answers on one port by UDP and TCP, and gives the address with that port. */
export async function serveDns(respond: Responder): Promise<string> {
  const response = ({ id, questions }: dns.Packet, transport: 'udp' | 'tcp'): dns.Packet => ({
    type: 'response',
    id,
    questions,
    ...respond(questions?.[0], { id, transport }),
  });

  const udp = await openUdp();
  udp.on('message', (query, sender) => {
    udp.send(dns.encode(response(dns.decode(query), 'udp')), sender.port, sender.address);
  });
  const tcp = net.createServer(socket => {
    socket.on('data', query =>
      socket.end(dns.streamEncode(response(dns.streamDecode(query), 'tcp'))),
    );
  });

  try {
    return `${LOOPBACK}:${await listen(tcp, udp.address().port)}`;
  } catch (error) {
    // The system picked a port that is free for UDP only.
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return serveDns(respond);
    throw error;
  }
}
