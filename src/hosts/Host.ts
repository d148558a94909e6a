import { z } from 'zod';
import { hostAndPort } from '../net/typedTarget';

export const hostSchema = z.object({
  id: z.string(),
  label: z.string(),
  host: z.string(),
  port: z.int(),
  username: z.string(),
  authType: z.enum(['password', 'key']),
  keyId: z.string().optional(),
  /** The id of the saved password in the keychain. */
  passwordId: z.string().optional(),
  /** The SHA256 fingerprint of the host key that the user has trusted. */
  knownHostKey: z.string().optional(),
  knownHostKeyAlgorithm: z.string().optional(),
  startCommand: z.string().optional(),
  allowOldAlgorithms: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type Host = z.infer<typeof hostSchema>;

/** `pi@raspberrypi.local:22`, `demo@[::1]:2222`. */
export function hostAddress({ username, host, port }: Host): string {
  return `${username}@${hostAndPort(host, port)}`;
}
