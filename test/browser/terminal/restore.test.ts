import { waitUntil } from '../../lan/harness/waitUntil';
import { base64, openPageAlone } from '../../terminal/pageAlone';

const PADDING = '\0'.repeat(64 * 1024);

/** A second page, built from a snapshot of one that has shown `output`. */
async function restoredAfter(output) {
  const first = await openPageAlone();
  await first.app.print(output);
  const taken = (await first.app.heard('snapshot')).length;
  await first.app.print(PADDING);
  const { snapshot } = await first.app.waitFor('snapshot', taken + 1);
  return { first, ...(await openPageAlone({ past: snapshot })) };
}

test('a snapshot brings back the rows', async () => {
  const { first, page } = await restoredAfter('one\r\n\x1b[31mtwo 漢\x1b[0m\x1b[9;9Hthree');

  await page.see('three');

  expect(await page.rows()).toEqual(await first.page.rows());
});

test('a snapshot brings back the modes of the arrows and the mouse', async () => {
  const { page, app } = await restoredAfter('\x1b[?1049h\x1b[?1h\x1b[?1006;1000h');

  await page.tap('Up');
  await page.finger.tap({ x: 9, y: 9 });

  expect(await app.writes()).toEqual(['\x1bOA', '\x1b[<0;1;1M', '\x1b[<0;1;1m']);
});

test('a snapshot brings back the cursor inside a scroll region', async () => {
  const { app } = await restoredAfter('\x1b[2;20r\x1b[7;5H');

  await app.print('\x1b[6n');

  expect(await app.writes()).toEqual(['\x1b[7;5R']);
});

test('questions in replayed output are not answered again', async () => {
  const { page, app } = await openPageAlone({ past: { output: [base64('asked\x1b[6n\x1b[c')] } });

  await page.see('asked');

  expect(await app.writes()).toEqual([]);
});

test('a copy in replayed output is not offered again', async () => {
  const { app } = await openPageAlone({ past: { output: [base64('\x1b]52;c;aGk=\x07')] } });

  expect(await app.heard('copyOffered')).toEqual([]);
});

test('history is left out of snapshots until a flood has ended', async () => {
  const { app } = await openPageAlone();

  await app.print('a line of the flood\r\n'.repeat(60_000));

  const lineCounts = async () =>
    (await app.heard('snapshot')).map(({ snapshot }) => snapshot.screen.split('\r\n').length);
  await waitUntil('a snapshot holds history', async () => (await lineCounts()).at(-1) > 1000);
  expect((await lineCounts()).at(-2)).toBeLessThan(100);
});
