import { makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Clock } from '../../platform/Clock';
import type { Collection } from '../../storage/Collection';
import { newId } from '../../storage/newId';
import type { Records } from '../../storage/Records';
import { isoDate } from '../../time/timeText';
import { deviceEventSchema, type DeviceEvent, type Transition } from './DeviceEvent';

const MAX_EVENTS_PER_DEVICE = 50;

const logSchema = z.object({ deviceId: z.string(), events: z.array(deviceEventSchema) });
type Log = z.infer<typeof logSchema>;

/** The latest events of each device, oldest first. None is read before it is needed. */
export class EventLog {
  private byDevice: ReadonlyMap<string, DeviceEvent[]> = new Map();
  private readonly saved: Collection<Log>;
  private readonly inTurn = pLimit(1);

  constructor(
    records: Records,
    private readonly clock: Clock,
  ) {
    makeObservable<EventLog, 'byDevice'>(this, { byDevice: observableRef });
    this.saved = records.collection({ name: 'events', label: 'activity', schema: logSchema });
  }

  /** Gives `undefined` until `read` has fetched them. */
  of(deviceId: string): readonly DeviceEvent[] | undefined {
    return this.byDevice.get(deviceId);
  }

  read(deviceIds: string[]): Promise<void> {
    return this.inTurn(() => this.readMissing(deviceIds));
  }

  /** Takes at most one transition for each device. */
  async log(transitions: Transition[]): Promise<void> {
    if (transitions.length === 0) return;
    const at = isoDate(this.clock.now());
    await this.inTurn(async () => {
      await this.readMissing(transitions.map(({ deviceId }) => deviceId));
      const logs = transitions.map(({ deviceId, type }) => {
        const events = [...(this.of(deviceId) ?? []), { id: newId(), deviceId, type, at }];
        return { deviceId, events: events.slice(-MAX_EVENTS_PER_DEVICE) };
      });
      this.put(logs);
      await this.saved.writeMany(logs.map(log => [log.deviceId, log]));
    });
  }

  forget(deviceIds: string[]): Promise<boolean> {
    return this.inTurn(() => {
      this.put(deviceIds.map(emptyLog));
      return this.saved.remove(deviceIds);
    });
  }

  clear(): Promise<boolean> {
    return this.inTurn(() => {
      runInAction(() => (this.byDevice = new Map()));
      return this.saved.clear();
    });
  }

  private async readMissing(deviceIds: string[]): Promise<void> {
    const missing = deviceIds.filter(id => !this.byDevice.has(id));
    if (missing.length === 0) return;
    const stored = await this.saved.readMany(missing);
    this.put([...missing.map(emptyLog), ...stored]);
  }

  private put(logs: Log[]): void {
    const byDevice = new Map(this.byDevice);
    logs.forEach(({ deviceId, events }) => byDevice.set(deviceId, events));
    runInAction(() => (this.byDevice = byDevice));
  }
}

function emptyLog(deviceId: string): Log {
  return { deviceId, events: [] };
}
