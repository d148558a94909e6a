import { writeFileSync } from 'node:fs';
import { launchWithTerminal } from '../terminal/launchWithTerminal';
import { fill, onScreen, see, tap } from '../user';

/** Takes over the screen, and writes its size on the last row whenever that changes. */
const FULL_SCREEN_PROGRAM = String.raw`
draw() { set -- $(stty size); printf '\033[2J\033[%s;1H%s rows of %s' "$1" "$1" "$2"; }
trap draw WINCH
printf '\033[?1049h'
draw
while :; do sleep 0.1; done
`;

async function expectSizeOnLastRow(page) {
  const rows = await page.rows();
  expect(rows.slice(0, -1).join('')).toBe('');
  expect(rows.at(-1)).toContain(`${rows.length} rows of`);
}

test('a generated key logs in to a shell where a full-screen program draws and resizes', async () => {
  const { platform, page, devices } = await launchWithTerminal();
  const { ip, ssh } = devices.pi;
  writeFileSync(`${ssh.home}/program`, FULL_SCREEN_PROGRAM);
  await tap('Add host');
  await fill('Host', ip);
  await fill('Username', ssh.username);
  await tap('With a key');
  await tap('Generate a key');
  await tap('Copy public key');
  ssh.authoriseKey(platform.clipboard.text);

  await tap('Save and connect');
  await see(ssh.fingerprint());
  expect(platform.secrets.prompts).toEqual([expect.stringContaining('Connect to')]);
  await tap('Trust and connect');
  await onScreen().findByRole('tab', { name: /Connected/ });

  await page.see('pi@raspberrypi:~$');
  await page.enter('bash program');
  await page.see(/rows of \d\d\b/);
  await expectSizeOnLastRow(page);

  await page.tab.setViewportSize({ width: 932, height: 390 });
  await page.see(/rows of 1\d\d/);
  await expectSizeOnLastRow(page);
});
