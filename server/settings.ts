import { z } from 'zod';
import { accept, refuse, type Parsed } from '../src/net/Parsed';

const required = z.string({ error: 'is not set' }).trim();

const settingsSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: required
    .pipe(z.url({ protocol: /^https$/, error: 'must start with https://' }))
    .transform(url => url.replace(/\/$/, '')),
  STRIPE_SECRET_KEY: required.regex(/^[sr]k_/, 'must start with sk_ or rk_'),
  STRIPE_WEBHOOK_SECRET: required.regex(/^whsec_./, 'must start with whsec_'),
  ADDRESS_SECRET: required.min(32, 'must have at least 32 characters'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ error: 'must be from 0 to 65535' }).int().min(0).max(65535).default(8080),
});

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: NodeJS.ProcessEnv): Parsed<Settings> {
  const { data, error } = settingsSchema.safeParse(environment);
  if (data) return accept(data);
  return refuse(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
}
