import type { Platform } from '../platform/Platform';
import { grabOneBanner, type BannerReport } from './banner/grabOneBanner';
import { lookUp, type DnsReport, type DnsRequest } from './dns/lookUp';
import type { Endpoint } from './forms';
import type { ToolDependencies } from './Job';
import { ping, type PingReport } from './ping/ping';
import { scanHost, type PortScanReport, type PortScanRequest } from './ports/scanHost';
import { checkPort, type TcpReport } from './tcp/checkPort';
import { Tool, type Stoppable } from './Tool';

/** Each screen gets a tool of its own, so two tabs can work on different hosts. */
export interface Tools {
  newPing(): Tool<{ host: string }, PingReport>;
  newTcpCheck(): Tool<Endpoint, TcpReport>;
  newDnsLookup(): Tool<DnsRequest, DnsReport>;
  newPortScan(): Tool<PortScanRequest, PortScanReport>;
  newBannerGrab(): Tool<Endpoint, BannerReport>;
  clear(): void;
  dispose(): void;
}

export function createTools(deps: ToolDependencies & Pick<Platform, 'appState'>): Tools {
  const running = new Set<Stoppable>();
  const stopAll = (): void => running.forEach(tool => tool.stop());
  // A suspended app hears no answers, which would pass for loss and for filtered ports.
  const unsubscribe = deps.appState.onChange(visibility => {
    if (visibility === 'background') stopAll();
  });

  return {
    newPing: () => new Tool(deps, ping, running),
    newTcpCheck: () => new Tool(deps, checkPort, running),
    newDnsLookup: () => new Tool(deps, lookUp, running),
    newPortScan: () => new Tool(deps, scanHost, running),
    newBannerGrab: () => new Tool(deps, grabOneBanner, running),
    clear: stopAll,
    dispose() {
      unsubscribe();
      stopAll();
    },
  };
}
