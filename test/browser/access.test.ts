import { accessFaults } from './harness/accessFaults';
import { START_TIMEOUT_MS, startBrowserPreview } from './harness/startBrowserPreview';

const SMALL_PHONE = { width: 320, height: 568 };

let preview;
let page;
beforeAll(async () => {
  preview = await startBrowserPreview({ prefixLength: 27 });
  page = await preview.openApp(SMALL_PHONE);
  await tap('Continue');
  await tap('Scan');
  await page.getByText('Last scan just now').waitFor();
}, START_TIMEOUT_MS);
afterAll(() => preview?.stop());

const tap = name => page.getByRole('button', { name, exact: true }).click();
const fill = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

/** A reload closes every screen, and keeps what was saved. */
async function goTo(title, [tab, ...taps]) {
  await page.reload();
  await page.getByRole('tab', { name: tab }).click();
  for (const name of taps) await tap(name);
  await page.getByRole('banner').getByText(title, { exact: true }).waitFor();
}

describe('for a free user', () => {
  test.each([
    ['Devices', ['Devices']],
    ['Device', ['Devices', /192\.168\.1\.2,/]],
    ['Activity', ['Devices', 'Activity']],
    ['Settings', ['Devices', 'Settings']],
    ['Tools', ['Tools']],
    ['DNS Lookup', ['Tools', /^DNS Lookup/]],
    ['Port Scan', ['Tools', /^Port Scan/]],
    ['Subnet Calculator', ['Tools', /^Subnet Calculator/]],
    ['Lanterm Pro', ['Hosts', 'See Pro plans']],
    ['History', ['History']],
    ['Scan', ['History', /Completed/]],
  ])('%s fits a small phone, with every control named and thumb-sized', async (title, way) => {
    await goTo(title, way);

    expect(await accessFaults(page)).toEqual([]);
  });
});

describe('for a Pro user with a host', () => {
  beforeAll(async () => {
    await goTo('Host', ['Hosts', 'See Pro plans', /free trial$/, 'Done', 'Add host']);
    await fill('Host', 'administrator@the-server-behind-the-water-tank.example');
    await tap('Save');
    await page.getByRole('button', { name: /^Edit / }).waitFor();
  });

  test.each([
    ['Hosts', ['Hosts']],
    ['Host', ['Hosts', /^Edit /]],
    ['Import a key', ['Hosts', 'Settings', 'Keys', 'Import a key']],
  ])('%s fits a small phone, with every control named and thumb-sized', async (title, way) => {
    await goTo(title, way);

    expect(await accessFaults(page)).toEqual([]);
  });
});
