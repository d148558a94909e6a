import { fieldsOf, hostFormSchema } from '../src/hosts/hostForm';

/** Changes a saved host as the editor would. */
export function editHost({ hosts }, hostId, changes) {
  const host = hosts.saved.find(hostId);
  const fields = { ...fieldsOf(host, hosts.keys.find(host.keyId)), ...changes };
  return hosts.saved.save(hostFormSchema.parse(fields), hostId);
}
