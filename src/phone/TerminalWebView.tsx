import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { TerminalViewProps } from '../platform/TerminalView';
import { DARK } from '../ui/colors';

// An address outside this list would open in the browser unasked. Inside it, we can refuse it.
const EVERY_ORIGIN = ['*'];
const INLINE_PAGE_URL = 'about:blank';

export function TerminalWebView(props: TerminalViewProps): ReactElement {
  const { ref, html, onMessage, onGone, onScreenReader } = props;
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(
    ref,
    () => ({
      post: message => webView.current?.postMessage(message),
      focus: () => webView.current?.requestFocus(),
    }),
    [],
  );
  useScreenReader(onScreenReader);

  return (
    <WebView
      ref={webView}
      source={source}
      style={styles.page}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onGone()}
      onRenderProcessGone={() => onGone()}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={request => request.url === INLINE_PAGE_URL}
      allowsLinkPreview={false}
      // The page scrolls and sizes its text by itself.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      // The screen makes room for the keyboard, and the page has its own bar of keys.
      automaticallyAdjustContentInsets={false}
      removeIosKeyboardObserver
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
    />
  );
}

function useScreenReader(onChange: (on: boolean) => void): void {
  const report = useEffectEvent(onChange);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(on => report(on));
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', on =>
      report(on),
    );
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  page: { backgroundColor: DARK.ground },
});
