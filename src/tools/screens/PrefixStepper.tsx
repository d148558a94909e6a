import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../text/numberText';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { ADDRESS_BITS } from '../subnet/typedSubnet';

interface Props {
  prefixLength: number;
  onChange(prefixLength: number): void;
}

/** The 32 bits of an address with those of the network lit, between buttons that move the line. */
export function PrefixStepper({ prefixLength, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          label="Shorter prefix"
          icon={Minus}
          disabled={prefixLength === 0}
          onPress={() => onChange(prefixLength - 1)}
        />
        <View aria-hidden style={styles.bits}>
          {Array.from({ length: ADDRESS_BITS }, (_, bit) => (
            <View
              key={bit}
              style={[
                styles.bit,
                bit > 0 && bit % 8 === 0 && styles.startsOctet,
                { backgroundColor: bit < prefixLength ? colors.flame : colors.line },
              ]}
            />
          ))}
        </View>
        <IconButton
          label="Longer prefix"
          icon={Plus}
          disabled={prefixLength === ADDRESS_BITS}
          onPress={() => onChange(prefixLength + 1)}
        />
      </View>
      <Text variant="caption" tone="muted" centred>
        {counted(prefixLength, 'network bit')}, {counted(ADDRESS_BITS - prefixLength, 'host bit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row', marginHorizontal: -SPACE.s },
  bits: { flex: 1, flexDirection: 'row', gap: 2 },
  bit: { borderRadius: RADIUS.pill, flex: 1, height: SPACE.xl },
  startsOctet: { marginLeft: SPACE.xs },
});
