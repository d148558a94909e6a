import { setImmediate as nextTurn } from 'node:timers/promises';
import { onFakeShells } from '../../test/terminal/onFakeShells';

async function inShell() {
  const { server, page, open } = await onFakeShells({ host: { startCommand: 'cd /srv' } });
  const { id } = await open();
  return {
    written: server.last.written,
    type: keys => page.say({ kind: 'input', id, data: btoa(keys) }),
    async print(text) {
      server.last.print(text);
      await nextTurn();
    },
  };
}

test('the start command is typed at the first prompt only', async () => {
  const { print, written } = await inShell();

  await print('Welcome\r\npi@nas:~$ ');
  await print('pi@nas:/srv$ ');

  expect(written).toEqual(['cd /srv\r']);
});

test.each([
  'Your password has expired.\r\n',
  'Current password: ',
  '\x1b[1mPassphrase:\x1b[0m ',
  'Would you like to update? [Y/n] ',
])('the start command is not typed after %j', async output => {
  const { print, written } = await inShell();

  await print(output);

  expect(written).toEqual([]);
});

test('the start command is not added to what the user has typed ahead', async () => {
  const { print, type, written } = await inShell();

  type('rm ');
  await print('$ ');

  expect(written).toEqual(['rm ']);
});

test("the terminal's answer to a query does not count as typing", async () => {
  const { print, type, written } = await inShell();

  type('\x1b[1;1R');
  await print('$ ');

  expect(written).toContain('cd /srv\r');
});
