import { z } from 'zod';
import { deviceSchema, nameOf, openPortsOf, type Device } from './Device';

export const deviceSummarySchema = deviceSchema
  .pick({
    id: true,
    ip: true,
    hostname: true,
    model: true,
    likelyType: true,
    isPhone: true,
    firstSeen: true,
    lastSeen: true,
  })
  .extend({ name: z.string().optional(), openPorts: z.array(z.number()) });

/** As much of a device as a row, a snapshot or a CSV file holds. */
export type DeviceSummary = z.infer<typeof deviceSummarySchema>;

export function summaryOf(device: Device): DeviceSummary {
  const { id, ip, hostname, model, likelyType, isPhone, firstSeen, lastSeen } = device;
  const name = nameOf(device);
  const openPorts = openPortsOf(device);
  return { id, ip, name, hostname, model, likelyType, isPhone, openPorts, firstSeen, lastSeen };
}
