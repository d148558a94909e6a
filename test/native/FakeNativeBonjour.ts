import { Listeners } from '../fakes/Listeners';

/** The Bonjour module of iOS. A test answers the queries that are running. */
export class FakeNativeBonjour {
  readonly running = new Map();
  permitted = true;
  private readonly events = {
    browse: new Listeners(),
    resolve: new Listeners(),
    findAddresses: new Listeners(),
    findTxt: new Listeners(),
    failed: new Listeners(),
  };

  onFound = this.events.browse.add;
  onResolved = this.events.resolve.add;
  onAddress = this.events.findAddresses.add;
  onTxt = this.events.findTxt.add;
  onFailed = this.events.failed.add;

  browse = (id, interfaceName, type) => this.start(id, 'browse', interfaceName, type);
  resolve = (id, interfaceName, type, name) =>
    this.start(id, 'resolve', interfaceName, `${name}.${type}`);
  findAddresses = (id, interfaceName, host) => this.start(id, 'findAddresses', interfaceName, host);
  findTxt = (id, interfaceName, type, name) =>
    this.start(id, 'findTxt', interfaceName, `${name}.${type}`);
  stop = id => void this.running.delete(id);

  /** Sends an event to each running query of that kind about that subject. */
  answer(kind, subject, fields) {
    for (const [queryId, query] of [...this.running]) {
      if (query.kind === kind && query.subject === subject) {
        this.events[kind].tell({ queryId, ...fields });
      }
    }
  }

  private start(queryId, kind, interfaceName, subject) {
    if (this.permitted) this.running.set(queryId, { kind, interfaceName, subject });
    else queueMicrotask(() => this.events.failed.tell({ queryId, code: -65570 }));
  }
}

/** A TXT record as the module sends it. */
export function txtRecord(...strings) {
  const encoded = strings.map(text => Buffer.from(text));
  return Buffer.concat(encoded.flatMap(bytes => [Buffer.of(bytes.length), bytes])).toString(
    'base64',
  );
}
