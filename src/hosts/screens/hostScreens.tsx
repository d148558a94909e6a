import type { ScreenTable } from '../../ui/ScreenTable';
import type { Hosts } from '../createHosts';
import { AddKeyScreen } from './AddKeyScreen';
import { HostEditorScreen } from './HostEditorScreen';
import { KeyDetailScreen } from './KeyDetailScreen';
import { KeysScreen } from './KeysScreen';

interface Stores {
  hosts: Hosts;
  terminal: { connect(hostId: string): unknown };
}

export function hostScreens({
  hosts,
  terminal,
}: Stores): ScreenTable<'HostEditor' | 'Keys' | 'KeyDetail' | 'AddKey'> {
  return {
    HostEditor: {
      title: 'Host',
      modal: true,
      render: params => (
        <HostEditorScreen {...params} hosts={hosts} onConnect={id => terminal.connect(id)} />
      ),
    },
    Keys: { title: 'Keys', render: () => <KeysScreen hosts={hosts} /> },
    KeyDetail: {
      title: 'Key',
      render: ({ keyId }) => <KeyDetailScreen hosts={hosts} keyId={keyId} />,
    },
    AddKey: { title: 'Import a key', modal: true, render: () => <AddKeyScreen hosts={hosts} /> },
  };
}
