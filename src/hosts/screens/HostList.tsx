import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { tidy } from '../../net/typedText';
import { EmptyState } from '../../ui/EmptyState';
import { useScreen } from '../../ui/ScreenContext';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import type { Hosts } from '../createHosts';
import { hostAddress, type Host } from '../Host';
import { confirmHostDeletion } from './confirmHostDeletion';
import { HostRow } from './HostRow';
import { RefusalNotice } from './RefusalNotice';
import { useChange } from './useChange';

/** Fewer than this fit on a screen. */
const SEARCH_FROM = 7;

interface Props {
  hosts: Hosts;
  liveHostIds: readonly string[];
  onConnect(hostId: string): void;
}

export const HostList = observer(function HostList({ hosts, liveHostIds, onConnect }: Props) {
  const { dialogs, navigation } = useScreen();
  const deletion = useChange();
  const [query, setQuery] = useState('');
  const { all, readOnly } = hosts.saved;
  const shown = all.filter(host => matches(host, query));

  async function remove(host: Host): Promise<void> {
    if (await confirmHostDeletion(dialogs, host)) await deletion.run(hosts.saved.remove(host));
  }

  return (
    <>
      <RefusalNotice change={deletion} vault={hosts.vault} />
      {(all.length >= SEARCH_FROM || query !== '') && (
        <SearchField
          label="Search hosts"
          placeholder="Label or address"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {shown.length === 0 && <EmptyState icon={Search} title="No host matches." />}
      <Section title={readOnly ? 'Kept, and read-only without Pro' : undefined}>
        {shown.map(host => (
          <HostRow
            key={host.id}
            host={host}
            sshKey={hosts.keys.find(host.keyId)}
            live={liveHostIds.includes(host.id)}
            onConnect={() => onConnect(host.id)}
            onEdit={readOnly ? undefined : () => navigation.open('HostEditor', { hostId: host.id })}
            onDelete={() => remove(host)}
          />
        ))}
      </Section>
    </>
  );
});

function matches(host: Host, query: string): boolean {
  return `${host.label} ${hostAddress(host)}`.toLowerCase().includes(tidy(query).toLowerCase());
}
