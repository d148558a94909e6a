import { z } from 'zod';
import { accept, type Parsed } from '../net/Parsed';
import { parsedBy } from '../net/parsedBy';
import { parsePortList } from '../net/ports/parsePortList';
import { parsePort } from '../net/typedHost';
import { parseTarget, type Target } from '../net/typedTarget';
import { tidy } from '../net/typedText';
import { RECORD_TYPES } from './dns/lookUp';

const host = parsedBy(parseTarget).transform(target => target.host);

export const pingForm = z.object({ host });

export const endpointForm = z.object({ host, port: parsedBy(parsePort) });

export type Endpoint = z.output<typeof endpointForm>;

export const dnsForm = z.object({
  host,
  type: z.enum(RECORD_TYPES),
  server: parsedBy(parseServer),
});

export const portScanForm = z.discriminatedUnion('range', [
  z.object({ host, range: z.enum(['top20', 'top1000']) }),
  z.object({ host, range: z.literal('custom'), ports: parsedBy(parsePortList) }),
]);

function parseServer(typed: string): Parsed<Target | undefined> {
  // dig, dnsmasq and Pi-hole write a server's port as 192.168.1.2#5335.
  return tidy(typed) === '' ? accept(undefined) : parseTarget(typed.replace('#', ':'));
}
