import type { Link } from '../../net/link';
import type { NetworkStore } from '../../net/NetworkStore';
import type { Platform } from '../../platform/Platform';
import { checkPresence } from '../../scan/checkPresence';
import { FAILURE_TEXTS } from '../../scan/outcome';
import { isoDate } from '../../time/timeText';
import { holdersByIp, openPortsOf, type Device } from '../Device';
import type { Inventory } from '../Inventory';
import type { Network } from '../networks/Network';
import { hasSeveralLandmarks, isLandmark, SEVERAL } from '../networks/recognise';
import { findDisplaced } from './findDisplaced';

const MAY_BE_ELSEWHERE = 'None of your known devices answers. Tap Scan to check the network.';

export interface RoundDependencies extends Pick<Platform, 'clock' | 'engine'> {
  inventory: Inventory;
  network: NetworkStore;
}

export interface Watch {
  link: Link;
  network: Network;
  signal: AbortSignal;
}

/** A round that does not count has no answers, and a problem unless it was stopped. */
type Answers = { answered: Device[]; silent: Device[]; problem?: string };

/** Asks the known devices whether they are there. Two misses in a row mark one offline. */
export class Rounds {
  private readonly missedLastTime = new Set<string>();
  /** Offline devices at whose address another one answers. */
  private readonly displaced = new Set<string>();
  /** The watch in which a landmark has answered. It ends when the phone's link changes. */
  private confirmedWatch: Watch | undefined = undefined;

  constructor(private readonly deps: RoundDependencies) {}

  /** Gives the reason, in words for the user, if the round could not be counted. */
  async run(watch: Watch): Promise<string | undefined> {
    // An answer comes from an address, so it can speak only for the last device that had it.
    const holders = holdersByIp(this.deps.inventory.on(watch.network.id));
    const devices = [...holders.values()].filter(({ isPhone }) => !isPhone);
    const online = devices.filter(device => device.online);
    const offline = devices.filter(device => !device.online);
    // Silence is slow, so a long list of absent devices waits until the others have been judged.
    return (await this.checkOnline(watch, online)) ?? (await this.checkOffline(watch, offline));
  }

  startAfresh(): void {
    this.missedLastTime.clear();
    this.displaced.clear();
  }

  private async checkOnline(watch: Watch, devices: Device[]): Promise<string | undefined> {
    const { clock, inventory } = this.deps;
    const { answered, silent, problem } = await this.ask(watch, devices);
    if (answered.some(isLandmark)) this.confirmedWatch = watch;
    const isCutOff = answered.length === 0 && silent.length >= SEVERAL;
    if (isCutOff || (hasSeveralLandmarks(silent) && !this.isSureOfSite(watch))) {
      return MAY_BE_ELSEWHERE;
    }

    const gone = silent.filter(({ id }) => this.missedLastTime.has(id));
    silent.forEach(({ id }) => this.missedLastTime.add(id));
    [...answered, ...gone].forEach(({ id }) => this.missedLastTime.delete(id));
    inventory.noteSeen(answered, isoDate(clock.now()));
    await inventory.save(gone.map(device => ({ ...device, online: false })));
    return problem;
  }

  /** Another site can have the same subnet and gateway. */
  private isSureOfSite(watch: Watch): boolean {
    const { link, network } = watch;
    return watch === this.confirmedWatch || network.ssids.some(ssid => ssid === link.ssid);
  }

  private async checkOffline(watch: Watch, devices: Device[]): Promise<string | undefined> {
    const { answered, silent, problem } = await this.ask(watch, devices);
    silent.forEach(({ id }) => this.displaced.delete(id));
    const returning = answered.filter(({ id }) => !this.displaced.has(id));
    if (returning.length > 0) await this.bringBack(watch, returning);
    return problem;
  }

  /** While a device is away, the router may give its address to another. */
  private async bringBack({ link, network, signal }: Watch, returning: Device[]): Promise<void> {
    const { clock, inventory } = this.deps;
    const known = inventory.on(network.id);
    const displaced = await findDisplaced(this.deps, { link, signal, returning, known });
    if (!displaced) return;
    displaced.forEach(id => this.displaced.add(id));
    const backIds = returning.map(({ id }) => id).filter(id => !this.displaced.has(id));
    const lastSeen = isoDate(clock.now());
    await inventory.save(
      this.asTheyAreNow(backIds).map(device => ({ ...device, online: true, lastSeen })),
    );
  }

  private async ask({ link, network, signal }: Watch, devices: Device[]): Promise<Answers> {
    const nothing = { answered: [], silent: [] };
    if (devices.length === 0 || signal.aborted) return nothing;

    const answeredIds: string[] = [];
    const silentIds: string[] = [];
    const outcome = await checkPresence(this.deps, {
      link,
      signal,
      middleboxAnswers: network.middleboxAnswers,
      devices: devices.map(device => {
        const { id, ip, services, onlyByMdns } = device;
        return { id, ip, onlyByMdns, serviceTypes: services, openPorts: openPortsOf(device) };
      }),
      onResult: ({ id, ip }, answered) => {
        const phoneHasItsAddress = ip === link.ipv4.address;
        (answered && !phoneHasItsAddress ? answeredIds : silentIds).push(id);
      },
    });
    // The system can be late to tell of a lost link. Learning of it here stops the round.
    if (silentIds.length > 0) await this.deps.network.refresh();
    if (signal.aborted) return nothing;
    if (outcome.status === 'failed') return { ...nothing, problem: FAILURE_TEXTS[outcome.cause] };
    return { answered: this.asTheyAreNow(answeredIds), silent: this.asTheyAreNow(silentIds) };
  }

  /** The user may have renamed or removed some while they were being asked. */
  private asTheyAreNow(ids: string[]): Device[] {
    return ids.flatMap(id => this.deps.inventory.get(id) ?? []);
  }
}
