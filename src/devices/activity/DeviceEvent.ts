import { z } from 'zod';
import type { Device } from '../Device';

export const deviceEventSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  type: z.enum(['online', 'offline', 'new']),
  at: z.string(),
});

export type DeviceEvent = z.infer<typeof deviceEventSchema>;
export type Transition = Pick<DeviceEvent, 'deviceId' | 'type'>;

export function transitionOf(before: Device | undefined, after: Device): Transition | undefined {
  if (!before) return { deviceId: after.id, type: 'new' };
  if (before.online === after.online) return undefined;
  return { deviceId: after.id, type: after.online ? 'online' : 'offline' };
}
