export type ErrorKind =
  // The phone's own failures. The first two pass when fewer sockets are in use.
  | 'noDescriptors'
  | 'noBuffers'
  | 'networkDown'
  | 'notPermitted'
  | 'noLocalNetwork'
  // Reaching a host.
  | 'hostUnreachable'
  | 'refused'
  | 'timedOut'
  | 'connectionLost'
  | 'tlsFailed'
  // Names. A DNS server that does not answer gives `noAnswer`.
  | 'noSuchName'
  | 'noRecords'
  | 'serverFailed'
  | 'noAnswer'
  // SSH. With `disconnected`, the message is the server's own.
  | 'notSsh'
  | 'noCommonAlgorithm'
  | 'disconnected'
  | 'requestRefused'
  | 'protocolError'
  | 'closed'
  // Keys.
  | 'passphraseNeeded'
  | 'wrongPassphrase'
  | 'unsupportedKey'
  | 'invalidKey'
  // Faults of the app or the engine.
  | 'invalidRequest'
  | 'internal';

export class EngineError extends Error {
  override readonly name = 'EngineError';

  constructor(
    readonly kind: ErrorKind,
    message: string = kind,
    /** With `noCommonAlgorithm`, the algorithms that the server offers instead. */
    readonly offered: string[] = [],
  ) {
    super(message);
  }
}
