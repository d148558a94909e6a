import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../platform/PurchaseProvider';
import { Badge } from '../../ui/Badge';
import { RadioMark } from '../../ui/RadioMark';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';
import { PERIODS, PLAN_NAMES, planDetail } from '../planText';

interface Props {
  product: Product;
  badge?: string;
  chosen: boolean;
  onChoose(): void;
}

export function PlanCard({ product, badge, chosen, onChoose }: Props): ReactElement {
  const colors = useColors();
  const { isNarrow } = useRoom();
  const name = PLAN_NAMES[product.id];
  const period = PERIODS[product.id];
  const borderColor = chosen ? colors.accent : colors.line;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={`${name}, ${product.price} ${period}, ${planDetail(product)}`}
      accessibilityHint={badge}
      onPress={onChoose}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
    >
      <RadioMark chosen={chosen} />
      <View style={styles.plan}>
        <View style={styles.name}>
          <Text variant="label">{name}</Text>
          {badge !== undefined && <Badge label={badge} />}
        </View>
        <Text variant="caption" tone="muted">
          {planDetail(product)}
        </Text>
      </View>
      <View style={isNarrow ? styles.priceBelow : styles.price}>
        <Text variant="label">{product.price}</Text>
        <Text variant="caption" tone="muted">
          {period}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.m,
    padding: SPACE.m,
    paddingRight: SPACE.l,
  },
  plan: { flex: 1, gap: 2 },
  name: { alignItems: 'center', columnGap: SPACE.s, flexDirection: 'row', flexWrap: 'wrap' },
  price: { alignItems: 'flex-end', gap: 2 },
  priceBelow: { alignItems: 'baseline', flexDirection: 'row', gap: SPACE.s, width: '100%' },
});
