import builtPage from '../../terminal-page/build/page.json';
import { ChromiumPage } from './ChromiumPage';

/** Gives an app that has no screens its terminal page, as the terminal's screen would. */
export async function showInChromium({ terminal }, browser, size = {}) {
  const page = await ChromiumPage.open(browser, size);
  terminal.page.attach(page);
  await page.load({ html: builtPage.html, onMessage: text => terminal.bridge.receive(text) });
  return page;
}
