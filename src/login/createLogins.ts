import { when } from 'mobx';
import type { Hosts } from '../hosts/createHosts';
import type { Host } from '../hosts/Host';
import type { SshKey } from '../hosts/SshKey';
import type { NetworkStore } from '../net/NetworkStore';
import type { Cancel } from '../platform/Cancel';
import type { Platform } from '../platform/Platform';
import { Dialogue } from './Dialogue';
import { failed, refused, resultOfError, type LoginEnded } from './failures';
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
    if (!host) return hostDeleted().result;
    if (hosts.saved.readOnly) return refused({ kind: 'needsPro' }).result;
    underWay.add(dialogue);
    const watches = endWhenOutdated(host, dialogue);
    try {
      return await task({ clock, engine, hosts, host, dialogue });
    } catch (error) {
      return resultOfError(
        error,
        hosts.saved.find(host.id) ?? host,
        network.permission === 'denied',
      );
    } finally {
      watches.forEach(stop => stop());
      underWay.delete(dialogue);
      dialogue.end();
    }
  }

  /** A login that went on would save one machine's host key or password for another. */
  function endWhenOutdated({ id }: Host, dialogue: Dialogue): Cancel[] {
    return [
      hosts.saved.onEdit(editedId => {
        if (editedId === id) dialogue.end(hosts.saved.find(id) ? hostEdited() : hostDeleted());
      }),
      when(
        () => hosts.saved.readOnly,
        () => dialogue.end(refused({ kind: 'needsPro' })),
      ),
    ];
  }

  const cancelAll = (): void => underWay.forEach(dialogue => dialogue.end());

  return {
    start: hostId => begin(hostId, logIn),
    installKey: (hostId, key) => begin(hostId, context => installKey(context, key)),
    clear: cancelAll,
    dispose: cancelAll,
  };
}

function hostEdited(): LoginEnded {
  return failed('This host was edited during the login.', 'Connect again to use its new details.');
}

function hostDeleted(): LoginEnded {
  return failed('This host has been deleted.', 'Add it again to connect.');
}
