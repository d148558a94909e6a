export type SecretFailure =
  { kind: 'cancelled' } | { kind: 'noPasscode' } | { kind: 'failed'; message: string };

export type SecretRead = { kind: 'found'; value: string } | { kind: 'missing' } | SecretFailure;
export type SecretWrite = { kind: 'saved' } | SecretFailure;

export interface SecretOptions {
  /** Whether the system asks for biometrics or the passcode before it gives the item out. */
  locked: boolean;
  /** Shown in the system's prompt. Android prompts for writes too. */
  reason: string;
}

/** The system keychain. */
export interface Secrets {
  read(name: string, reason: string): Promise<SecretRead>;
  /** Writing to a name that is in use deletes the old item first, even if the write then fails. */
  write(name: string, value: string, options: SecretOptions): Promise<SecretWrite>;
  remove(name: string): Promise<void>;
  /** The names of all items, locked ones too, without a prompt. */
  names(): Promise<string[]>;
}
