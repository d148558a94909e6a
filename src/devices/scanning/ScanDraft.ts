import { action, computed, makeObservable, observableRef, reaction } from 'mobx';
import type { Cancel } from '../../platform/Cancel';
import type { Clock } from '../../platform/Clock';
import type { Device } from '../Device';
import { summaryOf } from '../DeviceSummary';
import type { Inventory } from '../Inventory';
import { ScanMerger, type Merge } from '../merge/ScanMerger';
import type { KnownNetworks } from '../networks/KnownNetworks';
import { namedAfter, networkName, type Network } from '../networks/Network';
import { recognise } from '../networks/recognise';
import type { Scan, ScanEnd } from './Scan';
import type { ScanHistory, ScanRecorder, ScanReport } from './ScanHistory';
import type { ScanJournal } from './ScanJournal';
import { Throttle } from './Throttle';

const CHECKPOINT_DELAY_MS = 500;

export interface DraftDependencies {
  clock: Clock;
  history: ScanHistory;
  inventory: Inventory;
  journal: ScanJournal;
  networks: KnownNetworks;
}

/** What a scan would make of a network's list. The known devices change only at `commit`. */
export class ScanDraft {
  network: Network;
  private readonly recorder: ScanRecorder;

  constructor(
    private readonly deps: DraftDependencies,
    readonly scan: Scan,
  ) {
    this.network = deps.networks.presumedFor(scan.link);
    this.recorder = deps.history.newRecorder();
    makeObservable<ScanDraft, 'merger'>(this, {
      network: observableRef,
      merger: computed,
      merge: computed,
      moveTo: action,
      commit: action,
    });
  }

  get merge(): Merge {
    return this.mergeWith(this.merger);
  }

  /** The network that the scan was made on, unless only the user can tell. */
  recognisedNetwork(): Network | undefined {
    const { inventory, networks } = this.deps;
    const { link, sightings } = this.scan;
    if (networks.lookalikesOf(link).length === 0) return networks.newFor(link);
    const sites = networks
      .candidatesFor(link)
      .map(network => ({ network, devices: inventory.on(network.id) }));
    return recognise(sites, sightings);
  }

  moveTo(network: Network): void {
    this.network = network;
  }

  /** Stores what has been found as the scan goes on, in case the app dies. */
  startCheckpoints(): Cancel {
    const throttle = new Throttle(this.deps.clock, CHECKPOINT_DELAY_MS, () => this.checkpoint());
    const stopWatching = reaction(
      () => this.merge,
      () => throttle.request(),
    );
    this.checkpoint();
    return () => {
      stopWatching();
      throttle.cancel();
      void this.deps.journal.clear();
    };
  }

  /** Writes the scan's record, and leaves the known devices as they are. */
  record(
    { status, problem }: Pick<ScanReport, 'status' | 'problem'>,
    found: Device[] = this.merge.found,
  ): Promise<void> {
    const { link, range, startedAt, finishedAt } = this.scan;
    return this.recorder({
      networkId: this.network.id,
      networkName: networkName(namedAfter(this.network, link)),
      range,
      startedAt,
      finishedAt,
      status,
      problem,
      devices: found.map(summaryOf),
    });
  }

  async commit(end: ScanEnd): Promise<void> {
    const { inventory, networks } = this.deps;
    const { link, startedAt } = this.scan;
    const completed = end.status === 'completed';
    const merge = this.mergeWith(this.newMerger({ completed }));
    const { middleboxAnswers } = completed ? end : this.network;
    await Promise.all([
      networks.save({ ...namedAfter(this.network, link), lastScanAt: startedAt, middleboxAnswers }),
      inventory.saveMerge(merge),
    ]);
    await this.record(end, merge.found);
  }

  private checkpoint(): void {
    void this.record({ status: 'running' });
    const network = this.recognisedNetwork();
    if (network) this.deps.journal.keep(namedAfter(network, this.scan.link), this.scan);
  }

  private get merger(): ScanMerger {
    return this.newMerger({ completed: false });
  }

  private newMerger({ completed }: { completed: boolean }): ScanMerger {
    const { range, startedAt } = this.scan;
    return new ScanMerger({ network: this.network, range, startedAt, completed });
  }

  private mergeWith(merger: ScanMerger): Merge {
    return merger.merge(this.deps.inventory.on(this.network.id), this.scan.sightings);
  }
}
