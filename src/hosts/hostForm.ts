import { z } from 'zod';
import { oneLine } from '../net/networkText';
import { parsedBy } from '../net/parsedBy';
import { SSH_PORT } from '../net/ports/portRoles';
import { parsePort } from '../net/typedHost';
import { parseTarget } from '../net/typedTarget';
import { tidy } from '../net/typedText';
import type { Host } from './Host';
import type { SshKey } from './SshKey';

const MAX_USERNAME_LENGTH = 255;
const MAX_PASSWORD_LENGTH = 1024;
const MAX_COMMAND_LENGTH = 4096;

export const hostFormSchema = z
  .object({
    label: z.string().transform(label => oneLine(label)),
    host: parsedBy(parseTarget).transform(target => target.host),
    port: parsedBy(parsePort),
    username: z
      .string()
      .overwrite(tidy)
      .min(1, 'Enter the username to log in with.')
      .max(MAX_USERNAME_LENGTH, `A username has at most ${MAX_USERNAME_LENGTH} characters.`)
      .regex(/^\P{Cc}*$/u, 'A username is one line of text.'),
    authType: z.enum(['password', 'key']),
    password: z
      .string()
      .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`),
    /** Whether an empty `password` stands for the one that is already saved. */
    keepsPassword: z.boolean(),
    keyId: z.string(),
    startCommand: z
      .string()
      .trim()
      .max(MAX_COMMAND_LENGTH, `A command has at most ${MAX_COMMAND_LENGTH} characters.`),
    allowOldAlgorithms: z.boolean(),
  })
  .refine(form => form.authType === 'password' || form.keyId !== '', {
    path: ['keyId'],
    message: 'Choose a key, or generate one.',
  });

/** A host as it is typed. */
export type HostFields = z.input<typeof hostFormSchema>;
/** A host that is fit to be saved. */
export type HostDraft = z.output<typeof hostFormSchema>;

export const EMPTY_HOST_FIELDS: HostFields = {
  label: '',
  host: '',
  port: String(SSH_PORT),
  username: '',
  authType: 'password',
  password: '',
  keepsPassword: false,
  keyId: '',
  startCommand: '',
  allowOldAlgorithms: false,
};

/** `key` is the host's key, unless that has been deleted. */
export function fieldsOf(host: Host, key: SshKey | undefined): HostFields {
  return {
    label: host.label === host.host ? '' : host.label,
    host: host.host,
    port: String(host.port),
    username: host.username,
    authType: host.authType,
    password: '',
    keepsPassword: host.passwordId !== undefined,
    keyId: key?.id ?? '',
    startCommand: host.startCommand ?? '',
    allowOldAlgorithms: host.allowOldAlgorithms,
  };
}
