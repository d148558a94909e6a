import { launchChromium } from '../../browser/harness/launchChromium';
import { startTerminalLan } from './startTerminalLan';

let browser;
let world;

beforeAll(async () => (browser = await launchChromium()));
afterEach(() => world.stop());
afterAll(() => browser.close());

/** Everything of `startTerminalLan`, with one session at its prompt. */
export async function inShell(options = {}) {
  world = await startTerminalLan(browser, options);
  return { ...world, browser, session: await world.openShell() };
}
