import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { startDropbear } from '../harness/ssh/startDropbear';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { inShell } from './inShell';

const SAY_DONE = 'echo done $((6 * 7))';
const DONE = 'done 42';

const digest = content => createHash('sha256').update(content).digest('hex');
const lines = (count, lineOf) => Array.from({ length: count }, (_, index) => lineOf(index + 1));

test('no byte is lost either way while the server renews its keys', async () => {
  const options = { RekeyLimit: '64K 5s', LogLevel: 'DEBUG1' };
  const { page, server } = await inShell({ startServer: host => startOpenSsh(host, { options }) });
  const post = jest.spyOn(page, 'post');
  await page.enter('stty -echo; seq 200000; read line; echo "got $line"');
  await page.see(/^\d+/);

  await page.tab.keyboard.type('typed meanwhile\n');

  await page.see('got typed meanwhile');
  const output = post.mock.calls
    .flatMap(([text]) => JSON.parse(text).batches ?? [])
    .map(atob)
    .join('');
  expect(output.includes(lines(200_000, String).join('\r\n'))).toBe(true);
  expect(server.log().match(/NEWKEYS received/g).length).toBeGreaterThan(5);
});

test('bash runs no pasted line before Enter', async () => {
  const { page, platform } = await inShell();
  platform.clipboard.write(`${SAY_DONE}\necho second`);

  await page.tap('Paste');
  await page.see(/^echo second/);
  expect(await page.rows()).not.toContain(DONE);
  await page.tab.keyboard.press('Enter');

  await page.see(/^second/);
  expect(await page.rows()).toContain(DONE);
});

describe('a megabyte pasted over Dropbear', () => {
  const text = lines(13_000, line => `line ${line} `.padEnd(79, 'x')).join('\n');

  test.each([
    ['cat', 'echo READY $?; cat >pasted', 'READY 0', ['Enter', 'Control+d']],
    ['vim', 'vim +startinsert pasted', '-- INSERT --', ['Escape', 'Z', 'Z']],
  ])('arrives whole in %s', async (_name, command, sign, closingKeys) => {
    const { page, session, user } = await inShell({ startServer: startDropbear });
    page.tab.setDefaultTimeout(120_000);
    await page.enter(`${command}; echo; ${SAY_DONE}`);
    await page.see(sign);

    await page.post(JSON.stringify({ kind: 'paste', id: session.id, text }));
    for (const key of closingKeys) await page.tab.keyboard.press(key);

    await page.see(DONE);
    expect(digest(readFileSync(`${user.home}/pasted`))).toBe(digest(`${text}\n`));
  });
});
