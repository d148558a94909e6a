export interface Announcement {
  /** Such as `_ipp._tcp`. */
  type: string;
  name: string;
  /** Keys are in lower case. */
  txt: Record<string, string>;
}

/** What a device has shown of itself. All of its text comes from the network. */
export interface Evidence {
  isGateway: boolean;
  hostname?: string;
  openPorts: number[];
  services: Announcement[];
  banners: Record<number, string>;
}
