import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DataProvider, LayoutProvider, RecyclerListView } from 'recyclerlistview';
import { ScreenFrame } from './ScreenFrame';
import { COLUMN, SPACE } from './theme';

/** Only a first guess: each row is measured, so that large text fits. */
const ESTIMATED_ROW_HEIGHT = 72;

interface Props<Item> {
  /** Scrolls away with the rows, and is all that shows when there are none. */
  header: ReactNode;
  items: readonly Item[];
  keyOf(item: Item): string;
  /** Runs again only for a different item, so a row that follows changes must be an `observer`. */
  renderItem(item: Item): ReactElement;
  footer?: ReactNode;
  onEndReached?(): void;
}

type Cell<Item> =
  | { kind: 'header'; key: string; content: ReactNode }
  | { kind: 'item'; key: string; content: Item };

/** A screen of many rows, of which only those in sight are mounted. */
export function ListScreen<Item>(props: Props<Item>): ReactElement {
  const { header, items, keyOf, renderItem, footer, onEndReached } = props;
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const layout = useMemo(() => fullWidthLayout(width), [width]);

  const cells = useDataProvider<Item>([
    { kind: 'header', key: 'header', content: header },
    ...items.map(content => ({ kind: 'item' as const, key: keyOf(content), content })),
  ]);

  function renderCell(_type: unknown, cell: Cell<Item>): ReactElement {
    return (
      <View style={{ width }}>
        {cell.kind === 'header' ? (
          <View style={[COLUMN, styles.header]}>{cell.content}</View>
        ) : (
          <View style={COLUMN}>{renderItem(cell.content)}</View>
        )}
      </View>
    );
  }

  return (
    <ScreenFrame>
      <View
        style={styles.fill}
        onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      >
        <RecyclerListView
          dataProvider={cells}
          layoutProvider={layout}
          layoutSize={window}
          rowRenderer={renderCell}
          renderFooter={() => <View style={[COLUMN, styles.footer]}>{footer}</View>}
          onEndReached={onEndReached}
          onEndReachedThresholdRelative={1}
          scrollViewProps={{ keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' }}
          canChangeSize
          forceNonDeterministicRendering
          suppressBoundedSizeException
          style={styles.fill}
        />
      </View>
    </ScreenFrame>
  );
}

/** The list follows rows that move only if each provider is cloned from the one before. */
function useDataProvider<Item>(cells: Cell<Item>[]): DataProvider {
  const latest: RefObject<DataProvider> = useRef(
    new DataProvider(
      (before: Cell<Item>, after: Cell<Item>) => before.content !== after.content,
      index => latest.current.getDataForIndex(index)?.key,
    ),
  );
  latest.current = latest.current.cloneWithRows(cells);
  return latest.current;
}

function fullWidthLayout(width: number): LayoutProvider {
  return new LayoutProvider(
    index => (index === 0 ? 'header' : 'item'),
    (_type, size) => {
      size.width = width;
      size.height = ESTIMATED_ROW_HEIGHT;
    },
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  footer: { padding: SPACE.l, paddingTop: SPACE.s },
});
