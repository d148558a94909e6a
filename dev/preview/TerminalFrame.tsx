import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { TerminalViewProps } from '../../src/platform/TerminalView';

/** What react-native-webview gives its page. */
const BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };
</script>`;

/** Stands in for the WebView. */
export function TerminalFrame({ ref, html, onMessage }: TerminalViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      post: message => frame.current?.contentWindow?.postMessage(message, '*'),
      focus: () => frame.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    function receive(event: MessageEvent<string>): void {
      if (event.source === frame.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title="Terminal"
      srcDoc={html.replace('<head>', `<head>${BRIDGE}`)}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
