import { newPhonePage } from '../browser/harness/newPhonePage';
import { Finger } from './Finger';

const BRIDGE = 'window.ReactNativeWebView = { postMessage: message => postToApp(message) }';
const ROWS = '.pane.front .xterm-rows > div';

/** Chromium in the place of the WebView. Messages travel as react-native-webview sends them. */
export class ChromiumPage {
  tab;
  cdp;
  finger;
  private onMessage;

  static async open(browser, size = {}) {
    const page = new ChromiumPage();
    page.tab = await newPhonePage(browser, size);
    page.cdp = await page.tab.context().newCDPSession(page.tab);
    page.finger = new Finger(page.tab, page.cdp);
    page.cdp.on('Runtime.bindingCalled', ({ payload }) => page.onMessage(payload));
    await page.cdp.send('Page.enable');
    await page.cdp.send('Runtime.enable');
    await page.cdp.send('Runtime.addBinding', { name: 'postToApp' });
    await page.cdp.send('Page.addScriptToEvaluateOnNewDocument', { source: BRIDGE });
    return page;
  }

  async load({ html, onMessage }) {
    this.onMessage = () => undefined;
    await this.tab.goto('about:blank');
    this.onMessage = onMessage;
    await this.tab.setContent(html);
  }

  post(message) {
    const event = `new MessageEvent('message', { data: ${JSON.stringify(message)} })`;
    // A WebView that has gone drops its messages too.
    return this.cdp
      .send('Runtime.evaluate', { expression: `document.dispatchEvent(${event})` })
      .catch(() => undefined);
  }

  focus() {}

  close() {
    this.onMessage = () => undefined;
    return this.tab.close();
  }

  /** The rows that are painted, without the blanks at their ends. */
  async rows() {
    const rows = await this.tab.locator(ROWS).allTextContents();
    return rows.map(row => row.replaceAll('\u00a0', ' ').trimEnd());
  }

  row(text) {
    return this.tab.locator(ROWS, { hasText: text }).last();
  }

  /** Waits until a row shows `text`. */
  see(text) {
    return this.row(text).waitFor();
  }

  /** Where the third character is of the last row that shows `text`. */
  async startOf(text) {
    const { x, y, height } = await this.row(text).boundingBox();
    return { x: x + 20, y: y + height / 2 };
  }

  button(name) {
    return this.tab.getByRole('button', { name, exact: true });
  }

  async tap(...names) {
    for (const name of names) await this.button(name).tap();
  }

  async enter(line) {
    await this.tab.keyboard.insertText(line);
    await this.tab.keyboard.press('Enter');
  }
}
