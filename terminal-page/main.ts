import { applyColors } from './look';
import type { FromPage, ToPage } from './messages';
import { Page } from './Page';

declare const ReactNativeWebView: { postMessage(message: string): void };

function send(message: FromPage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

applyColors(document.documentElement);
const page = new Page(document.body, send);

// iOS dispatches messages on the window and Android on the document. Capturing hears both.
window.addEventListener('message', event => page.receive(JSON.parse(event.data) as ToPage), {
  capture: true,
});
send({ kind: 'ready' });
