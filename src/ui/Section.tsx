import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';

interface Props {
  title?: string;
  footer?: string;
  /** Rows, such as `Row`, `Fact` and `ToggleRow`. A line is drawn between them. */
  children: ReactNode;
}

export function Section({ title, footer, children }: Props): ReactElement {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.line }]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" tone="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  footer: { paddingHorizontal: SPACE.l },
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACE.l },
});
