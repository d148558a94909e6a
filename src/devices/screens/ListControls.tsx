import Logs from 'lucide-react-native/icons/logs';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Chips, type Choice } from '../../ui/Chips';
import { useScreen } from '../../ui/ScreenContext';
import { SearchField } from '../../ui/SearchField';
import { SPACE } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';
import type { Devices } from '../createDevices';
import type { Filter } from '../list/filters';
import { Tile } from './Tile';
import { useCsvExport } from './useCsvExport';

const FILTERS: Choice<Filter>[] = [
  { value: 'all', label: 'All' },
  { value: 'ssh', label: 'SSH' },
  { value: 'mediaAndSmartHome', label: 'Media & Smart Home' },
  { value: 'new', label: 'New' },
  { value: 'online', label: 'Online' },
];

export const ListControls = observer(function ListControls({ devices }: { devices: Devices }) {
  const { list } = devices;
  const { navigation } = useScreen();
  const { isNarrow } = useRoom();
  const csvExport = useCsvExport(() => list.exportCsv());
  // On a small phone, a typed address needs the room that Activity takes.
  const isSearching = list.query !== '';
  return (
    <View style={styles.controls}>
      <View style={styles.line}>
        <View style={isNarrow ? styles.wholeLine : styles.restOfLine}>
          <SearchField
            label="Search by IP or name"
            placeholder="IP or name"
            value={list.query}
            onChangeText={query => list.setQuery(query)}
          />
        </View>
        {!isSearching && (
          <Tile
            compact
            label="Activity"
            icon={Logs}
            onPress={() => navigation.open('Activity', {})}
          />
        )}
        <Tile compact label="Export CSV" icon={Share} onPress={csvExport.start} />
      </View>
      {csvExport.failureNotice}
      <Chips
        scrolls
        label="Show"
        choices={FILTERS}
        value={list.filter}
        onChange={filter => list.setFilter(filter)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { gap: SPACE.s },
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.m,
    justifyContent: 'space-around',
  },
  restOfLine: { flex: 1 },
  wholeLine: { width: '100%' },
});
