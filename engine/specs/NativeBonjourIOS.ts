import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type FoundEvent = { queryId: number; name: string };
/** `host` is escaped as in a zone file, and ends in a dot. `txt` is the raw record in base64. */
export type ResolvedEvent = { queryId: number; host: string; port: number; txt: string };
export type AddressEvent = { queryId: number; address: string };
export type TxtEvent = { queryId: number; txt: string };
/** `code` is a `DNSServiceErrorType`. */
export type FailedEvent = { queryId: number; code: number };

/**
 * The system's Bonjour. A query reports under the id that its caller chose, until it is stopped.
 * An empty `interfaceName` means every interface.
 */
export interface Spec extends TurboModule {
  browse(queryId: number, interfaceName: string, type: string): void;
  resolve(queryId: number, interfaceName: string, type: string, name: string): void;
  /** Finds IPv4 addresses only. */
  findAddresses(queryId: number, interfaceName: string, host: string): void;
  findTxt(queryId: number, interfaceName: string, type: string, name: string): void;
  stop(queryId: number): void;

  readonly onFound: CodegenTypes.EventEmitter<FoundEvent>;
  readonly onResolved: CodegenTypes.EventEmitter<ResolvedEvent>;
  readonly onAddress: CodegenTypes.EventEmitter<AddressEvent>;
  readonly onTxt: CodegenTypes.EventEmitter<TxtEvent>;
  readonly onFailed: CodegenTypes.EventEmitter<FailedEvent>;
}

export default TurboModuleRegistry.get<Spec>('LantermBonjourIOS');
