import { startDemoNetwork } from '../../dev/demo/startDemoNetwork';
import { launchChromium } from '../browser/harness/launchChromium';
import { launchApp } from '../launchApp';
import { openTab } from '../user';
import { ChromiumPage } from './ChromiumPage';

let browser;
let demo;

afterEach(() => Promise.all([browser?.close(), demo?.stop()]));

/** A Pro user's app on the Hosts tab, with the real engine, and the real page in Chromium. */
export async function launchWithTerminal() {
  browser = await launchChromium();
  demo = await startDemoNetwork();
  const { app, platform, terminalView } = await launchApp({ pro: true, engine: demo.engine });
  const page = await ChromiumPage.open(browser);
  terminalView.page = page;
  await openTab('Hosts');
  return { app, platform, page, devices: demo.devices };
}
