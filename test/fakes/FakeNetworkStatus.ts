import { Listeners } from './Listeners';

export const HOME_WIFI = {
  name: 'wlan0',
  kind: 'wifi',
  ipv4: { address: '192.168.1.23', prefixLength: 24 },
  ipv6: [],
  gateway: '192.168.1.1',
  dnsServers: ['192.168.1.1'],
};

export const MOBILE_DATA = {
  name: 'rmnet0',
  kind: 'cellular',
  ipv4: { address: '100.72.3.9', prefixLength: 30 },
  ipv6: [],
  dnsServers: [],
};

export class FakeNetworkStatus {
  /** What the user answers to the local-network prompt, and what the system says afterwards. */
  permission = 'granted';
  ssidPermission = 'granted';
  /** On iOS a check raises the prompt as a request does, so both count. */
  prompted = false;
  private listeners = new Listeners();

  constructor(private interfaces = [HOME_WIFI]) {}

  interfaceInfo = async () => this.interfaces;

  onChange = this.listeners.add;

  checkPermission = async () => {
    this.prompted = true;
    return this.permission;
  };

  requestPermission = this.checkPermission;

  requestSsidPermission = async () => this.ssidPermission;

  changeTo(interfaces) {
    this.interfaces = interfaces;
    this.listeners.tell();
  }
}
