import { EngineError } from 'lanterm-engine/client/EngineError';

export const HOST_KEY = { algorithm: 'ssh-ed25519', fingerprint: 'SHA256:first' };

export const SUCCESS = { kind: 'success' };
export const SILENCE = new Promise(() => undefined);

export function offers(...remainingMethods) {
  return { kind: 'failure', remainingMethods, partialSuccess: false };
}

export function asks(...texts) {
  const prompts = texts.map(text => ({ text, echo: false }));
  return { kind: 'prompts', name: '', instructions: '', prompts };
}

/** An engine whose one SSH server gives the replies that a test has laid out, in order. */
export class ScriptedServer {
  banners = [];
  addresses = [];
  /** The kind of error with which each address fails. `timedOut` takes its time. */
  failures = {};
  delaysMs = {};
  connects = [];
  requests = [];
  connectionsOpen = 0;

  constructor(
    private clock,
    private replies = [SUCCESS],
  ) {}

  reset = async () => undefined;
  setLocalNetwork = async () => undefined;
  resolveHost = async () => this.addresses;

  sshConnect = async options => {
    this.connects.push(options);
    if (options.ip in this.delaysMs) await this.clock.sleep(this.delaysMs[options.ip]);
    const failure = this.failures[options.ip];
    if (failure === 'timedOut') await this.clock.sleep(options.timeoutMs);
    if (failure) throw new EngineError(failure);
    if (!options.trustedKey) return { kind: 'hostKeyUnknown', hostKey: HOST_KEY };
    this.connectionsOpen += 1;
    return { kind: 'connected', connection: this.connection };
  };

  private connection = {
    authNone: () => this.reply('none'),
    authPassword: (_user, password) => this.reply('password', password),
    authKey: () => this.reply('key'),
    authInteractive: () => this.reply('interactive'),
    authAnswer: answers => this.reply('answer', ...answers),
    nextBanner: async () => this.banners.shift(),
    close: async () => void (this.connectionsOpen -= 1),
  };

  private async reply(...request) {
    this.requests.push(request.join(' '));
    const reply = this.replies.shift();
    if (reply instanceof Error) throw reply;
    return reply;
  }
}
