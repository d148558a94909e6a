import { isIpAddress } from '../../net/typedTarget';
import type { BannerResult } from '../../scan/banners/Banner';
import { grabBanner } from '../../scan/banners/grabBanner';
import type { Endpoint } from '../forms';
import type { Job } from '../Job';
import { locate } from '../locate';
import { ToolError } from '../ToolError';

export type BannerReport = Endpoint & BannerResult;

export async function grabOneBanner(job: Job<BannerReport>, endpoint: Endpoint): Promise<void> {
  const { host, port } = endpoint;
  const { ip } = await locate(job, host);
  const hostname = isIpAddress(host) ? undefined : host;
  const result = await grabBanner(job, { ip, port, hostname, signal: job.signal });
  if (result.status === 'failed') throw new ToolError(result.cause);
  if (result.status !== 'stopped') job.show({ host, port, ...result });
}
