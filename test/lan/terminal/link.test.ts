import { setTimeout as sleep } from 'node:timers/promises';
import { when } from 'mobx';
import { HOME_WIFI } from '../../fakes/FakeNetworkStatus';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { waitUntil } from '../harness/waitUntil';
import { inShell } from './inShell';
import { IN_TMUX, tmux } from './tmux';

const BLIP_MS = 3000;

async function loseWifi({ lan, platform }) {
  await lan.phone.linkDown();
  platform.networkStatus.changeTo([]);
}

async function regainWifi({ lan, platform }) {
  await lan.phone.linkUp();
  platform.networkStatus.changeTo([HOME_WIFI]);
}

async function reconnect({ page, session }) {
  await when(() => !session.isLive);
  session.reconnect();
  await when(() => session.isLive);
  await page.tab.locator('textarea:focus').waitFor({ state: 'attached' });
}

test('a session outlives a Wi-Fi blip, with what was typed during it', async () => {
  const world = await inShell();

  await loseWifi(world);
  await world.page.enter('echo $((6 * 7))');
  await sleep(BLIP_MS);
  await regainWifi(world);

  await world.page.see(/^42/);
  expect(world.session.isLive).toBe(true);
});

test('a server that went silent is noticed on return to the app', async () => {
  const { machine, platform, session } = await inShell();
  await machine.powerOff();

  platform.appState.set('active');

  await when(() => !session.isLive);
  expect(session.state.message).toBe('Connection lost.');
});

test('after the link has gone down, Reconnect lands in the tmux session that was left', async () => {
  const world = await inShell(IN_TMUX);
  await world.page.enter('kept=41; echo set $?');
  await world.page.see('set 0');
  await loseWifi(world);
  await when(() => !world.session.isLive);
  await tmux(world, 'send-keys', 'echo meanwhile $?', 'Enter');
  await regainWifi(world);

  await reconnect(world);
  await world.page.see('meanwhile 0');
  await world.page.enter('echo $((kept + 1))');

  await world.page.see(/^42/);
  expect(await world.page.rows()).toContain('set 0');
});

test("the server's login banner stays above the first prompt", async () => {
  const banner = 'Staff only.\nBackups run at 2.\n';

  const { page } = await inShell({ startServer: host => startOpenSsh(host, { banner }) });

  expect((await page.rows()).slice(0, 2)).toEqual(['Staff only.', 'Backups run at 2.']);
});

test("the server's last lines stay on the screen", async () => {
  const { page, session } = await inShell();

  await page.enter('echo last $((6 * 7)); exit 3');

  await when(() => !session.isLive);
  await page.see('last 42');
  expect(session.state.detail).toBe('The shell exited with status 3.');
});

test("after Reconnect, the server's size is the visible grid", async () => {
  const { page, session } = await inShell();
  await page.enter('exit');
  await when(() => !session.isLive);
  await page.tab.setViewportSize({ width: 844, height: 300 });
  await waitUntil('the page has turned', () => session.size.cols > 80);

  await reconnect({ page, session });
  await page.enter('echo size $(stty size)');

  await page.see(/size \d/);
  const rows = await page.rows();
  expect(rows).toContain(`size ${rows.length} ${session.size.cols}`);
});

test('Reconnect leaves the screen and the mouse mode of a program that was cut off', async () => {
  const { page, server, session } = await inShell();
  await page.enter('echo before $((6 * 7)); htop');
  await page.see('F1Help');
  await server.restart();

  await reconnect({ page, session });
  await page.see('before 42');
  await page.finger.tap({ x: 100, y: 300 });
  await page.enter('echo after $((6 * 7))');

  await page.see('after 42');
  expect((await page.rows()).join()).not.toContain('F1Help');
});
