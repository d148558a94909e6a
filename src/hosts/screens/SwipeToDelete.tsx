import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';

interface Props {
  /** What a screen reader calls the button, such as "Delete NAS". */
  label: string;
  onDelete(): void;
  children: ReactNode;
}

/** A row that slides aside to show Delete. It is a scroll view, so the system drives the gesture. */
export function SwipeToDelete({ label, onDelete, children }: Props): ReactElement {
  const colors = useColors();
  const scroller = useRef<ScrollView>(null);
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * SPACE.l);

  function slideBackAndDelete(): void {
    scroller.current?.scrollTo({ x: 0 });
    onDelete();
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      bounces={false}
      decelerationRate="fast"
      keyboardShouldPersistTaps="handled"
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      overScrollMode="never"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      // Its end is a resting place too, so the row is either shut or open.
      snapToOffsets={[0]}
    >
      <View style={{ width }}>{children}</View>
      <Tappable
        label={label}
        onPress={slideBackAndDelete}
        style={[styles.button, { backgroundColor: colors.dangerSoft }]}
      >
        <Icon icon={Trash} tone="danger" />
        <Text variant="captionStrong" tone="danger">
          Delete
        </Text>
      </Tappable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    gap: SPACE.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
  },
});
