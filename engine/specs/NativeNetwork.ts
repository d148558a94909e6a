import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** An IPv4 or IPv6 address of an interface that is up. An IPv6 address may end in a zone. */
export type InterfaceAddress = {
  interfaceName: string;
  address: string;
  prefixLength: number;
};

/** A network that the phone has joined. iOS may describe one interface in several of these. */
export type JoinedNetwork = {
  interfaceName: string;
  transport: 'wifi' | 'ethernet' | 'cellular' | 'vpn' | 'other';
  /** On iOS, these include the gateways of other interfaces. */
  gateways: string[];
  dnsServers: string[];
  /** Android's 64-bit handle of the network, in decimal. */
  handle?: string;
};

export interface Spec extends TurboModule {
  /** Leaves loopback out. */
  addresses(): Promise<InterfaceAddress[]>;
  /** The phone's own hotspot is not among them. */
  joinedNetworks(): Promise<JoinedNetwork[]>;
  /** Null without Wi-Fi, and without the permission for precise location. */
  ssid(): Promise<string | null>;
  /** Starts `onChange`. React Native crashes on an event from a module that is still loading. */
  startWatching(): void;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LantermNetwork');
