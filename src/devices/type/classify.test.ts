import { announcement, evidence } from '../../../test/evidence';
import { classify } from './classify';

const typeOf = shown => classify(evidence(shown)).likelyType;
const announces = (...types) => ({ services: types.map(type => announcement(type)) });

test.each([
  ['router', { isGateway: true, openPorts: [22, 445, 8009, 1883, 631, 62078] }],
  ['ssh_host', { openPorts: [22, 445, 8009, 1883, 631, 62078] }],
  ['nas', { openPorts: [445, 8009, 1883, 631, 62078] }],
  ['media', { openPorts: [8009, 1883, 631, 62078] }],
  ['smart_home', { openPorts: [1883, 631, 62078] }],
  ['printer', { openPorts: [631, 62078] }],
  ['phone', { openPorts: [62078] }],
])('the main rule for %s wins over every rule after it', (type, shown) => {
  expect(typeOf({ ...shown, ...announces('_smb._tcp') })).toBe(type);
});

test.each([
  ['an AirPlay speaker', 'media', announces('_raop._tcp')],
  ['a Roku', 'media', { openPorts: [8060] }],
  ['a Fire TV with debugging on', 'media', announces('_amzn-wplay._tcp', '_adb-tls-connect._tcp')],
  ['an Xbox', 'media', { hostname: 'XBOXONE.lan' }],
  ['a Matter plug', 'smart_home', announces('_matter._tcp')],
  ['an ESPHome board', 'smart_home', announces('_esphomelib._tcp')],
  ['a Tasmota relay', 'smart_home', { banners: { 80: 'Tasmota/13.1.0 (ESP8266EX)' } }],
  ['an RTSP camera', 'smart_home', { openPorts: [80, 554] }],
  ['a Brother printer', 'printer', { hostname: 'BRN30055C123456.local' }],
  ['a label printer', 'printer', { openPorts: [9100] }],
  ['a Windows PC that shares media', 'computer', { openPorts: [80, 135, 445, 554] }],
  ['a Mac', 'computer', { services: [announcement('_device-info._tcp', { model: 'Mac14,2' })] }],
  ['a Synology without Bonjour', 'nas', { openPorts: [80, 445, 5001] }],
  ['an Android phone', 'phone', { hostname: 'Pixel-9.home.arpa' }],
  ['a MikroTik switch', 'router', { openPorts: [80, 8291] }],
  ['an SSH server on another port', 'ssh_host', announces('_ssh._tcp')],
  ['a firewalled Windows PC', 'computer', { openPorts: [7680] }],
  ['a Mac that receives AirPlay and shares its screen', 'computer', { openPorts: [5900, 7000] }],
  ['a NAS whose name is two joined words', 'nas', { hostname: 'officeNAS', openPorts: [445] }],
  ["a phone whose owner's name is also a product's", 'phone', { hostname: 'Alexa-s-S23.lan' }],
  ['a bare web server', 'unknown', { openPorts: [80, 443] }],
])('%s is %s', (_device, type, shown) => {
  expect(typeOf(shown)).toBe(type);
});

test('what a device serves counts for more than a name left by an earlier one', () => {
  expect(typeOf({ hostname: 'LAPTOP-4K2J.lan', openPorts: [1400] })).toBe('media');
});

test('a word inside a longer word is no sign', () => {
  expect(typeOf({ hostname: 'jonas-engineering.lan' })).toBe('unknown');
});

test("the network's domain is no sign", () => {
  expect(typeOf({ hostname: 'thing.router.lan' })).toBe('unknown');
});

test('every rule that matched gives its reason', () => {
  const { matches } = classify(evidence({ openPorts: [22, 445], ...announces('_smb._tcp') }));

  expect(matches.slice(0, 2)).toEqual([
    { type: 'ssh_host', reason: 'Port 22 is open, which is typical of SSH servers.' },
    {
      type: 'nas',
      reason: 'Port 445 is open and it announces _smb._tcp, which is typical of file servers.',
    },
  ]);
});

test('a reason quotes only one short line of what a device sent', () => {
  const { matches } = classify(evidence({ banners: { 80: `EPSON\n\u202e${'x'.repeat(10_000)}` } }));

  expect(matches[0].reason).toMatch(/^It answers with “EPSON x{33}…”, which/);
});
