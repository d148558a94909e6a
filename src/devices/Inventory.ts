import { action, makeObservable, observableRef } from 'mobx';
import type { Collection } from '../storage/Collection';
import type { Records } from '../storage/Records';
import { transitionOf } from './activity/DeviceEvent';
import type { EventLog } from './activity/EventLog';
import { deviceSchema, type Device } from './Device';
import type { Merge } from './merge/ScanMerger';

/** The known devices of every network. A change shows at once and is then written to storage. */
export class Inventory {
  private byId: ReadonlyMap<string, Device> = new Map();
  private readonly unsavedIds = new Set<string>();
  private readonly saved: Collection<Device>;

  constructor(
    records: Records,
    private readonly events: EventLog,
  ) {
    makeObservable<Inventory, 'byId' | 'put' | 'drop'>(this, {
      byId: observableRef,
      put: action,
      drop: action,
    });
    this.saved = records.collection({ name: 'devices', label: 'devices', schema: deviceSchema });
  }

  get(id: string): Device | undefined {
    return this.byId.get(id);
  }

  on(networkId: string): Device[] {
    return [...this.byId.values()].filter(device => device.networkId === networkId);
  }

  async load(): Promise<void> {
    this.put(await this.saved.readAll());
  }

  /** Writes those that have changed, and logs an event for each that is new, back or gone. */
  async save(devices: readonly Device[]): Promise<boolean> {
    const changed = devices.filter(device => device !== this.get(device.id));
    if (changed.length === 0) return true;
    const transitions = changed.flatMap(device => transitionOf(this.get(device.id), device) ?? []);
    this.put(changed);
    const wasSaved = await this.write(changed);
    // Some may have been removed while they were being written.
    await this.events.log(transitions.filter(({ deviceId }) => this.byId.has(deviceId)));
    return wasSaved;
  }

  async saveMerge({ devices, duplicates }: Merge): Promise<void> {
    await Promise.all([this.remove(duplicates.map(({ id }) => id)), this.save(devices)]);
  }

  /** Moves `lastSeen` in memory only, so that a quiet monitoring round writes nothing. */
  noteSeen(devices: readonly Device[], lastSeen: string): void {
    this.put(devices.map(device => ({ ...device, lastSeen })));
    devices.forEach(({ id }) => this.unsavedIds.add(id));
  }

  /** Writes what `noteSeen` has gathered. */
  async saveSeen(): Promise<void> {
    const devices = [...this.unsavedIds].flatMap(id => this.get(id) ?? []);
    this.unsavedIds.clear();
    if (devices.length > 0) await this.write(devices);
  }

  async remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    this.drop(ids);
    // Events go first: without their device, nothing would ever find them to delete them.
    await this.events.forget(ids);
    await this.saved.remove(ids);
  }

  async clear(): Promise<void> {
    this.drop([...this.byId.keys()]);
    await this.saved.clear();
    await this.events.clear();
  }

  private put(devices: readonly Device[]): void {
    const byId = new Map(this.byId);
    devices.forEach(device => byId.set(device.id, device));
    this.byId = byId;
  }

  private drop(ids: string[]): void {
    const byId = new Map(this.byId);
    ids.forEach(id => byId.delete(id));
    this.byId = byId;
  }

  private write(devices: Device[]): Promise<boolean> {
    return this.saved.writeMany(devices.map(device => [device.id, device]));
  }
}
