import { useEffect, useRef, type ReactElement } from 'react';
import builtPage from '../../../terminal-page/build/page.json';
import type { TerminalView, TerminalViewHandle } from '../../platform/TerminalView';
import type { Terminal } from '../createTerminal';

interface Props {
  terminal: Terminal;
  TerminalView: TerminalView;
}

/** Mounts the page and joins it to the bridge. Output never passes through here. */
export function TerminalPage({ terminal: { page, bridge }, TerminalView }: Props): ReactElement {
  const view = useRef<TerminalViewHandle>(null);

  useEffect(() => (view.current ? page.attach(view.current) : undefined), [page]);

  return (
    <TerminalView
      ref={view}
      html={builtPage.html}
      onMessage={message => bridge.receive(message)}
      onGone={() => page.markGone()}
      onScreenReader={on => bridge.setScreenReader(on)}
    />
  );
}
