import { PI, STREAMER, TABLET } from '../../../test/devices/hosts';
import { scannedHome } from '../../../test/devices/loadHome';
import { FakeNetworkStatus, HOME_WIFI } from '../../../test/fakes/FakeNetworkStatus';
import { openPortsOf, titleOf } from '../Device';

const IP = '192.168.1.20';
const PHONE_IP = HOME_WIFI.ipv4.address;

function wifiAt(address, prefixLength = 24) {
  return { ...HOME_WIFI, ipv4: { address, prefixLength } };
}

test("a device's own name wins over a stale one in the router's DNS", async () => {
  const pi = { open: [22], dnsName: 'raspberrypi' };
  const home = await scannedHome({ [IP]: { ...pi, mdnsName: 'raspberrypi.local' } });

  home.hosts.set(IP, { ...pi, mdnsName: 'garage.local' });
  await home.scan();

  expect(home.listed).toMatchObject([{ hostname: 'garage.local' }]);
});

test('a name from DNS is looked up afresh', async () => {
  const home = await scannedHome({ [IP]: { dnsName: 'old.lan' } });

  home.hosts.set(IP, { dnsName: 'new.lan' });
  await home.scan();

  expect(home.listed).toMatchObject([{ hostname: 'new.lan' }]);
});

test.each(['mdnsName', 'dnsName'])('an unruly %s becomes one plain line', async source => {
  const home = await scannedHome({ [IP]: { [source]: 'lab\r\n\u202epi' } });

  expect(home.deviceAt(IP).hostname).toBe('lab pi');
});

test('a missed mDNS answer erases no name, model or service', async () => {
  const home = await scannedHome({ [IP]: STREAMER });

  home.hosts.set(IP, { open: [8009] });
  await home.scan();

  expect(home.deviceAt(IP)).toMatchObject({
    hostname: 'streamer.local',
    friendlyName: 'Den TV',
    model: 'Chromecast',
    services: ['_googlecast._tcp'],
  });
});

test('one missed service among several erases no name or model', async () => {
  const spotify = { type: '_spotify-connect._tcp' };
  const home = await scannedHome({
    [IP]: { ...STREAMER, services: [...STREAMER.services, spotify] },
  });

  await home.scanWith({ [IP]: { ...STREAMER, services: [spotify] } });

  expect(home.deviceAt(IP)).toMatchObject({ friendlyName: 'Den TV', model: 'Chromecast' });
});

test('a service that two scans in a row have missed is dropped', async () => {
  const services = [...PI.services, { type: '_smb._tcp' }];
  const home = await scannedHome({ [IP]: { ...PI, services } });

  home.hosts.set(IP, PI);
  await home.scan();
  await home.scan();

  expect(home.deviceAt(IP).services).toEqual(['_ssh._tcp']);
});

test('a sleeping device that answers only mDNS keeps its ports', async () => {
  const home = await scannedHome({ [IP]: STREAMER });

  home.hosts.set(IP, { ...STREAMER, open: [], otherPorts: 'filtered', echo: false });
  await home.scan();

  expect(openPortsOf(home.deviceAt(IP))).toEqual([8009]);
});

test('a dozing phone that answers only ping stays a phone', async () => {
  const home = await scannedHome({ [IP]: { open: [62078] } });

  await home.scanWith({ [IP]: { otherPorts: 'filtered' } });

  expect(home.deviceAt(IP).likelyType).toBe('phone');
});

test('a port that a new firewall hides is no longer open', async () => {
  const home = await scannedHome({ [IP]: { open: [22] } });

  await home.scanWith({ [IP]: { otherPorts: 'filtered' } });

  expect(openPortsOf(home.deviceAt(IP))).toEqual([]);
});

test("a private mDNS name gives way to the router's readable one", async () => {
  const mdnsName = '0a1b2c3d-1111-4222-8333-444455556666.local';

  const home = await scannedHome({ [IP]: { ...TABLET, mdnsName, dnsName: 'kitchen-ipad.lan' } });

  expect(titleOf(home.deviceAt(IP))).toBe('kitchen-ipad.lan');
});

test('the phone is listed as this phone', async () => {
  const home = await scannedHome({});

  expect(titleOf(home.deviceAt(PHONE_IP))).toBe('This phone');
});

test('the phone keeps its record when another device takes its address', async () => {
  const home = await scannedHome({});
  const { id } = home.deviceAt(PHONE_IP);

  await home.connectTo(wifiAt('192.168.1.99'));
  home.hosts.set(PHONE_IP, {});
  await home.scan();

  expect(home.devices.list.all).toMatchObject([
    { ip: PHONE_IP, isPhone: false },
    { ip: '192.168.1.99', isPhone: true, id },
  ]);
});

test('a device outside the scanned part of a large network is not marked offline', async () => {
  const networkStatus = new FakeNetworkStatus([wifiAt('192.168.1.23', 16)]);
  const home = await scannedHome({ [IP]: {} }, { networkStatus });

  await home.connectTo(wifiAt('192.168.200.23', 16));
  await home.scan();

  expect(home.deviceAt(IP).online).toBe(true);
});
