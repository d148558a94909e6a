import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { oneLine } from '../../net/networkText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { useScreen } from '../../ui/ScreenContext';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import type { Session } from '../Session';

/** A server never writes to the clipboard unasked. This floats, so the terminal keeps its size. */
export const CopyOffer = observer(function CopyOffer({ session }: { session: Session }) {
  const colors = useColors();
  const { clipboard } = useScreen();
  const text = session.offeredCopy;
  if (text === undefined) return null;

  const dismiss = (): void => session.setOfferedCopy(undefined);
  const copy = (): void => {
    clipboard.write(text);
    dismiss();
  };

  return (
    <Card style={[styles.card, { backgroundColor: colors.accentSoft }]}>
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <Text variant="captionStrong" tone="accent">
          Copy from the server?
        </Text>
        <Text variant="monoSmall" numberOfLines={2}>
          {oneLine(text)}
        </Text>
      </View>
      <Button kind="primary" label="Copy" onPress={copy} />
      <IconButton label="Dismiss" icon={X} onPress={dismiss} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.xs,
    left: SPACE.s,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.s,
    position: 'absolute',
    right: SPACE.s,
    top: SPACE.xs,
  },
  texts: { flex: 1 },
});
