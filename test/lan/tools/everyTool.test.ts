import { readdirSync } from 'node:fs';
import { waitUntil } from '../harness/waitUntil';
import { reportOf, toolsOnLan } from './toolsOnLan';

const PI = { mdns: { hostname: 'pi' }, tcp: [{ port: 21, banner: '220 Ready\r\n' }] };

describe.each([
  ['newPing', {}, { ip: '192.168.1.10', method: { kind: 'icmp' } }],
  ['newTcpCheck', { port: 21 }, { state: 'open' }],
  ['newDnsLookup', { type: 'A' }, { records: [{ text: '192.168.1.10' }] }],
  ['newPortScan', { range: 'top1000' }, { open: [{ port: 21, banner: '220 Ready' }] }],
  ['newBannerGrab', { port: 21 }, { banner: { text: '220 Ready' } }],
])('the tool from %s', (factory, request, expected) => {
  test('reaches a host by its .local name', async () => {
    const { tools } = await toolsOnLan(PI);

    const report = await reportOf(tools[factory](), { host: 'pi.local', ...request });

    expect(report).toMatchObject(expected);
  });

  test('leaves no socket open after Stop', async () => {
    const { host, tools, enginePid } = await toolsOnLan({ dns: {} });
    await host.powerOff();
    const descriptors = () => readdirSync(`/proc/${enginePid}/fd`).length;
    const atRest = descriptors();
    const tool = tools[factory]();
    void tool.start({ host: host.ip, ...request });
    await waitUntil('a socket is open', () => descriptors() > atRest);

    tool.stop();

    await waitUntil('every socket has closed', () => descriptors() === atRest);
    expect(tool.state).toEqual({ status: 'stopped' });
  });

  test('blames the phone, not the host, when the link is down', async () => {
    const { lan, host, tools } = await toolsOnLan({ dns: {} });
    await lan.phone.linkDown();
    const tool = tools[factory]();

    await tool.start({ host: host.ip, ...request });

    expect(tool.state).toEqual({ status: 'failed', cause: 'networkDown' });
  });
});
