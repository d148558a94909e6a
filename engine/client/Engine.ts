/** The network that the app has chosen to scan. */
export type LocalNetwork = {
  interfaceName: string;
  address: string;
  prefixLength: number;
  /** Android's handle of the network, in decimal. */
  handle?: string;
};

export type PortState = 'open' | 'closed' | 'filtered';
export type Probe = { state: PortState; rttMs: number };
export type Echo = { rttMs: number };

export type RecordType = 'A' | 'AAAA' | 'CNAME' | 'MX' | 'TXT' | 'NS' | 'SOA' | 'SRV' | 'PTR';
/** `name` and `text` are as `dig` prints them: names end in a dot, TXT strings are quoted. */
export type DnsRecord = { name: string; type: RecordType; ttl: number; text: string };

/** `names` are the alternative names, or else the common name. */
export type Certificate = { names: string[]; issuer: string; expiresAtMs: number };
/** `data` is base64, and empty if the server said nothing. */
export type Banner = { data: string; certificate?: Certificate };

export type MdnsService = {
  /** Such as `_ipp._tcp`. */
  type: string;
  /** The instance name, unchanged. */
  name: string;
  /** Such as `printer.local`. Absent, like the port, from a service that has only TXT. */
  hostname?: string;
  addresses: string[];
  port?: number;
  /** Keys are in lower case. A key without a value has an empty one. */
  txt: Record<string, string>;
};

/** Such as `ssh-ed25519` and `SHA256:…`. Every RSA key is `ssh-rsa`. */
export type HostKey = { algorithm: string; fingerprint: string };
export type AuthMethod = 'password' | 'key' | 'interactive';
export type AuthPrompt = { text: string; echo: boolean };
export type AuthResult =
  | { kind: 'success' }
  | { kind: 'failure'; remainingMethods: AuthMethod[]; partialSuccess: boolean }
  | { kind: 'prompts'; name: string; instructions: string; prompts: AuthPrompt[] };

export type ShellEnd =
  | { kind: 'exited'; status?: number; signal?: string }
  | { kind: 'disconnected'; message: string }
  | { kind: 'connectionLost' }
  | { kind: 'closed' };
export type SshRead = { kind: 'data'; data: string } | { kind: 'end'; reason: ShellEnd };
/** The first 64 KB of each stream, as text. */
export type ExecResult = { exitStatus?: number; stdout: string; stderr: string };

export type KeyPair = {
  /** In OpenSSH's format, without a passphrase. */
  privateKey: string;
  /** A line for `authorized_keys`, without a comment. */
  publicKey: string;
  algorithm: string;
  fingerprint: string;
};

export interface DnsOptions {
  /** Addresses, each with an optional port: `192.168.1.1`, `10.0.0.2:5353`, `[fd00::1]:53`. */
  servers: string[];
  timeoutMs: number;
}

export interface BannerOptions {
  /** Covers the connection, the handshake and the read. */
  timeoutMs: number;
  maxBytes: number;
  /** Once something has arrived, a silence of this length ends the read. */
  quietMs?: number;
  /** Text to send before reading. */
  send?: string;
  tls?: boolean;
  /** The name to ask for in the TLS handshake. */
  serverName?: string;
}

export interface MdnsBrowse {
  stop(): Promise<void>;
}

export interface SshOptions {
  ip: string;
  port: number;
  /** Its algorithm is asked for first. Any other key ends the connection before login. */
  trustedKey?: HostKey;
  /** Also offers SHA-1 and CBC, after everything else. */
  allowOldAlgorithms: boolean;
  /** Covers the connection and the key exchange. Login steps have no limit of their own. */
  timeoutMs: number;
  /** A silent server is asked this often, and given up after three unanswered questions. */
  keepaliveMs?: number;
}

export type SshConnectResult =
  | { kind: 'connected'; connection: SshConnection }
  | { kind: 'hostKeyUnknown'; hostKey: HostKey }
  | { kind: 'hostKeyChanged'; hostKey: HostKey };

export interface ShellOptions {
  cols: number;
  rows: number;
  /** Runs in the terminal in place of the login shell. */
  command?: string;
}

export interface ExecOptions {
  /** Text. */
  stdin?: string;
  timeoutMs: number;
}

/** A connection with at most one shell. It must be closed, also after it has ended by itself. */
export interface SshConnection {
  authNone(user: string): Promise<AuthResult>;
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
  /** Sends one echo. Gives nothing if no reply comes in time. */
  icmpPing(ip: string, timeoutMs: number): Promise<Echo | undefined>;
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
