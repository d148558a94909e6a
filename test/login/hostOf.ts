/** The fields of a host called Pi that leads to this loopback server, whose key is trusted. */
export function hostOf(server, changes = {}) {
  const { port, username, password } = server;
  const trustedKey = { algorithm: 'ssh-ed25519', fingerprint: server.fingerprint() };
  return { label: 'Pi', host: '127.0.0.1', port, username, password, trustedKey, ...changes };
}
