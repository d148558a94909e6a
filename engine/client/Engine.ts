import type {
  AuthResult,
  Banner,
  BannerRequest,
  ConnectRequest,
  ConnectResult,
  DnsRecord,
  DnsRequest,
  Echo,
  ExecRequest,
  ExecResult,
  KeyPair,
  LocalNetwork,
  MdnsService,
  Probe,
  RecordType,
  ShellOptions,
  SshRead,
} from './generated/messages';

export type {
  AuthMethod,
  AuthPrompt,
  AuthResult,
  Banner,
  Certificate,
  DnsRecord,
  Echo,
  ExecResult,
  HostKey,
  KeyPair,
  LocalNetwork,
  MdnsService,
  PortState,
  Probe,
  RecordType,
  ShellEnd,
  ShellOptions,
  SshRead,
} from './generated/messages';

export type DnsOptions = Omit<DnsRequest, 'name' | 'type'>;
export type BannerOptions = Omit<BannerRequest, 'ip' | 'port'>;
export type SshOptions = ConnectRequest;
export type ExecOptions = Omit<ExecRequest, 'command'>;

export interface MdnsBrowse {
  stop(): Promise<void>;
}

export type SshConnectResult =
  { kind: 'connected'; connection: SshConnection } | Exclude<ConnectResult, { kind: 'connected' }>;

/** A connection with at most one shell. It must be closed, also after it has ended by itself. */
export interface SshConnection {
  authNone(user: string): Promise<AuthResult>;
  /** Never ends if the server answers by asking for a new password, which russh ignores. */
  authPassword(user: string, password: string): Promise<AuthResult>;
  authKey(user: string, privateKey: string): Promise<AuthResult>;
  /** Starts a keyboard-interactive login. */
  authInteractive(user: string): Promise<AuthResult>;
  /** Gives one answer for each of the last prompts. A round may have none. */
  authAnswer(answers: string[]): Promise<AuthResult>;
  /** Waits for the next login banner. Gives nothing once the login or the connection is over. */
  nextBanner(): Promise<string | undefined>;
  /** Opens a shell in an `xterm-256color` terminal. */
  openShell(options: ShellOptions): Promise<void>;
  /** Runs a command without a terminal, beside the shell if there is one. */
  exec(command: string, options: ExecOptions): Promise<ExecResult>;
  /** Waits for up to about 32 KB of output, in base64. The server waits while nobody reads. */
  read(): Promise<SshRead>;
  /** Takes base64. Writes arrive in the order of the calls, awaited or not. */
  write(data: string): Promise<void>;
  resize(cols: number, rows: number): Promise<void>;
  /** Whether the server answers in time. The connection stays open either way. */
  checkAlive(timeoutMs: number): Promise<boolean>;
  /** Ends whatever waits on this connection. Closing twice does nothing. */
  close(): Promise<void>;
}

/**
 * Every socket of the app. Calls reject with an `EngineError`.
 * An `ip` is an IPv4 or IPv6 address, which may have a zone (`fe80::1%en0`), and never a name.
 */
export interface Engine {
  /** Closes what an earlier run of the app left open, and forgets the local network. */
  reset(): Promise<void>;
  /** Multicast is sent on this network only, and not at all while none is set. */
  setLocalNetwork(network: LocalNetwork | undefined): Promise<void>;
  /** The phone's own failures are errors, never states. */
  tcpProbe(ip: string, port: number, timeoutMs: number): Promise<Probe>;
  /** Sends one echo. Silence is no error. */
  icmpPing(ip: string, timeoutMs: number): Promise<Echo>;
  /**
   * Gives the whole answer, with any CNAME records that lead to it.
   * For PTR, `name` may be an address, which is looked up in reverse.
   */
  dnsLookup(name: string, type: RecordType, options: DnsOptions): Promise<DnsRecord[]>;
  /** Gives at least one address. `.local` names work on both phones. */
  resolveHost(name: string, timeoutMs: number): Promise<string[]>;
  readBanner(ip: string, port: number, options: BannerOptions): Promise<Banner>;
  /** Browses types such as `_ipp._tcp`. A service is reported again when more is known of it. */
  mdnsBrowse(types: string[], onService: (service: MdnsService) => void): Promise<MdnsBrowse>;
  sshConnect(options: SshOptions): Promise<SshConnectResult>;
  /** Makes an Ed25519 key. */
  keyGenerate(): Promise<KeyPair>;
  /** Reads a private key in OpenSSH, PEM or PuTTY format. */
  keyImport(text: string, passphrase?: string): Promise<KeyPair>;
}
