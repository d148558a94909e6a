import { openPageAlone } from '../../terminal/pageAlone';

test('when the keyboard comes up, the last row ends above the bar', async () => {
  const { page, app } = await openPageAlone({ height: 800 });

  await page.tab.setViewportSize({ width: 390, height: 420 });
  const { size } = await app.waitFor('resized', 2);
  await app.print(`\x1b[${size.rows};1Hlast`);

  const row = await page.row('last').boundingBox();
  const gap = (await page.tab.getByRole('toolbar').boundingBox()).y - (row.y + row.height);
  expect(gap).toBeGreaterThanOrEqual(0);
  expect(gap).toBeLessThan(2 * row.height);
});

test('larger text gives fewer columns', async () => {
  const { app } = await openPageAlone();
  const before = await app.waitFor('resized', 1);

  await app.show('a', { fontSize: 20 });

  expect((await app.waitFor('resized', 2)).size.cols).toBeLessThan(before.size.cols);
});

test('a hidden terminal keeps its size while the bars come and go', async () => {
  const { page, app } = await openPageAlone({ height: 800 });
  const before = await app.waitFor('resized', 1);
  await page.tab.clock.install();

  await app.show(undefined);
  await page.tab.setViewportSize({ width: 390, height: 650 });
  await page.tab.clock.runFor(1000);
  await page.tab.setViewportSize({ width: 390, height: 800 });
  await app.show('a');
  await page.tab.clock.runFor(1000);

  expect(await app.heard('resized')).toEqual([before]);
});

test("a live session is not resized by another session's disconnect banner", async () => {
  const { page, app } = await openPageAlone({ height: 800 });
  const before = await app.waitFor('resized', 1);
  await page.tab.clock.install();
  await page.tab.clock.pauseAt(Date.now() + 60_000);
  await app.open('dropped');
  await app.show('dropped', { live: false });
  await page.tab.setViewportSize({ width: 390, height: 650 });

  await app.show('a');
  await page.tab.setViewportSize({ width: 390, height: 800 });
  await page.tab.clock.runFor(1000);

  expect((await app.heard('resized')).filter(({ id }) => id === 'a')).toEqual([before]);
});
