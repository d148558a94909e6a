import { base64, openPageAlone } from '../../terminal/pageAlone';

const WHERE_IS_THE_CURSOR = '\x1b[6n';

test('a character that is split between batches arrives whole', async () => {
  const { page, app } = await openPageAlone();

  await app.print([0x78, 0xe2, 0x80]);
  await app.print([0xa6, 0x79]);

  await page.see('y');
  expect((await page.rows())[0]).toBe('x…y');
});

test('emoji and Chinese take two columns, and a status dot takes one', async () => {
  const { app } = await openPageAlone();

  for (const character of ['🚀', '✅', '漢', '⏺']) {
    await app.print(`\r${character}${WHERE_IS_THE_CURSOR}`);
  }

  expect(await app.writes()).toEqual(['\x1b[1;3R', '\x1b[1;3R', '\x1b[1;3R', '\x1b[1;2R']);
});

test('the minified page answers a query about a mode', async () => {
  const { app } = await openPageAlone();

  await app.print('\x1b[?2026$p');

  expect(await app.writes()).toEqual(['\x1b[?2026;2$y']);
});

test('a synchronised redraw keeps the old frame until its end mark', async () => {
  const { page, app } = await openPageAlone();
  await app.print('old');
  await page.see('old');
  await page.tab.clock.install();
  await page.tab.clock.pauseAt(Date.now() + 60_000);
  const topRowAfter = async text => {
    await app.post({ kind: 'output', id: 'a', batches: [base64(text)] });
    await page.tab.clock.runFor(300);
    return (await page.rows())[0];
  };

  expect(await topRowAfter('\x1b[?2026h\x1b[2J\x1b[Hnew')).toBe('old');
  expect(await topRowAfter('\x1b[?2026l')).toBe('new');
});

test('markup from the server stays text', async () => {
  const { page, app } = await openPageAlone();

  await app.print('</script><img src=x>');

  await page.see('</script><img src=x>');
  expect(await page.tab.locator('img').count()).toBe(0);
});

test('the page may fetch nothing', async () => {
  const { page } = await openPageAlone();

  await expect(page.tab.evaluate("fetch('data:,hello')")).rejects.toThrow('Failed to fetch');
});

test('a hidden session takes in its output and shows it when it comes to the front', async () => {
  const { page, app } = await openPageAlone();
  await app.open('b');
  await app.print('in front', 'a');
  await app.print('behind', 'b');

  await app.show('b');

  await page.see('behind');
  expect(await page.rows()).not.toContain('in front');
});

test('a screen reader is given the rows', async () => {
  const { page, app } = await openPageAlone();
  await app.show('a', { screenReader: true });

  await app.print('read me');

  const row = page.tab.getByRole('listitem').filter({ hasText: 'read me' });
  expect(await row.textContent()).toContain('read me');
});

describe('the remote clipboard', () => {
  test.each([
    ['letters beyond ASCII', 'café 漢'],
    ['60 KB', '0123456789'.repeat(6000)],
  ])('offers a copy of %s exactly', async (_name, text) => {
    const { app } = await openPageAlone();

    await app.print(`\x1b]52;c;${base64(text)}\x07`);

    expect(await app.heard('copyOffered')).toMatchObject([{ text }]);
  });

  test.each(['?', 'not*base64'])('does nothing about the request %s', async payload => {
    const { app } = await openPageAlone();

    await app.print(`\x1b]52;c;${payload}\x07`);

    expect([...(await app.writes()), ...(await app.heard('copyOffered'))]).toEqual([]);
  });
});
