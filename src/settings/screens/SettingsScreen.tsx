import { observer } from 'mobx-react-lite';
import type { Hosts } from '../../hosts/createHosts';
import { SecuritySection } from '../../hosts/screens/SecuritySection';
import type { Pro } from '../../pro/createPro';
import { ProSection } from '../../pro/screens/ProSection';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import type { SettingsStore } from '../SettingsStore';
import { ClearDataSection } from './ClearDataSection';

const INTERVALS = [
  { value: 30, label: '30 s' },
  { value: 60, label: '1 min' },
  { value: 300, label: '5 min' },
  { value: 600, label: '10 min' },
];

export interface SettingsProps {
  pro: Pro;
  hosts: Hosts;
  settings: SettingsStore;
  clearAllData(): Promise<boolean>;
}

export const SettingsScreen = observer(function SettingsScreen(props: SettingsProps) {
  const { pro, hosts, settings, clearAllData } = props;
  return (
    <Screen>
      <ProSection pro={pro} />
      <Section
        title="Monitoring interval"
        footer="While monitoring is on and Lanterm is open, known devices are checked this often."
      >
        <Card>
          <Chips
            label="Monitoring interval"
            choices={INTERVALS}
            value={settings.monitorIntervalSec}
            onChange={monitorIntervalSec => settings.update({ monitorIntervalSec })}
          />
        </Card>
      </Section>
      <SecuritySection hosts={hosts} />
      <ClearDataSection clearAllData={clearAllData} />
    </Screen>
  );
});
