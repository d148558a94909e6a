import { useState, type ReactElement } from 'react';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';

interface Props {
  clearAllData(): Promise<boolean>;
}

export function ClearDataSection({ clearAllData }: Props): ReactElement {
  const { dialogs } = useScreen();
  const [cleared, setCleared] = useState(false);

  async function clear(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: 'Clear all data?',
      message:
        'This deletes your devices, history, hosts, passwords and keys for good, and closes open sessions. A Pro purchase stays.',
      action: 'Clear',
      destructive: true,
    });
    if (confirmed) setCleared(await clearAllData());
  }

  return (
    <>
      <Section title="Your data" footer="Scans, hosts and credentials are kept on this phone only.">
        <Row title="Clear all data" tone="danger" trailing={null} onPress={clear} />
      </Section>
      {cleared && <Notice title="All data has been cleared." />}
    </>
  );
}
