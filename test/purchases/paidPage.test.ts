import { codeText } from '../../src/pro/purchaseCode';
import { launchChromium } from '../browser/harness/launchChromium';
import { storeForTests } from './storeForTests';

const store = storeForTests();
let browser;

beforeAll(async () => (browser = await launchChromium()));
afterAll(() => browser?.close());

async function payAndFollowTheRedirect() {
  const { code, order } = await store.buy('monthly');
  const { pathname, hash } = new URL(order.session.success_url);
  const page = await browser.newPage();
  await page.goto(store.server.url + pathname + hash);
  return { page, code, order };
}

test('the page after a payment shows the code', async () => {
  const { page, code } = await payAndFollowTheRedirect();

  expect(await page.getByText(codeText(code)).isVisible()).toBe(true);
});

test('the page after a payment leads to the way to cancel', async () => {
  const { page, order } = await payAndFollowTheRedirect();
  await page.route('https://billing.invalid/*', route => route.fulfill({ body: 'Portal' }));

  await page.getByRole('button', { name: 'Manage or cancel' }).click();
  await page.waitForURL('https://billing.invalid/*');

  expect(page.url()).toBe(`https://billing.invalid/${order.session.customer}`);
});
