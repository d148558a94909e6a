import { FakeClock } from '../fakes/FakeClock';
import { FakeNetwork } from '../fakes/FakeNetwork';

/** The parts of a platform that put these hosts on a fake network, in fake time. */
export function homeWith(hosts) {
  const clock = new FakeClock();
  return { clock, engine: new FakeNetwork(clock, hosts) };
}

/** An app on a fake network, with the steps that tests of devices and history have in common. */
export class Home {
  constructor({ app, platform }) {
    this.app = app;
    this.platform = platform;
    this.devices = app.devices;
    this.history = app.history;
    this.clock = platform.clock;
    this.engine = platform.engine;
    this.hosts = platform.engine.hosts;
    this.storage = platform.storage;
  }

  scan() {
    return this.clock.finish(this.devices.scanner.start());
  }

  /** Scans after the network has come to hold only these hosts. */
  scanWith(hosts) {
    this.hosts.clear();
    Object.entries(hosts).forEach(([ip, host]) => this.hosts.set(ip, host));
    return this.scan();
  }

  /** Scans, and does `interfere` when the devices have answered but the scan is not over. */
  async scanWhile(interfere, afterMs = 1000) {
    const scanning = this.devices.scanner.start();
    await this.clock.advance(afterMs);
    await interfere();
    await this.clock.finish(scanning);
  }

  wait(seconds) {
    return this.clock.advance(seconds * 1000);
  }

  /** The phone's interfaces become these. */
  connectTo(...interfaces) {
    this.platform.networkStatus.changeTo(interfaces);
    return this.clock.advance(0);
  }

  move(from, to) {
    this.hosts.set(to, this.hosts.get(from));
    this.hosts.delete(from);
  }

  /** The list without the phone itself. */
  get listed() {
    return this.devices.list.all.filter(device => !device.isPhone);
  }

  deviceAt(ip) {
    const there = this.devices.list.all.filter(device => device.ip === ip);
    return there.find(device => device.online) ?? there[0];
  }

  rename(ip, name) {
    return this.devices.editor.rename(this.deviceAt(ip).id, name);
  }

  async eventsAt(ip) {
    const { id } = this.deviceAt(ip);
    await this.devices.events.read([id]);
    return this.devices.events.of(id).map(event => event.type);
  }

  async scans() {
    await this.history.readFirstPage();
    return this.history.scans;
  }

  async openLatestScan() {
    const [latest] = await this.scans();
    return this.history.open(latest.id);
  }
}
