import { dnsForm, pingForm, portScanForm } from './forms';

test.each([
  ['  NAS.Local ', 'nas.local'],
  ['https://nas.local:5001/x', 'nas.local'],
  ['[fe80::1]:22', 'fe80::1'],
  ['ssh pi@host -p 2222', 'host'],
])('%j names the host %s', (typed, host) => {
  expect(pingForm.parse({ host: typed })).toEqual({ host });
});

test.each([
  [' ', undefined],
  ['@192.168.1.1', { host: '192.168.1.1' }],
  ['[fd00::1]:5353', { host: 'fd00::1', port: 5353 }],
  ['192.168.1.2#5335', { host: '192.168.1.2', port: 5335 }],
])('%j names the DNS server %j', (server, expected) => {
  expect(dnsForm.parse({ host: 'nas.test', type: 'A', server }).server).toEqual(expected);
});

test('a custom list that is no longer chosen does not hold up a scan', () => {
  const request = portScanForm.parse({ host: 'nas', range: 'top20', ports: 'nonsense' });

  expect(request).toEqual({ host: 'nas', range: 'top20' });
});
