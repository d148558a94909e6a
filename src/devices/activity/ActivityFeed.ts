import { computed, computedStruct, makeObservable } from 'mobx';
import type { DeviceList } from '../list/DeviceList';
import { activityLines, type ActivityLine } from './activityLines';
import type { EventLog } from './EventLog';

/** The events of all the devices in the list. */
export class ActivityFeed {
  constructor(
    private readonly list: DeviceList,
    private readonly events: EventLog,
  ) {
    makeObservable<ActivityFeed, 'deviceIds'>(this, { deviceIds: computedStruct, lines: computed });
  }

  get lines(): ActivityLine[] {
    return activityLines(this.deviceIds.map(id => this.events.of(id) ?? []));
  }

  read(): Promise<void> {
    return this.events.read(this.deviceIds);
  }

  private get deviceIds(): string[] {
    return this.list.all.map(({ id }) => id);
  }
}
