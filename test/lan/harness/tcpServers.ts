import { writeFileSync } from 'node:fs';

export interface TcpServer {
  port: number;
  /** Sent to each client as it connects. */
  banner?: string | Uint8Array;
  /** Shell lines that serve each client on standard input and output, in place of a banner. */
  script?: string;
}

/** What `socat -d -d` prints once its port is open. */
export const SOCAT_READY = 'listening on';

/** The socat address that accepts any number of clients, over IPv4 and IPv6. */
export function listenAddress(port: number): string {
  return `TCP6-LISTEN:${port},ipv6only=0,fork,reuseaddr,nodelay,backlog=512`;
}

export function receivedFile(folder: string, port: number): string {
  return `${folder}/${port}.received`;
}

/** Writes a server's files into the folder, and returns the shell line that runs it. */
export function prepareTcpServer(folder: string, { port, banner, script }: TcpServer): string {
  const socat = `socat -d -d -r ${receivedFile(folder, port)} ${listenAddress(port)}`;
  const answer = `${folder}/${port}.answer`;
  writeFileSync(receivedFile(folder, port), '');
  writeFileSync(answer, script ?? banner ?? '');
  if (script !== undefined) return `${socat} 'EXEC:bash --norc ${answer}'`;
  // With ignoreeof, the connection stays open after the banner.
  return `${socat} 'OPEN:${answer},rdonly,ignoreeof!!OPEN:/dev/null'`;
}
