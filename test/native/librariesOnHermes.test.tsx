import './likeHermes';
import { devicesCsv } from '../../src/devices/csv';
import { networkOf } from '../../src/devices/networks/Network';
import { parseSshCommand } from '../../src/net/sshCommand';
import { parseBanner } from '../../src/scan/banners/parseBanner';
import { newId } from '../../src/storage/newId';

test('a banner is read as UTF-8', () => {
  expect(parseBanner({ data: btoa('Caf\xc3\xa9') }).text).toBe('Café');
});

test('a banner that is not UTF-8 keeps its readable part', () => {
  expect(parseBanner({ data: btoa('Caf\xe9 ready') }).text).toBe('Caf\ufffd ready');
});

test('ids are made without a crypto library', () => {
  expect(newId()).not.toBe(newId());
});

test('a network gets its hashed id', () => {
  const link = { kind: 'wifi', ipv4: { address: '192.168.7.23', prefixLength: 24 } };

  expect(networkOf(link).id).toMatch(/^[0-9a-f]+$/);
});

test('devices are written as CSV', () => {
  const device = { ip: '192.168.7.2', name: 'Hall, left', openPorts: [] };

  expect(devicesCsv([device])).toContain('192.168.7.2,"Hall, left"');
});

test('a pasted ssh command is split into its words', () => {
  expect(parseSshCommand('ssh -p 2222 "pi@nas"')).toMatchObject({ value: { port: '2222' } });
});
