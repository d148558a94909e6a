// Generated from engine/src/messages. To update it, run `UPDATE_TYPES=1 npm run test:engine`.

export type Request = { "op": "reset" } | { "op": "setLocalNetwork", network?: LocalNetwork, } | { "op": "tcpProbe", ip: string, port: number, timeoutMs: Milliseconds, } | { "op": "icmpPing", ip: string, timeoutMs: Milliseconds, } | { "op": "readBanner" } & BannerRequest | { "op": "dnsLookup" } & DnsRequest | { "op": "resolveHost", name: string, timeoutMs: Milliseconds, } | { "op": "mdnsStart" } & BrowseRequest | { "op": "mdnsNext", id: number, } | { "op": "mdnsStop", id: number, } | { "op": "sshConnect" } & ConnectRequest | { "op": "ssh", id: number, action: SshAction, } | { "op": "sshClose", id: number, } | { "op": "keyGenerate" } | { "op": "keyImport", text: string, passphrase?: string, };

export type Milliseconds = number;

export type Failure = { kind: ErrorKind, message: string,
/**
 * With `noCommonAlgorithm`, the algorithms that the server offers instead.
 */
offered?: Array<string>, };

export type ErrorKind = "noDescriptors" | "noBuffers" | "networkDown" | "notPermitted" | "noLocalNetwork" | "hostUnreachable" | "refused" | "timedOut" | "connectionLost" | "tlsFailed" | "noSuchName" | "noRecords" | "serverFailed" | "noAnswer" | "notSsh" | "noCommonAlgorithm" | "disconnected" | "requestRefused" | "protocolError" | "closed" | "passphraseNeeded" | "wrongPassphrase" | "unsupportedKey" | "invalidKey" | "invalidRequest" | "internal";

/**
 * The network that the app has chosen to scan.
 */
export type LocalNetwork = { interfaceName: string, address: string, prefixLength: number,
/**
 * Android's handle of the network, in decimal.
 */
handle?: string, };

export type PortState = "open" | "closed" | "filtered";

export type Probe = { state: PortState, rttMs: number, };

export type Echo = {
/**
 * Absent if no reply came in time.
 */
rttMs?: number,
/**
 * After a time-out, false if the request was still waiting for ARP. iOS does not tell.
 */
hasLeft?: boolean, };

export type BannerRequest = { ip: string, port: number,
/**
 * Covers the connection, the handshake and the read.
 */
timeoutMs: Milliseconds, maxBytes: number,
/**
 * Once something has arrived, a silence of this length ends the read.
 */
quietMs?: Milliseconds,
/**
 * Text to send before reading.
 */
send?: string, tls?: boolean,
/**
 * The name to ask for in the TLS handshake.
 */
serverName?: string, };

export type Banner = {
/**
 * Base64, and empty if the server said nothing.
 */
data: string, certificate?: Certificate, };

export type Certificate = {
/**
 * The alternative names, or else the common name.
 */
names: Array<string>, issuer: string, expiresAtMs: number, };

export type RecordType = "A" | "AAAA" | "CNAME" | "MX" | "TXT" | "NS" | "SOA" | "SRV" | "PTR";

export type DnsRequest = { name: string, type: RecordType,
/**
 * Asked in turn. Each may have a port: `192.168.1.1`, `10.0.0.2:5353`, `[fd00::1]:53`.
 */
servers: Array<string>,
/**
 * For all servers together.
 */
timeoutMs: Milliseconds, };

/**
 * `name` and `text` are as `dig` prints them: names end in a dot, TXT strings are quoted.
 */
export type DnsRecord = { name: string, type: RecordType, ttl: number, text: string, };

export type BrowseRequest = { id: number, types: Array<string>, };

export type MdnsService = {
/**
 * Such as `_ipp._tcp`.
 */
type: string,
/**
 * The instance name, unchanged.
 */
name: string,
/**
 * Such as `printer.local`. Absent, like the port, from a service that has only TXT.
 */
hostname?: string, addresses: Array<string>, port?: number,
/**
 * Keys are in lower case. A key without a value has an empty one.
 */
txt: Record<string, string>, };

export type HostKey = {
/**
 * Such as `ssh-ed25519`. Every RSA key is `ssh-rsa`, whichever hash it signs with.
 */
algorithm: string,
/**
 * `SHA256:…`, as `ssh-keygen -l` prints it.
 */
fingerprint: string, };

export type ConnectRequest = { ip: string, port: number,
/**
 * Its algorithm is asked for first. Any other key ends the connection before login.
 */
trustedKey?: HostKey,
/**
 * Also offers SHA-1 and CBC, after everything else.
 */
allowOldAlgorithms: boolean,
/**
 * Covers the connection and the key exchange. Later steps have no limit of their own.
 */
timeoutMs: Milliseconds,
/**
 * A silent server is asked this often, and given up after three unanswered questions.
 */
keepaliveMs?: Milliseconds, };

export type ConnectResult = { "kind": "connected", id: number, } | { "kind": "hostKeyUnknown", hostKey: HostKey, } | { "kind": "hostKeyChanged", hostKey: HostKey, };

export type SshAction = { "kind": "auth", step: AuthStep, } | { "kind": "nextBanner" } | { "kind": "openShell" } & ShellOptions | { "kind": "exec" } & ExecRequest | { "kind": "read" } | { "kind": "write", data: string, } | { "kind": "resize", cols: number, rows: number, } | { "kind": "checkAlive", timeoutMs: Milliseconds, };

export type AuthStep = { "kind": "none", user: string, } | { "kind": "password", user: string, password: string, } | { "kind": "key", user: string, privateKey: string, } | { "kind": "interactive", user: string, } | { "kind": "answer", answers: Array<string>, };

export type AuthMethod = "password" | "key" | "interactive";

export type AuthPrompt = { text: string, echo: boolean, };

export type AuthResult = { "kind": "success" } | { "kind": "failure", remainingMethods: Array<AuthMethod>, partialSuccess: boolean, } | { "kind": "prompts", name: string, instructions: string, prompts: Array<AuthPrompt>, };

export type ShellOptions = { cols: number, rows: number, };

export type SshRead = { "kind": "data", data: string, } | { "kind": "end", reason: ShellEnd, };

export type ShellEnd = { "kind": "exited" } & Exit | { "kind": "disconnected", message: string, } | { "kind": "connectionLost" } | { "kind": "closed" };

export type Exit = { status?: number,
/**
 * Such as `KILL`.
 */
signal?: string, };

export type ExecRequest = { command: string,
/**
 * Text.
 */
stdin?: string, timeoutMs: Milliseconds, };

/**
 * Holds the first 64 KB of each stream, as text.
 */
export type ExecResult = { exitStatus?: number, stdout: string, stderr: string, };

export type KeyPair = {
/**
 * In OpenSSH's format, without a passphrase.
 */
privateKey: string,
/**
 * A line for `authorized_keys`, without a comment.
 */
publicKey: string, algorithm: string, fingerprint: string, };
