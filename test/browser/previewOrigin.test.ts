import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { WebSocket } from 'ws';
import { START_TIMEOUT_MS, startBrowserPreview } from './harness/startBrowserPreview';

let preview;
let otherSite;
beforeAll(async () => {
  otherSite = createServer((_request, response) => response.end('Another site'));
  await once(otherSite.listen(0, '127.0.0.1'), 'listening');
  preview = await startBrowserPreview();
}, START_TIMEOUT_MS);
afterAll(async () => {
  await preview?.stop();
  otherSite.close();
});

function reachesEngine(page) {
  return page.evaluate(
    address =>
      new Promise(resolve => {
        const socket = new globalThis.WebSocket(address);
        socket.onopen = () => resolve(true);
        socket.onerror = () => resolve(false);
      }),
    `${preview.url}/engine`,
  );
}

test("the preview's own page reaches the engine", async () => {
  const page = await preview.openApp();

  expect(await reachesEngine(page)).toBe(true);
});

test('a page of another origin does not reach the engine', async () => {
  const page = await preview.browser.newPage();
  await page.goto(`http://127.0.0.1:${otherSite.address().port}`);

  expect(await reachesEngine(page)).toBe(false);
});

describe('a site that points its own name at this computer', () => {
  const headers = { host: 'rebound.test:8090', origin: 'http://rebound.test:8090' };

  test('does not reach the engine', async () => {
    const socket = new WebSocket(`${preview.url}/engine`, { headers });

    await expect(once(socket, 'open')).rejects.toThrow('401');
  });

  test('is served no page', async () => {
    const [response] = await once(get(preview.url, { headers }), 'response');

    expect(response.resume().statusCode).toBe(403);
  });
});
