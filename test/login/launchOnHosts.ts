import { act } from '@testing-library/react-native';
import { addHost } from '../addHost';
import { launchApp } from '../launchApp';
import { openTab } from '../user';

/** Starts a Pro user's app on the Hosts tab, with these hosts saved. */
export async function launchOnHosts(hosts = [], platformParts = {}) {
  const launched = await launchApp({ pro: true, ...platformParts });
  for (const fields of hosts) await act(() => addHost(launched.app, fields));
  await openTab('Hosts');
  return launched;
}
