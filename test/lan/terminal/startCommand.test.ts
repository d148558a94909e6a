import { mkdirSync, writeFileSync } from 'node:fs';
import { openSession } from '../../terminal/openSession';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { inShell } from './inShell';

test("a start command has the PATH of the user's profile", async () => {
  const { openShell, page, user } = await inShell({ host: { startCommand: 'greet' } });
  mkdirSync(`${user.home}/tools`);
  writeFileSync(`${user.home}/tools/greet`, 'echo hello', { mode: 0o755 });
  writeFileSync(`${user.home}/.profile`, 'PATH=~/tools:$PATH');

  await openShell();

  await page.see('hello');
  expect(await page.rows()).toContain('hello');
});

test('the shell stays open where a start command has left it', async () => {
  const { page, session } = await inShell({ host: { startCommand: 'cd /usr' } });

  await page.see(':/usr$');

  expect(session.isLive).toBe(true);
});

test('a start command does not get in the way of changing an expired password', async () => {
  const { app, hostId, machine, page, user } = await inShell({
    host: { startCommand: 'cd /usr' },
    startServer: host => startOpenSsh(host, { options: { UsePAM: 'yes' } }),
  });
  await machine.run('chage', '--lastday', '0', user.name);
  await openSession(app, hostId);
  await page.see('Current password:');

  await page.enter(user.password);

  await page.see('New password:');
  expect((await page.rows()).join()).not.toContain('cd /usr');
});
