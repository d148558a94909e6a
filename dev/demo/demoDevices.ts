import type { SshServerOptions } from './ssh/startSshServer';

export type DemoPort =
  | { kind: 'plain'; greeting?: string }
  | { kind: 'http' | 'https'; server: string }
  | ({ kind: 'ssh' } & SshServerOptions);

export interface DemoService {
  type: string;
  name: string;
  port: number;
  txt?: Record<string, string>;
}

export interface DemoDevice {
  ip: string;
  /** The router's DNS knows it as `NAME.lan`. With services, it also answers to `NAME.local`. */
  name?: string;
  pingMs: number;
  /** Stays silent on the ports that are not open, where others refuse. */
  firewalled?: boolean;
  ports?: Record<number, DemoPort>;
  services?: DemoService[];
}

export const PHONE_IP = '192.168.1.23';

const plain = (greeting?: string): DemoPort => ({ kind: 'plain', greeting });
const http = (server: string): DemoPort => ({ kind: 'http', server });
const https = (server: string): DemoPort => ({ kind: 'https', server });
const ssh = (username: string, software: string): DemoPort => ({ kind: 'ssh', username, software });

/** All are within the first 30 addresses, so that a /27 holds them too. */
export const DEMO_DEVICES = {
  router: {
    ip: '192.168.1.1',
    name: 'router',
    pingMs: 2,
    ports: { 53: plain(), 80: http('lighttpd/1.4.76'), 443: https('lighttpd/1.4.76') },
  },
  pi: {
    ip: '192.168.1.2',
    name: 'raspberrypi',
    pingMs: 3,
    ports: { 22: ssh('pi', 'OpenSSH_9.2p1 Raspbian-2+deb12u3'), 80: http('lighttpd/1.4.69') },
    services: [{ type: '_ssh._tcp', name: 'raspberrypi', port: 22 }],
  },
  nas: {
    ip: '192.168.1.5',
    name: 'diskstation',
    pingMs: 2,
    ports: {
      21: plain('220 DiskStation FTP server ready.\r\n'),
      80: http('nginx'),
      445: plain(),
      5000: http('nginx'),
      5001: https('nginx'),
    },
    services: [
      { type: '_smb._tcp', name: 'DiskStation', port: 445 },
      {
        type: '_http._tcp',
        name: 'DiskStation',
        port: 5000,
        txt: { vendor: 'Synology', model: 'DS920+' },
      },
    ],
  },
  homelab: {
    ip: '192.168.1.8',
    name: 'homelab',
    pingMs: 2,
    ports: {
      22: ssh('admin', 'OpenSSH_9.6p1 Ubuntu-3ubuntu13.5'),
      25: plain('220 homelab.lan ESMTP Postfix (Ubuntu)\r\n'),
      5432: plain(),
      8080: http('nginx/1.24.0 (Ubuntu)'),
      8096: http('Kestrel'),
    },
  },
  printer: {
    ip: '192.168.1.10',
    name: 'printer',
    pingMs: 9,
    ports: { 80: http('debut/1.30'), 515: plain(), 631: http('debut/1.30'), 9100: plain() },
    services: [
      {
        type: '_ipp._tcp',
        name: 'Brother HL-L2350DW',
        port: 631,
        txt: { ty: 'Brother HL-L2350DW', uuid: 'e3248000-80ce-11db-8000-3c2af4710b5e' },
      },
    ],
  },
  tv: {
    ip: '192.168.1.12',
    name: 'living-room-tv',
    pingMs: 6,
    ports: { 8008: plain(), 8009: plain() },
    services: [
      {
        type: '_googlecast._tcp',
        name: 'BRAVIA-4K-VH2-7c1e52a90b3d',
        port: 8009,
        txt: { id: '7c1e52a90b3d4f68a2c5d91e04b7f3a6', md: 'BRAVIA 4K VH2', fn: 'Living Room TV' },
      },
    ],
  },
  speaker: {
    ip: '192.168.1.13',
    name: 'kitchen-speaker',
    pingMs: 7,
    ports: { 1400: http('Linux UPnP/1.0 Sonos/80.1-55240'), 7000: http('AirTunes/366.0') },
    services: [
      {
        type: '_airplay._tcp',
        name: 'Kitchen',
        port: 7000,
        txt: { manufacturer: 'Sonos', model: 'One', deviceid: '48:A6:B8:1C:42:E0' },
      },
    ],
  },
  hub: {
    ip: '192.168.1.16',
    name: 'hue-bridge',
    pingMs: 3,
    ports: { 80: http('nginx'), 8080: plain() },
    services: [
      {
        type: '_hap._tcp',
        name: 'Hue Bridge',
        port: 8080,
        txt: { id: '5D:21:9A:C4:07:EB', md: 'BSB002', ci: '2' },
      },
    ],
  },
  plug: {
    ip: '192.168.1.17',
    name: 'desk-plug',
    pingMs: 24,
    ports: { 52432: plain() },
    services: [
      {
        type: '_hap._tcp',
        name: 'Desk Plug',
        port: 52432,
        txt: { id: 'B3:6F:10:8D:E2:49', md: 'MSS210', ci: '7' },
      },
    ],
  },
  camera: {
    ip: '192.168.1.20',
    name: 'porch-camera',
    pingMs: 12,
    firewalled: true,
    ports: { 80: http('Hikvision-Webs'), 554: plain() },
  },
  phone: { ip: '192.168.1.24', name: 'iphone', pingMs: 48, ports: { 62078: plain() } },
  laptop: {
    ip: '192.168.1.25',
    name: 'macbook-air',
    pingMs: 14,
    firewalled: true,
    ports: { 7000: http('AirTunes/770.8.1') },
    services: [
      {
        type: '_airplay._tcp',
        name: 'MacBook Air',
        port: 7000,
        txt: { model: 'MacBookAir10,1', deviceid: '3E:91:C7:5A:28:D4' },
      },
    ],
  },
  pingOnly: { ip: '192.168.1.29', pingMs: 31, firewalled: true },
} satisfies Record<string, DemoDevice>;
