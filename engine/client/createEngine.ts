import type { Engine } from './Engine';
import type { ConnectResult } from './generated/messages';
import { startBrowse } from './mdnsBrowse';
import { type Call, sendThrough } from './send';
import { sshConnection } from './sshConnection';

/** A plain object of functions, so that a wrapper can spread it. */
export function createEngine(call: Call): Engine {
  const send = sendThrough(call);
  let lastBrowseId = 0;

  return {
    reset: () => send({ op: 'reset' }),
    setLocalNetwork: network => send({ op: 'setLocalNetwork', network }),
    tcpProbe: (ip, port, timeoutMs) => send({ op: 'tcpProbe', ip, port, timeoutMs }),
    icmpPing: (ip, timeoutMs) => send({ op: 'icmpPing', ip, timeoutMs }),
    dnsLookup: (name, type, options) => send({ op: 'dnsLookup', name, type, ...options }),
    resolveHost: (name, timeoutMs) => send({ op: 'resolveHost', name, timeoutMs }),
    readBanner: (ip, port, options) => send({ op: 'readBanner', ip, port, ...options }),
    mdnsBrowse: (types, onService) => startBrowse(send, { id: ++lastBrowseId, types }, onService),
    async sshConnect(options) {
      const result = await send<ConnectResult>({ op: 'sshConnect', ...options });
      if (result.kind !== 'connected') return result;
      return { kind: 'connected', connection: sshConnection(send, result.id) };
    },
    keyGenerate: () => send({ op: 'keyGenerate' }),
    keyImport: (text, passphrase) => send({ op: 'keyImport', text, passphrase }),
  };
}
