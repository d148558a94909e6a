import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Chips, type Choice } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { SPACE } from '../../ui/theme';
import type { Devices } from '../createDevices';
import type { Filter } from '../list/filters';
import { MonitoringControls } from './MonitoringControls';
import { useCsvExport } from './useCsvExport';

const FILTERS: Choice<Filter>[] = [
  { value: 'all', label: 'All' },
  { value: 'ssh', label: 'SSH' },
  { value: 'mediaAndSmartHome', label: 'Media & Smart Home' },
  { value: 'new', label: 'New' },
  { value: 'online', label: 'Online' },
];

export const ListControls = observer(function ListControls({ devices }: { devices: Devices }) {
  const { list, monitor } = devices;
  const csvExport = useCsvExport(() => list.exportCsv());
  const clear = <IconButton label="Clear search" icon={X} onPress={() => list.setQuery('')} />;
  return (
    <>
      <MonitoringControls monitor={monitor} />
      <View style={styles.line}>
        <View style={styles.search}>
          <Field
            label="Search by IP or name"
            placeholder="Search by IP or name"
            icon={Search}
            keyboardType="default"
            returnKeyType="search"
            value={list.query}
            onChangeText={query => list.setQuery(query)}
            trailing={list.query !== '' && clear}
          />
        </View>
        <IconButton label="Export CSV" icon={Share} onPress={csvExport.start} />
      </View>
      {csvExport.failureNotice}
      <Chips
        scrolls
        label="Show"
        choices={FILTERS}
        value={list.filter}
        onChange={filter => list.setFilter(filter)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  search: { flex: 1 },
});
