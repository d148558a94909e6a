import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { UNPRIVILEGED } from './isolation';
import { attempt, run, script } from './run';
import { waitUntil } from './waitUntil';

const ISOLATE = 'test/lan/isolate';

test('a run has no interface but its own loopback', async () => {
  const links = JSON.parse(await run(ISOLATE, 'ip', '-json', 'link'));

  expect(links).toMatchObject([{ ifname: 'lo' }]);
});

test('a run asks no DNS server outside itself', async () => {
  expect(await run(ISOLATE, 'cat', '/etc/resolv.conf')).toBe('nameserver 127.0.0.1\n');
});

test('what a run changes in /etc stays inside it', async () => {
  await run(ISOLATE, 'useradd', 'visitor');

  expect(readFileSync('/etc/passwd', 'utf8')).not.toContain('visitor');
});

test('no process outlives a run', async () => {
  await run(ISOLATE, ...script('setsid --fork sleep 86400 >/dev/null 2>&1'));

  expect(await run('ps', 'ax')).not.toContain('sleep 86400');
});

test('a run that is told to end takes its processes along', async () => {
  const isSleeping = async () => /^sleep 86400$/m.test(await run('ps', 'axo', 'args'));
  const isolate = spawn(ISOLATE, ['sleep', '86400'], { stdio: 'ignore' });
  await waitUntil('the command runs', isSleeping);

  isolate.kill('SIGTERM');

  const ended = waitUntil('the command has ended', async () => !(await isSleeping()));
  await expect(ended).resolves.toBeUndefined();
});

test('a run ends with the status of its command', async () => {
  expect(await attempt(ISOLATE, ...script('exit 7'))).toMatchObject({ status: 7 });
});

test('a user who is not root is told so in one line', async () => {
  const { stderr } = await attempt(...UNPRIVILEGED, ISOLATE, 'true');

  expect(stderr).toBe('The test LAN needs root, to make network namespaces.\n');
});

test('the harness refuses a network that is not the isolated one', async () => {
  const start = "require('./test/lan/harness/startLan').startLan()";

  const { stderr } = await attempt('unshare', '--net', 'tsx', '--eval', start);

  expect(stderr).toContain('Error: The test LAN runs only inside test/lan/isolate.');
});

test('an unprivileged command is nobody and has no capabilities', async () => {
  const status = await run(...UNPRIVILEGED, 'cat', '/proc/self/status');

  expect(status).toMatch(/^Uid:\s+65534\s/m);
  expect(status).toMatch(/^CapEff:\s+0+$/m);
});
