import builtPage from '../../terminal-page/build/page.json';
import { launchChromium } from '../browser/harness/launchChromium';
import { waitUntil } from '../lan/harness/waitUntil';
import { ChromiumPage } from './ChromiumPage';

const NO_PAST = { size: { cols: 80, rows: 24 }, screen: '', output: [] };

let browser;
beforeAll(async () => (browser = await launchChromium()));
afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
afterAll(() => browser.close());

export function base64(content) {
  return Buffer.from(content).toString('base64');
}

/** The page that ships, with one live session named `a`. The test plays the app and the server. */
export async function openPageAlone({ past = {}, ...size } = {}) {
  const page = await ChromiumPage.open(browser, size);
  const app = new PlayedApp(page);
  await page.load({ html: builtPage.html, onMessage: text => app.messages.push(JSON.parse(text)) });
  await app.open('a', past);
  await app.show('a');
  await app.print('');
  return { page, app };
}

class PlayedApp {
  messages = [];

  constructor(private page) {}

  post(message) {
    return this.page.post(JSON.stringify(message));
  }

  open(id, past = {}) {
    return this.post({ kind: 'open', id, past: { ...NO_PAST, ...past } });
  }

  show(id, changes = {}) {
    const view = { id, live: id !== undefined, fontSize: 13, screenReader: false, ...changes };
    return this.post({ kind: 'view', view });
  }

  /** Sends text or bytes as one batch, and waits until they are painted. */
  async print(content, id = 'a') {
    const drawnBefore = (await this.heard('drawn')).length;
    await this.post({ kind: 'output', id, batches: [base64(content)] });
    await this.waitFor('drawn', drawnBefore + 1);
    await this.page.tab.evaluate('new Promise(requestAnimationFrame)');
  }

  /** The messages of a kind so far. A round trip first lets those arrive that are on their way. */
  async heard(kind) {
    await this.page.cdp.send('Runtime.evaluate', { expression: '0' });
    return this.messages.filter(message => message.kind === kind);
  }

  async waitFor(kind, count = 1) {
    await waitUntil(`the page says ${kind}`, async () => (await this.heard(kind)).length >= count);
    return (await this.heard(kind))[count - 1];
  }

  /** What the page has sent to the server, write by write. */
  async writes() {
    return (await this.heard('input')).map(({ data }) => Buffer.from(data, 'base64').toString());
  }
}
