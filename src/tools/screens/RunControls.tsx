import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { CopyButton } from '../../ui/CopyButton';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { useScreen } from '../../ui/ScreenContext';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import type { Tool } from '../Tool';
import { TOOL_FAILURE_TEXTS, type ToolFailure } from '../ToolError';
import type { RunnableEntry } from './catalogue';

const FAILURE_TITLES: Partial<Record<ToolFailure, string>> = {
  networkDown: 'No connection.',
  noWifi: 'Not on Wi-Fi.',
  unknownHost: 'Host not found.',
  unknownServer: 'DNS server not found.',
  needsPro: 'This scan needs Pro.',
};

interface Props {
  tool: Pick<Tool<unknown, unknown>, 'state' | 'report' | 'failure' | 'isRunning' | 'stop'>;
  entry: RunnableEntry;
  copyText: string | undefined;
  onStart(): void;
}

/** Start or Stop, Copy, and what shows while there is no result. */
export const RunControls = observer(function RunControls(props: Props) {
  const { tool, entry, copyText, onStart } = props;
  const colors = useColors();
  const { state, failure } = tool;
  return (
    <>
      <ButtonRow>
        {tool.isRunning ? (
          <Button label="Stop" icon={Square} onPress={() => tool.stop()} />
        ) : (
          <Button
            kind={failure === 'permissionDenied' ? 'secondary' : 'primary'}
            label={entry.action}
            icon={Play}
            onPress={onStart}
          />
        )}
        {copyText !== undefined && <CopyButton text={copyText} />}
      </ButtonRow>
      {state.status === 'idle' && (
        <EmptyState icon={entry.icon} title={entry.question} detail={entry.invitation} />
      )}
      {tool.isRunning && tool.report === undefined && (
        <ActivityIndicator
          aria-label="Working"
          color={colors.accent}
          size="large"
          style={styles.wait}
        />
      )}
      {state.status === 'stopped' && (
        <Text variant="caption" tone="muted" role="status" centred>
          Stopped before the end.
        </Text>
      )}
      {failure && <FailureNotice failure={failure} />}
    </>
  );
});

function FailureNotice({ failure }: { failure: ToolFailure }): ReactElement {
  const { navigation } = useScreen();
  if (failure === 'permissionDenied') return <PermissionNotice />;
  const title = FAILURE_TITLES[failure] ?? 'That did not finish.';
  return (
    <Notice kind="error" title={title} detail={TOOL_FAILURE_TEXTS[failure]}>
      {failure === 'needsPro' && (
        <Button
          label="See Pro plans"
          onPress={() => navigation.open('Paywall', { feature: 'portScan' })}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  wait: { margin: SPACE.xl },
});
