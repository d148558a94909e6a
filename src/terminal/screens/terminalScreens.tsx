import type { Hosts } from '../../hosts/createHosts';
import type { TerminalView } from '../../platform/TerminalView';
import type { ScreenTable } from '../../ui/ScreenTable';
import type { Terminal } from '../createTerminal';
import { HostsTab } from './HostsTab';

export function terminalScreens(
  { hosts, terminal }: { hosts: Hosts; terminal: Terminal },
  TerminalView: TerminalView,
): ScreenTable<'Hosts'> {
  return {
    Hosts: {
      title: 'Hosts',
      render: () => <HostsTab hosts={hosts} terminal={terminal} TerminalView={TerminalView} />,
    },
  };
}
