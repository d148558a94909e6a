import type { Engine } from 'lanterm-engine/client/Engine';
import { EngineError } from 'lanterm-engine/client/EngineError';
import type { Bonjour } from './Bonjour';
import { BonjourBrowse } from './BonjourBrowse';

/** iOS lets no app send multicast without Apple's consent, so there the system browses for us. */
export function withBonjour(engine: Engine, bonjour: Bonjour): Engine {
  let interfaceName: string | undefined;
  let latestBrowse: BonjourBrowse | undefined;
  return {
    ...engine,
    reset() {
      interfaceName = undefined;
      return engine.reset();
    },
    setLocalNetwork(network) {
      interfaceName = network?.interfaceName;
      return engine.setLocalNetwork(network);
    },
    async mdnsBrowse(types, onService) {
      if (interfaceName === undefined) throw new EngineError('noLocalNetwork');
      latestBrowse = new BonjourBrowse(bonjour, interfaceName, types, onService);
      return latestBrowse;
    },
    async tcpProbe(ip, port, timeoutMs) {
      // Without the permission every host looks unreachable, and a scan would mark them all offline.
      if (latestBrowse?.state === 'denied') throw new EngineError('notPermitted');
      return engine.tcpProbe(ip, port, timeoutMs);
    },
  };
}
