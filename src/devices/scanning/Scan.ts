import { action, makeObservable, observableRef, observableStruct, when } from 'mobx';
import type { Link } from '../../net/link';
import type { NetworkStore } from '../../net/NetworkStore';
import type { Cancel } from '../../platform/Cancel';
import type { Platform } from '../../platform/Platform';
import { discover, type DiscoveryResult } from '../../scan/discovery/discover';
import type { Finding } from '../../scan/discovery/Finding';
import { scanRange } from '../../scan/discovery/scanRange';
import { FAILURE_TEXTS } from '../../scan/outcome';
import { newId } from '../../storage/newId';
import { isoDate } from '../../time/timeText';
import { sightingOf, type Sighting } from '../identity/Sighting';
import { BROWSED_SERVICE_TYPES, RULE_PORTS } from '../type/ruleTable';
import { Throttle } from './Throttle';

// Hundreds of addresses can answer within a frame or two, and the list is merged once for them.
const PUBLISH_DELAY_MS = 40;

const NETWORK_CHANGED = 'The phone left the network during the scan. Reconnect and scan again.';
const WENT_TO_BACKGROUND = 'Lanterm went to the background. Keep it open while it scans.';

export interface ScanDependencies extends Pick<Platform, 'appState' | 'clock' | 'engine'> {
  network: NetworkStore;
}

export type ScanEnd =
  | { status: 'completed'; middleboxAnswers: string[] }
  | { status: 'cancelled' }
  | { status: 'failed'; problem: string };

/** One discovery on one link, with what it has seen so far. */
export class Scan {
  sightings: Sighting[] = [];
  progress = { probed: 0, total: 0 };
  finishedAt: string | undefined = undefined;
  readonly startedAt: string;
  readonly range: string;

  private readonly byIp = new Map<string, Sighting>();
  private readonly unpublished = new Map<string, Finding>();
  private probed = 0;
  private interruption: string | undefined = undefined;
  private readonly stopper = new AbortController();
  private readonly publisher: Throttle;

  constructor(
    private readonly deps: ScanDependencies,
    readonly link: Link,
  ) {
    const { subnet, addresses } = scanRange(link);
    this.startedAt = isoDate(deps.clock.now());
    this.range = subnet.cidr;
    this.progress = { probed: 0, total: addresses.length };
    this.publisher = new Throttle(deps.clock, PUBLISH_DELAY_MS, () => this.publish());
    makeObservable<Scan, 'publish'>(this, {
      sightings: observableRef,
      progress: observableStruct,
      publish: action,
    });
  }

  get phoneHasLeft(): boolean {
    return !isSameLink(this.link, this.deps.network.link);
  }

  async run(): Promise<ScanEnd> {
    const watchers = this.watchForInterruptions();
    const result = await discover(this.deps, {
      link: this.link,
      serviceTypes: BROWSED_SERVICE_TYPES,
      extraPorts: RULE_PORTS,
      signal: this.stopper.signal,
      onFinding: finding => {
        this.unpublished.set(finding.ip, finding);
        this.publisher.request();
      },
      onProgress: ({ probed }) => {
        this.probed = probed;
        this.publisher.request();
      },
    });
    await this.catchUpWithSystem(result);
    watchers.forEach(cancel => cancel());
    this.publisher.cancel();
    this.publish();
    this.finishedAt = isoDate(this.deps.clock.now());
    return this.endOf(result);
  }

  stop(): void {
    this.stopper.abort();
  }

  private watchForInterruptions(): Cancel[] {
    return [
      when(
        () => this.phoneHasLeft,
        () => this.interrupt(NETWORK_CHANGED),
      ),
      // A suspended app hears no answers, so every device would seem to be gone.
      this.deps.appState.onChange(visibility => {
        if (visibility === 'background') this.interrupt(WENT_TO_BACKGROUND);
      }),
    ];
  }

  /** The system can be late to tell of a lost link or permission. Neither may pass for silence. */
  private async catchUpWithSystem(result: DiscoveryResult): Promise<void> {
    const { network } = this.deps;
    if (result.status === 'completed') await network.refresh();
    if (result.status === 'failed' && result.cause === 'notPermitted') {
      await network.checkPermission();
    }
  }

  private interrupt(problem: string): void {
    this.interruption ??= problem;
    this.stop();
  }

  private publish(): void {
    this.progress = { ...this.progress, probed: this.probed };
    if (this.unpublished.size === 0) return;
    for (const [ip, finding] of this.unpublished) {
      this.byIp.set(ip, sightingOf(finding, this.byIp.get(ip)?.idIfNew ?? newId()));
    }
    this.unpublished.clear();
    this.sightings = [...this.byIp.values()];
  }

  private endOf(result: DiscoveryResult): ScanEnd {
    if (this.interruption) return { status: 'failed', problem: this.interruption };
    switch (result.status) {
      case 'completed':
        return { status: 'completed', middleboxAnswers: result.middleboxAnswers };
      case 'stopped':
        return { status: 'cancelled' };
      case 'failed':
        return { status: 'failed', problem: FAILURE_TEXTS[result.cause] };
    }
  }
}

/** An SSID that has only just been revealed is no change. */
function isSameLink(before: Link, now: Link | undefined): boolean {
  return (
    now?.name === before.name &&
    now.handle === before.handle &&
    now.gateway === before.gateway &&
    now.ipv4.address === before.ipv4.address &&
    now.ipv4.prefixLength === before.ipv4.prefixLength &&
    (!before.ssid || !now.ssid || now.ssid === before.ssid)
  );
}
