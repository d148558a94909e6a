export interface SshServer {
  port: number;
  /** Of its first host key, as `ssh-keygen -l` prints it. */
  fingerprint: string;
  log(): string;
  /** Ends the server and all its sessions. */
  stop(): Promise<void>;
}
