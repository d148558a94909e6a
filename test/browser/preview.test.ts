import { START_TIMEOUT_MS, startBrowserPreview } from './harness/startBrowserPreview';

/** Tall enough that a list mounts a row for every demo device. */
const TALL = { height: 2000 };

let preview;
let page;
beforeAll(async () => {
  preview = await startBrowserPreview({ prefixLength: 27 });
}, START_TIMEOUT_MS);
beforeEach(async () => {
  page = await preview.openApp(TALL);
  await tap('Continue');
});
afterEach(() => page?.close());
afterAll(() => preview?.stop());

const tap = name => page.getByRole('button', { name, exact: true }).click();
const showTab = name => page.getByRole('tab', { name }).click();
const field = name => page.getByRole('textbox', { name, exact: true });
const title = () => page.getByRole('banner').innerText();

async function openHostEditor() {
  await showTab('Hosts');
  await tap('See Pro plans');
  await tap(/free trial$/);
  await tap('Done');
  await tap('Add host');
}

test('onboarding leads to the four tabs', async () => {
  const tabs = await page.getByRole('tablist', { name: 'Tabs' }).innerText();

  expect(tabs.split('\n')).toEqual(['Devices', 'Tools', 'Hosts', 'History']);
});

test('onboarding is not repeated after a reload', async () => {
  await page.getByRole('banner').waitFor();

  await page.reload();

  expect(await title()).toBe('Devices');
});

test('a scan lists each demo device once', async () => {
  await tap('Scan');
  await page.getByText('Last scan just now').waitFor();

  for (const { ip } of Object.values(preview.demo.devices)) {
    const row = page.getByRole('button', { name: `${ip},` });
    await row.first().waitFor();
    expect(await row.count()).toBe(1);
  }
});

test('a tab keeps its screen while another is shown', async () => {
  await tap('Settings');

  await showTab('Tools');
  await showTab('Devices');

  expect(await title()).toBe('Settings');
});

test.each([
  ['Cancel', 'Host'],
  ['Discard', 'Hosts'],
])('answering %s on closing a half-filled form leads to %s', async (answer, screen) => {
  await openHostEditor();
  await field('Host').fill('homelab.lan');

  await tap('Close');
  await tap(answer);

  await page.locator('dialog').waitFor({ state: 'detached' });
  expect(await title()).toBe(screen);
});
