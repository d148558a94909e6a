import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { Link } from '../../net/link';
import type { NetworkStore } from '../../net/NetworkStore';
import type { Collection } from '../../storage/Collection';
import type { Records } from '../../storage/Records';
import { networkOf, networkSchema, type Network } from './Network';

/** The networks that have been scanned. Two sites can share a subnet and a gateway. */
export class KnownNetworks {
  /** The one scanned last comes first. */
  private networks: Network[] = [];
  private readonly saved: Collection<Network>;

  constructor(
    records: Records,
    private readonly phone: Pick<NetworkStore, 'link'>,
  ) {
    makeObservable<KnownNetworks, 'networks'>(this, { networks: observableRef, current: computed });
    this.saved = records.collection({ name: 'networks', label: 'networks', schema: networkSchema });
  }

  /** The network that the phone is on, as far as can be told without a scan. */
  get current(): Network | undefined {
    return this.phone.link && this.presumedFor(this.phone.link);
  }

  get lastScanned(): Network | undefined {
    return this.networks[0];
  }

  get(id: string): Network | undefined {
    return this.networks.find(network => network.id === id);
  }

  presumedFor(link: Link): Network {
    return this.candidatesFor(link)[0] ?? this.newFor(link);
  }

  /** Those with the link's subnet and gateway. */
  lookalikesOf(link: Link): Network[] {
    const { subnet, gateway } = networkOf(link);
    return this.networks.filter(each => each.subnet === subnet && each.gateway === gateway);
  }

  /** The lookalikes that the link's SSID does not rule out. */
  candidatesFor(link: Link): Network[] {
    const { ssid } = link;
    const lookalikes = this.lookalikesOf(link);
    if (!ssid) return lookalikes;
    const sameName = lookalikes.filter(({ ssids }) => ssids.includes(ssid));
    return sameName.length > 0 ? sameName : lookalikes.filter(({ ssids }) => ssids.length === 0);
  }

  /** A network for this link with an id that no lookalike has. */
  newFor(link: Link): Network {
    const network = networkOf(link);
    let { id } = network;
    for (let count = 2; this.get(id); count++) id = `${network.id}-${count}`;
    return { ...network, id };
  }

  async load(): Promise<void> {
    const networks = await this.saved.readAll();
    networks.sort((a, b) => ((a.lastScanAt ?? '') < (b.lastScanAt ?? '') ? 1 : -1));
    runInAction(() => (this.networks = networks));
  }

  save(network: Network): Promise<boolean> {
    const others = this.networks.filter(({ id }) => id !== network.id);
    runInAction(() => (this.networks = [network, ...others]));
    return this.saved.write(network.id, network);
  }

  clear(): Promise<boolean> {
    runInAction(() => (this.networks = []));
    return this.saved.clear();
  }
}
