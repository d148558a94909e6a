import { EngineError } from 'lanterm-engine/client/EngineError';

/** An engine on whose network every host lets anyone in, and gives a shell that a test plays. */
export class FakeShells {
  connections = [];
  /** What a request for a shell waits for. */
  grantShell = async () => undefined;

  reset = async () => undefined;
  setLocalNetwork = async () => undefined;
  resolveHost = async address => [address];

  sshConnect = async () => {
    const connection = new FakeShell(this.grantShell);
    this.connections.push(connection);
    return { kind: 'connected', connection };
  };

  get last() {
    return this.connections.at(-1);
  }
}

class FakeShell {
  options;
  written = [];
  sizes = [];
  closed = false;
  /** What the server has to say, and nobody has read. */
  unread = [];
  /** Gives the result of the latest `checkAlive`. */
  answerCheck;
  private onChange = () => undefined;

  constructor(private grantShell) {}

  authNone = async () => ({ kind: 'success' });
  nextBanner = async () => undefined;
  write = async data => void this.written.push(atob(data));
  resize = async (cols, rows) => void this.sizes.push({ cols, rows });
  checkAlive = () => new Promise(resolve => (this.answerCheck = resolve));

  openShell = async options => {
    this.options = options;
    await Promise.race([this.grantShell(), this.nextChange()]);
    if (this.closed) throw new EngineError('closed');
  };

  read = async () => {
    if (this.unread.length === 0 && !this.closed) await this.nextChange();
    return this.closed ? { kind: 'end', reason: { kind: 'closed' } } : this.unread.shift();
  };

  close = async () => {
    this.closed = true;
    this.onChange();
  };

  print(...batches) {
    this.unread.push(...batches.map(text => ({ kind: 'data', data: btoa(text) })));
    this.onChange();
  }

  end(reason = { kind: 'connectionLost' }) {
    this.unread.push({ kind: 'end', reason });
    this.onChange();
  }

  private nextChange() {
    return new Promise(resolve => (this.onChange = resolve));
  }
}
