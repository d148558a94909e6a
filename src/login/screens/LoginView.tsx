import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { hostAddress } from '../../hosts/Host';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { COLUMN, SPACE, useColors } from '../../ui/theme';
import type { LoginStep } from '../Dialogue';
import type { Login } from '../Login';
import { QuestionView } from './QuestionView';
import { ServerMessage } from './ServerMessage';

const STEP_TEXTS: Record<LoginStep, string> = {
  unlocking: 'Unlocking…',
  connecting: 'Connecting…',
  loggingIn: 'Logging in…',
  installingKey: 'Adding the key…',
  provingKey: 'Trying the key…',
};

/** How far a login has come, what the server says, and what the user is asked. */
export const LoginView = observer(function LoginView({ login }: { login: Login<unknown> }) {
  const colors = useColors();
  const scroller = useRef<ScrollView>(null);
  const { banner, host, question } = login;

  /** A long banner would push the question out of sight. */
  function scrollPastBanner(): void {
    if (banner !== '') scroller.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={scrollPastBanner}
      onLayout={scrollPastBanner}
      keyboardShouldPersistTaps="handled"
      style={[styles.frame, { backgroundColor: colors.ground }]}
      contentContainerStyle={[COLUMN, styles.content]}
    >
      {host && (
        <Text variant="monoSmall" tone="muted" centred>
          {hostAddress(host)}
        </Text>
      )}
      <ServerMessage text={banner} />
      {question ? (
        <QuestionView question={question} />
      ) : (
        <View style={styles.progress}>
          <ActivityIndicator size="large" color={colors.accent} />
          <Text variant="heading" role="status" aria-live="polite">
            {STEP_TEXTS[login.step]}
          </Text>
          <Button kind="quiet" label="Cancel" onPress={() => login.cancel()} />
        </View>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.l, justifyContent: 'center', padding: SPACE.l },
  progress: { alignItems: 'center', gap: SPACE.m },
});
