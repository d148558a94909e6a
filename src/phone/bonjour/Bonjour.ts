import type { ResolvedEvent, Spec } from 'lanterm-engine/specs/NativeBonjourIOS';
import type { Cancel } from '../../platform/Cancel';

/** `kDNSServiceErr_PolicyDenied`: the app lacks the local-network permission. */
const POLICY_DENIED = -65570;

export const ANY_INTERFACE = '';

export interface Instance {
  interfaceName: string;
  type: string;
  name: string;
}

interface Handlers {
  onName?(name: string): void;
  onResolved?(resolved: ResolvedEvent): void;
  onAddress?(address: string): void;
  onTxt?(txt: string): void;
  onDenied?(): void;
}

/** iOS's Bonjour, with a callback for each query in place of the module's shared events. */
export class Bonjour {
  private lastQueryId = 0;
  private readonly queries = new Map<number, Handlers>();

  constructor(private readonly native: Spec) {
    native.onFound(event => this.queries.get(event.queryId)?.onName?.(event.name));
    native.onResolved(event => this.queries.get(event.queryId)?.onResolved?.(event));
    native.onAddress(event => this.queries.get(event.queryId)?.onAddress?.(event.address));
    native.onTxt(event => this.queries.get(event.queryId)?.onTxt?.(event.txt));
    native.onFailed(({ queryId, code }) => {
      if (code === POLICY_DENIED) this.queries.get(queryId)?.onDenied?.();
      this.stop(queryId);
    });
  }

  /** Tells of every query that is refused for want of the permission. */
  onAnyDenied(listener: () => void): void {
    this.native.onFailed(({ code }) => {
      if (code === POLICY_DENIED) listener();
    });
  }

  browse(
    interfaceName: string,
    type: string,
    handlers: Pick<Handlers, 'onName' | 'onDenied'>,
  ): Cancel {
    return this.start(handlers, id => this.native.browse(id, interfaceName, type));
  }

  resolve({ interfaceName, type, name }: Instance, onResolved: Handlers['onResolved']): Cancel {
    return this.start({ onResolved }, id => this.native.resolve(id, interfaceName, type, name));
  }

  findAddresses(interfaceName: string, host: string, onAddress: Handlers['onAddress']): Cancel {
    return this.start({ onAddress }, id => this.native.findAddresses(id, interfaceName, host));
  }

  findTxt({ interfaceName, type, name }: Instance, onTxt: Handlers['onTxt']): Cancel {
    return this.start({ onTxt }, id => this.native.findTxt(id, interfaceName, type, name));
  }

  private start(handlers: Handlers, begin: (queryId: number) => void): Cancel {
    const queryId = ++this.lastQueryId;
    this.queries.set(queryId, handlers);
    begin(queryId);
    return () => this.stop(queryId);
  }

  private stop(queryId: number): void {
    if (this.queries.delete(queryId)) this.native.stop(queryId);
  }
}
