import pLimit from 'p-limit';
import type { Interruption, Outcome } from '../outcome';
import { Run, type ScanDependencies } from '../Run';
import type { Banner, BannerResult } from './Banner';
import { readBanner, type BannerTarget } from './readBanner';

// Small devices serve only a few connections at a time.
const BANNERS_AT_ONCE = 8;

export interface BannersOptions extends Omit<BannerTarget, 'port'> {
  ports: readonly number[];
  signal: AbortSignal;
  /** Not called for a port that says nothing. */
  onBanner(port: number, banner: Banner): void;
}

export async function grabBanner(
  deps: ScanDependencies,
  { signal, ...target }: BannerTarget & { signal: AbortSignal },
): Promise<BannerResult | Interruption> {
  const run = new Run(deps, signal);
  const reading = readBanner(run, target);
  run.waitFor(reading);
  const outcome = await run.outcome;
  return outcome.status === 'completed' ? reading : outcome;
}

/** Reads the banners of several ports of one host. */
export function grabBanners(deps: ScanDependencies, options: BannersOptions): Promise<Outcome> {
  const { ip, hostname, ports, signal, onBanner } = options;
  const run = new Run(deps, signal);
  run.waitFor(
    pLimit(BANNERS_AT_ONCE).map(ports, async port => {
      const result = await readBanner(run, { ip, port, hostname });
      if (result.status === 'read') onBanner(port, result.banner);
    }),
  );
  return run.outcome;
}
