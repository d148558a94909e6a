import { errorKind } from '../outcome';
import type { Run } from '../Run';

const TIMEOUT_MS = 1500;
const TRIES = 2;

/** The name that the network's DNS has for an address, if it has one and answers. */
export async function reverseName(
  run: Run,
  ip: string,
  servers: string[],
): Promise<string | undefined> {
  for (let tries = 0; tries < TRIES && servers.length > 0; tries++) {
    try {
      const options = { servers, timeoutMs: TIMEOUT_MS };
      const records = await run.call(engine => engine.dnsLookup(ip, 'PTR', options));
      return records.find(record => record.type === 'PTR')?.text.replace(/\.$/, '');
    } catch (error) {
      if (errorKind(error) !== 'noAnswer') break;
    }
  }
  return undefined;
}
