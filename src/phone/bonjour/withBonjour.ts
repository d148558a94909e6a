import type { Engine } from 'lanterm-engine/client/Engine';
import { EngineError } from 'lanterm-engine/client/EngineError';
import type { Bonjour } from './Bonjour';
import { BonjourBrowse } from './BonjourBrowse';

/** iOS lets no app send multicast without Apple's consent, so there the system browses for us. */
export function withBonjour(engine: Engine, bonjour: Bonjour): Engine {
  let interfaceName: string | undefined;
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
      return new BonjourBrowse(bonjour, interfaceName, types, onService);
    },
  };
}
