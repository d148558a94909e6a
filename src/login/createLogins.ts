import type { Hosts } from '../hosts/createHosts';
import type { Host } from '../hosts/Host';
import type { SshKey } from '../hosts/SshKey';
import type { NetworkStore } from '../net/NetworkStore';
import type { Platform } from '../platform/Platform';
import { Dialogue } from './Dialogue';
import { failed, refused, resultOfError } from './failures';
import { installKey, type Installed } from './installKey';
import { Login } from './Login';
import type { LoginContext } from './LoginContext';
import type { NoLogin } from './LoginResult';
import { logIn } from './loginSteps';

export interface Logins {
  start(hostId: string): Login;
  installKey(hostId: string, key: SshKey): Login<Installed>;
  clear(): void;
  dispose(): void;
}

interface Dependencies extends Pick<Platform, 'clock' | 'engine'> {
  hosts: Hosts;
  network: Pick<NetworkStore, 'permission'>;
}

type Task<Success> = (context: LoginContext) => Promise<Success>;

export function createLogins({ clock, engine, hosts, network }: Dependencies): Logins {
  const underWay = new Set<Dialogue>();

  function begin<Success>(hostId: string, task: Task<Success>): Login<Success> {
    const host = hosts.saved.find(hostId);
    const dialogue = new Dialogue(clock);
    return new Login(host, dialogue, run(task, host, dialogue));
  }

  async function run<Success>(
    task: Task<Success>,
    host: Host | undefined,
    dialogue: Dialogue,
  ): Promise<Success | NoLogin> {
    if (!host) return failed('This host has been deleted.', 'Add it again to connect.').result;
    if (hosts.saved.readOnly) return refused({ kind: 'needsPro' }).result;
    underWay.add(dialogue);
    try {
      return await task({ clock, engine, hosts, host, dialogue });
    } catch (error) {
      return resultOfError(
        error,
        hosts.saved.find(host.id) ?? host,
        network.permission === 'denied',
      );
    } finally {
      underWay.delete(dialogue);
      dialogue.end();
    }
  }

  const cancelAll = (): void => underWay.forEach(dialogue => dialogue.end());

  return {
    start: hostId => begin(hostId, logIn),
    installKey: (hostId, key) => begin(hostId, context => installKey(context, key)),
    clear: cancelAll,
    dispose: cancelAll,
  };
}
