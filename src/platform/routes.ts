type NoParams = Record<string, never>;

/** Opened from a device, a tool starts with that device's address. */
export interface ToolParams {
  host?: string;
  port?: number;
}

export type ProFeature = 'ssh' | 'rename' | 'portScan' | 'export' | 'history';

/** Every screen, with what it is opened with. */
export interface RouteParams {
  Onboarding: NoParams;
  Settings: NoParams;
  Paywall: { feature?: ProFeature };
  RestorePurchase: NoParams;

  Devices: NoParams;
  DeviceDetail: { deviceId: string };
  RenameDevice: { deviceId: string };
  Activity: NoParams;

  Tools: NoParams;
  Ping: ToolParams;
  TcpCheck: ToolParams;
  DnsLookup: ToolParams;
  PortScan: ToolParams;
  BannerGrab: ToolParams;
  SubnetCalculator: NoParams;
  InterfaceInfo: NoParams;

  Hosts: NoParams;
  HostEditor: { hostId?: string; prefill?: { label: string; host: string } };
  InstallKey: { hostId: string };
  Keys: NoParams;
  KeyDetail: { keyId: string };
  AddKey: NoParams;

  History: NoParams;
  ScanDetail: { scanId: string };
}

export type RouteName = keyof RouteParams;
export type TabName = 'Devices' | 'Tools' | 'Hosts' | 'History';
