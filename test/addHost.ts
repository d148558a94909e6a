import { EMPTY_HOST_FIELDS, hostFormSchema } from '../src/hosts/hostForm';

/** Saves a host as the editor would, and gives its id. With `trustedKey`, no question is asked. */
export async function addHost(app, { trustedKey = undefined, port = 22, ...fields } = {}) {
  const draft = hostFormSchema.parse({
    ...EMPTY_HOST_FIELDS,
    host: '192.0.2.10',
    username: 'demo',
    authType: 'keyId' in fields ? 'key' : 'password',
    port: String(port),
    ...fields,
  });
  const outcome = await app.hosts.saved.save(draft);
  if (outcome.kind !== 'done') throw new Error(`The host was not saved: ${outcome.kind}`);
  if (trustedKey) await app.hosts.saved.trustHostKey(outcome.value, trustedKey);
  return outcome.value;
}
