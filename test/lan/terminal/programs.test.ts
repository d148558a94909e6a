import { writeFileSync } from 'node:fs';
import { when } from 'mobx';
import { showInChromium } from '../../terminal/showInChromium';
import { waitUntil } from '../harness/waitUntil';
import { inShell } from './inShell';
import { IN_TMUX, rowsOnceEqualToTmux, tmux } from './tmux';

const TEXT = Array.from({ length: 300 }, (_, line) => `line ${line} café 漢字 🚀\tend\n`).join('');
const LONG_URL = 'https://login.example/?code='.padEnd(200, 'abcdefghij');

async function running(command, sign, options = IN_TMUX) {
  const world = await inShell(options);
  writeFileSync(`${world.user.home}/text`, TEXT);
  writeFileSync(`${world.user.home}/link`, `${LONG_URL}\n`);
  await world.page.enter(command);
  await world.page.see(sign);
  return world;
}

test.each([
  ['vim text', 'line 0'],
  ['htop', 'F1Help'],
  ['less text', 'line 0'],
])('%s draws the rows that tmux has, through a keyboard and a rotation', async (command, sign) => {
  const world = await running(command, sign);
  await rowsOnceEqualToTmux(world);

  for (const viewport of [
    { width: 390, height: 420 },
    { width: 844, height: 300 },
  ]) {
    const before = world.session.size;
    await world.page.tab.setViewportSize(viewport);
    await waitUntil('the size has changed', () => world.session.size !== before);

    expect(await rowsOnceEqualToTmux(world)).toHaveLength(world.session.size.rows);
  }
});

test("the bar's arrows move through htop's menus", async () => {
  const { page } = await running('htop', 'F1Help', {});

  await page.tap('F2');
  await page.see('Categories');
  await page.tap('Down');

  await page.see('2 columns');
  expect((await page.rows()).join()).toContain('Layout');
});

test('a drag scrolls less', async () => {
  const { page } = await running('less text', 'line 0', {});

  await page.finger.drag({ x: 100, y: 500 }, { x: 100, y: 200 });

  await page.see('line 60 ');
  expect((await page.rows())[0]).not.toContain('line 0 ');
});

test("a drag scrolls tmux's own history", async () => {
  const world = await running('cat text', 'line 299');

  await world.page.finger.drag({ x: 100, y: 200 }, { x: 100, y: 500 });

  await world.page.see(/\[\d+\/\d+\]/);
  expect(await tmux(world, 'display', '-p', '#{pane_mode}')).toBe('copy-mode\n');
});

test.each([
  ['in tmux', IN_TMUX],
  ['in a plain shell', {}],
])('a wrapped link is copied whole %s', async (_name, options) => {
  const { page, platform } = await running('cat link; echo $((6 * 7))', /^42/, options);

  await page.finger.longPress(await page.startOf('abcdefghij'));
  await page.tap('Copy');

  await waitUntil('something is copied', () => platform.clipboard.text !== '');
  expect(platform.clipboard.text).toBe(LONG_URL);
});

test("tmux's copy is offered with its exact text", async () => {
  const { page, session } = await running('cat text', 'line 299');

  await page.enter('tmux set -s set-clipboard on \\; load-buffer -w text');

  await when(() => session.offeredCopy !== undefined);
  expect(session.offeredCopy).toBe(TEXT);
});

test('a page that is killed under htop comes back with its rows, on the same connection', async () => {
  const world = await running('htop', 'F1Help');
  await world.page.close();
  world.app.terminal.page.markGone();

  const page = await showInChromium(world.app, world.browser);

  await rowsOnceEqualToTmux({ ...world, page });
  await page.tap('F2');
  await page.see('Categories');
  expect(world.server.log().match(/Accepted publickey/g)).toHaveLength(1);
});
