import { openSession } from '../../terminal/openSession';
import { openDescriptors, peakMegabytes } from '../../terminal/processUse';
import { startDropbear } from '../harness/ssh/startDropbear';
import { waitUntil } from '../harness/waitUntil';
import { FakePage } from '../../fakes/FakePage';
import { inShell } from './inShell';

const MEGABYTE = 1024 * 1024;

/** How much the app holds for the page, measured by all that it sends to a new one. */
async function megabytesKept({ terminal }) {
  const page = new FakePage();
  terminal.page.attach(page);
  await page.load({ onMessage: text => terminal.bridge.receive(text) });
  return JSON.stringify(page.messages).length / MEGABYTE;
}

async function pageUse({ cdp }) {
  await cdp.send('HeapProfiler.collectGarbage');
  const { usedSize, backingStorageSize } = await cdp.send('Runtime.getHeapUsage');
  const { jsEventListeners } = await cdp.send('Memory.getDOMCounters');
  return { megabytes: (usedSize + backingStorageSize) / MEGABYTE, listeners: jsEventListeners };
}

async function flood(page, megabytes) {
  page.tab.setDefaultTimeout(150_000);
  await page.enter(`yes ${'flood'.repeat(8)} | head -c ${megabytes}M; echo end ${megabytes}$?`);
  await page.see(`end ${megabytes}0`);
}

test('a flood leaves memory flat in the engine, the app and the page', async () => {
  const { app, engine, page } = await inShell();
  await flood(page, 2);
  const before = { engine: peakMegabytes(engine.pid), page: await pageUse(page) };

  await flood(page, 30);

  expect(peakMegabytes(engine.pid) - before.engine).toBeLessThan(4);
  expect((await pageUse(page)).megabytes - before.page.megabytes).toBeLessThan(4);
  expect(await megabytesKept(app)).toBeLessThan(2);
});

test('another session answers during yes', async () => {
  const { page, openShell } = await inShell();
  await page.enter('yes');
  await page.see(/^y\s*$/);

  await openShell();
  await page.enter('echo $((6 * 7))');

  await page.see(/^42/);
  expect(await page.rows()).not.toContain('y');
});

test('Ctrl-C ends yes with little left to draw', async () => {
  const { page } = await inShell();
  await page.enter('yes');
  await page.see(/^y\s*$/);

  await page.tap('Ctrl-C');
  const post = jest.spyOn(page, 'post');

  await page.see(':~$');
  expect(post.mock.calls.join().length).toBeLessThan(1.5 * MEGABYTE);
});

test('500 sessions opened and closed leave nothing behind', async () => {
  const { app, engine, hostId, page } = await inShell({ startServer: startDropbear });
  const openAndClose = async count => {
    for (let done = 0; done < count; done++) {
      app.terminal.sessions.close(await openSession(app, hostId));
    }
  };
  const descriptors = openDescriptors(engine.pid);
  await openAndClose(20);
  const before = { engine: peakMegabytes(engine.pid), page: await pageUse(page) };

  await openAndClose(480);

  await waitUntil('its sockets are closed', () => openDescriptors(engine.pid) === descriptors);
  const after = await pageUse(page);
  expect(peakMegabytes(engine.pid) - before.engine).toBeLessThan(4);
  expect(after.megabytes - before.page.megabytes).toBeLessThan(4);
  expect(after.listeners - before.page.listeners).toBeLessThan(480);
}, 600_000);
