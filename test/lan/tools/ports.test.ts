import { TOP_20_PORTS } from '../../../src/net/ports/commonPorts';
import { nmapPorts } from '../scan/nmap';
import { reportOf, toolsOnLan } from './toolsOnLan';

const HOST = { tcp: [22, 8080], droppedPorts: [445] };

function byState(findings) {
  const ports = wanted => findings.filter(({ state }) => state === wanted).map(({ port }) => port);
  return { open: ports('open'), closed: ports('closed'), filtered: ports('filtered') };
}

test('TCP Check tells open, closed and filtered apart as nmap does', async () => {
  const { host, tools } = await toolsOnLan(HOST);
  const ports = [22, 23, 445];

  const ours = await Promise.all(
    ports.map(port => reportOf(tools.newTcpCheck(), { host: host.ip, port })),
  );

  expect(byState(ours)).toEqual({ open: [22], closed: [23], filtered: [445] });
  expect(byState(ours)).toEqual(await nmapPorts(host.ip, ports));
});

test('Port Scan gives each of the 20 common ports the state that nmap does', async () => {
  const { host, tools } = await toolsOnLan(HOST);

  const { open, others } = await reportOf(tools.newPortScan(), { host: host.ip, range: 'top20' });

  expect(byState([...open, ...others])).toEqual(await nmapPorts(host.ip, TOP_20_PORTS));
});
