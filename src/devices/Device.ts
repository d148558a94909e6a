import { z } from 'zod';
import { announcementSchema } from './announcements';
import { portResultSchema } from './PortResult';
import { LIKELY_TYPES } from './type/likelyType';

export const deviceSchema = z.object({
  id: z.string(),
  networkId: z.string(),
  ip: z.string(),
  customName: z.string().optional(),
  firstSeen: z.string(),
  lastSeen: z.string(),
  online: z.boolean(),

  // What it has shown of itself.
  isPhone: z.boolean(),
  isGateway: z.boolean(),
  onlyByMdns: z.boolean(),
  mdnsName: z.string().optional(),
  dnsName: z.string().optional(),
  stableIds: z.array(z.string()),
  announcements: z.array(announcementSchema),
  ports: z.array(portResultSchema),

  // What follows from that. It is stored so that start-up runs no rules.
  hostname: z.string().optional(),
  friendlyName: z.string().optional(),
  model: z.string().optional(),
  services: z.array(z.string()),
  likelyType: z.enum(LIKELY_TYPES),
  matches: z.array(z.object({ type: z.enum(LIKELY_TYPES), reason: z.string() })),
});

/** A change makes a new object, so a row is redrawn only when it is handed a different one. */
export type Device = Readonly<z.infer<typeof deviceSchema>>;

/** The best name that is known for the device. */
export function nameOf(device: Device): string | undefined {
  if (device.customName !== undefined) return device.customName;
  return device.isPhone ? 'This phone' : (device.friendlyName ?? device.hostname);
}

export function titleOf(device: Device): string {
  return nameOf(device) ?? device.ip;
}

export function openPortsOf(device: Pick<Device, 'ports'>): number[] {
  return device.ports.map(({ port }) => port);
}

export function hasOpenPort(device: Device, port: number): boolean {
  return device.ports.some(each => each.port === port);
}

/** For each address, the device that had it last. */
export function holdersByIp(devices: readonly Device[]): Map<string, Device> {
  return new Map([...devices].sort(byLastPresence).map(device => [device.ip, device]));
}

/** Sorts the device that has been gone longest first, and online devices last. */
export function byLastPresence(a: Device, b: Device): number {
  return Number(a.online) - Number(b.online) || Date.parse(a.lastSeen) - Date.parse(b.lastSeen);
}
