import { loadHome } from '../../../test/devices/loadHome';
import { runTool } from '../../../test/tools/runTool';
import { factsText } from '../facts';
import { pingStatistics } from './pingText';

const IP = '192.168.1.20';

async function pinged(host, echoFailure?) {
  const home = await loadHome(host ? { [IP]: host } : {});
  home.engine.echoFailure = echoFailure;
  const { report } = await runTool(home, home.app.tools.newPing(), { host: IP });
  return { ...report, sent: home.engine.sent };
}

test('four echoes leave a second apart, however slow the replies', async () => {
  const { sent, replies } = await pinged({ delayMs: 1400 });

  expect(sent.map(({ atMs }) => atMs)).toEqual([0, 1000, 2000, 3000]);
  expect(replies).toEqual([1400, 1400, 1400, 1400]);
});

test('each reply is reported as it comes', async () => {
  const home = await loadHome({ [IP]: { delayMs: 300 } });
  const tool = home.app.tools.newPing();

  void tool.start({ host: IP });
  await home.wait(1.1);

  expect(tool.report.replies).toEqual([300, 'waiting']);
});

test('one lost echo is loss, and no reason to try TCP', async () => {
  const report = await pinged({ drops: ({ atMs }) => atMs === 0 });

  expect(report).toMatchObject({ method: { kind: 'icmp' }, replies: ['lost', 1, 1, 1] });
});

test('a host that ignores ICMP is timed on a port that answers', async () => {
  const report = await pinged({ echo: false, open: [445], otherPorts: 'filtered', delayMs: 7 });

  expect(report.method).toEqual({ kind: 'tcp', port: 445, because: 'ignored' });
  expect(report.replies).toEqual([7, 7, 7, 7]);
});

test('a refusing port is timed rather than SSH, which bans clients that hang up', async () => {
  const report = await pinged({ echo: false, open: [22] });

  expect(report).toMatchObject({ method: { port: 80 }, replies: [1, 1, 1, 1] });
});

test('a phone that forbids ICMP turns to TCP after the first try', async () => {
  const { method, sent } = await pinged({}, 'notPermitted');

  expect(method).toMatchObject({ kind: 'tcp', because: 'forbidden' });
  expect(sent.filter(({ kind }) => kind === 'echo')).toHaveLength(1);
});

test.each([undefined, 'hostUnreachable'])('an empty address loses all four (%s)', async failure => {
  const report = await pinged(undefined, failure);

  expect(report).toMatchObject({ method: { kind: 'neither' }, replies: Array(4).fill('lost') });
});

test.each([
  [[0.424, 'lost', 150, 3], 'Min: 0.42 ms\nAvg: 51.1 ms\nMax: 150 ms\nLoss: 25%'],
  [[2, 'waiting'], 'Min: 2.0 ms\nAvg: 2.0 ms\nMax: 2.0 ms\nLoss: 0%'],
  [['lost', 'lost'], 'Loss: 100%'],
  [['waiting'], ''],
])('the replies %j add up to %j', (replies, text) => {
  expect(factsText(pingStatistics(replies))).toBe(text);
});
