import { z } from 'zod';
import type { Collection } from '../../storage/Collection';
import type { Records } from '../../storage/Records';
import { sightingSchema, type Sighting } from '../identity/Sighting';
import type { Inventory } from '../Inventory';
import { ScanMerger } from '../merge/ScanMerger';
import type { KnownNetworks } from '../networks/KnownNetworks';
import { networkSchema, type Network } from '../networks/Network';
import type { Scan } from './Scan';

const SCAN_KEY = 'scan';

const scanSchema = z.object({ network: networkSchema, range: z.string(), startedAt: z.string() });

/** Keeps what the running scan has seen, so that it reaches the list even if the app dies. */
export class ScanJournal {
  private readonly scan: Collection<z.infer<typeof scanSchema>>;
  private readonly sightings: Collection<Sighting>;
  private readonly written = new WeakSet<Sighting>();

  constructor(
    records: Records,
    private readonly inventory: Inventory,
    private readonly networks: KnownNetworks,
  ) {
    const label = 'scan history';
    this.scan = records.collection({ name: 'runningScan', label, schema: scanSchema });
    this.sightings = records.collection({ name: 'sightings', label, schema: sightingSchema });
  }

  keep(network: Network, { range, startedAt, sightings }: Scan): void {
    const fresh = sightings.filter(sighting => !this.written.has(sighting));
    if (fresh.length === 0) return;
    fresh.forEach(sighting => this.written.add(sighting));
    void this.sightings.writeMany(fresh.map(sighting => [sighting.ip, sighting]));
    void this.scan.write(SCAN_KEY, { network, range, startedAt });
  }

  /** Merges the scan in which the app died, if there is one, like any other failed scan. */
  async recover(): Promise<void> {
    const scan = await this.scan.read(SCAN_KEY);
    if (!scan) return;
    const { network, startedAt } = scan;
    const isOutdated = this.networks.get(network.id)?.lastScanAt !== network.lastScanAt;
    if (!isOutdated) {
      const sightings = await this.sightings.readAll();
      const merger = new ScanMerger({ ...scan, completed: false });
      await Promise.all([
        this.networks.save({ ...network, lastScanAt: startedAt }),
        this.inventory.saveMerge(merger.merge(this.inventory.on(network.id), sightings)),
      ]);
    }
    await this.clear();
  }

  async clear(): Promise<void> {
    await Promise.all([this.sightings.clear(), this.scan.clear()]);
  }
}
