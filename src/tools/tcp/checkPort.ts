import type { Probe } from 'lanterm-engine/client/Engine';
import { probePort } from '../../scan/probes';
import type { Endpoint } from '../forms';
import type { Job } from '../Job';
import { locate, type Place } from '../locate';

// Long enough for the system to send a lost request again.
export const CHECK_TIMEOUT_MS = 3000;

export interface TcpReport extends Place, Probe {
  port: number;
}

export async function checkPort(job: Job<TcpReport>, { host, port }: Endpoint): Promise<void> {
  const place = await locate(job, host);
  const probe = await probePort(job.run, place.ip, port, CHECK_TIMEOUT_MS);
  job.show({ ...place, port, ...probe });
}
