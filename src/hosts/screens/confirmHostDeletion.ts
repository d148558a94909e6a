import type { Dialogs } from '../../platform/Dialogs';
import type { Host } from '../Host';

export function confirmHostDeletion(dialogs: Dialogs, host: Host): Promise<boolean> {
  const what = host.passwordId ? 'The host and its saved password are' : 'The host is';
  return dialogs.confirm({
    title: `Delete ${host.label}?`,
    message: `${what} removed from this phone. Nothing changes on the server.`,
    action: 'Delete',
    destructive: true,
  });
}
