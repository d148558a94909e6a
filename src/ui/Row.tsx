import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { SPACE, type Tone } from './theme';

interface Props extends AccessibilityProps {
  title: string;
  detail?: string;
  monoDetail?: boolean;
  tone?: Tone;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron, unless this is given. */
  trailing?: ReactNode;
  onPress?(): unknown;
  disabled?: boolean;
}

export function Row(props: Props): ReactElement {
  const { title, detail, monoDetail, tone, leading, trailing, onPress, ...rest } = props;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" tone={tone} numberOfLines={3}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant={monoDetail ? 'monoSmall' : 'caption'} tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={detail === undefined ? title : `${title}, ${detail}`}
      onPress={onPress}
      style={styles.row}
      {...rest}
    >
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} tone="muted" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.m,
    minHeight: 56,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  texts: { flex: 1, gap: 2 },
});
