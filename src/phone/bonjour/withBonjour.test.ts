import { FakeNativeBonjour, txtRecord } from '../../../test/native/FakeNativeBonjour';
import { Bonjour } from './Bonjour';
import { MAX_INSTANCES } from './BonjourBrowse';
import { withBonjour } from './withBonjour';

const WIFI = { interfaceName: 'en0', address: '192.168.1.23', prefixLength: 24 };

let native;
let crate;
let engine;
let services;

beforeEach(async () => {
  native = new FakeNativeBonjour();
  crate = { reset: jest.fn(), setLocalNetwork: jest.fn(), tcpProbe: jest.fn() };
  engine = withBonjour(crate, new Bonjour(native));
  services = [];
  await engine.setLocalNetwork(WIFI);
});

function browse(...types) {
  return engine.mdnsBrowse(types, service => services.push(service));
}

function announce(type) {
  native.answer('browse', type, { name: 'Lab' });
  native.answer('resolve', `Lab.${type}`, {
    host: 'pi.local.',
    port: 631,
    txt: txtRecord('ty=Laser'),
  });
}

function giveAddress(address) {
  native.answer('findAddresses', 'pi.local.', { address });
}

test('a service is reported with its host, port, addresses and TXT', async () => {
  await browse('_ipp._tcp');

  announce('_ipp._tcp');
  giveAddress('192.168.1.20');

  expect(services).toEqual([
    {
      type: '_ipp._tcp',
      name: 'Lab',
      hostname: 'pi.local',
      addresses: ['192.168.1.20'],
      port: 631,
      txt: { ty: 'Laser' },
    },
  ]);
});

test('a service without an address is not reported', async () => {
  await browse('_ipp._tcp');

  announce('_ipp._tcp');

  expect(services).toEqual([]);
});

test('a service is reported again for each new address', async () => {
  await browse('_ipp._tcp');
  announce('_ipp._tcp');

  ['192.168.1.20', '192.168.1.20', '192.168.1.21'].forEach(giveAddress);

  expect(services.map(service => service.addresses)).toEqual([
    ['192.168.1.20'],
    ['192.168.1.20', '192.168.1.21'],
  ]);
});

test('a second service of a host gets the addresses that are known already', async () => {
  await browse('_ipp._tcp', '_ssh._tcp');
  announce('_ipp._tcp');
  giveAddress('192.168.1.20');

  announce('_ssh._tcp');

  expect(services[1]).toMatchObject({ type: '_ssh._tcp', addresses: ['192.168.1.20'] });
});

test("an Apple device's model is found under the name of its service", async () => {
  await browse('_smb._tcp', '_device-info._tcp');
  announce('_smb._tcp');

  native.answer('findTxt', 'Lab._device-info._tcp', { txt: txtRecord('model=Mac14,3') });

  expect(services).toEqual([
    { type: '_device-info._tcp', name: 'Lab', addresses: [], txt: { model: 'Mac14,3' } },
  ]);
});

test('every query keeps to the interface of the local network', async () => {
  await browse('_smb._tcp', '_device-info._tcp');

  announce('_smb._tcp');

  const interfaces = [...native.running.values()].map(query => query.interfaceName);
  expect(new Set(interfaces)).toEqual(new Set(['en0']));
});

test('stopping a browse ends every query that it began', async () => {
  const browsing = await browse('_smb._tcp', '_device-info._tcp');
  announce('_smb._tcp');
  native.answer('browse', '_smb._tcp', { name: 'Never resolved' });

  await browsing.stop();

  expect(native.running.size).toBe(0);
});

test('a flood of made-up services starts a bounded number of queries', async () => {
  await browse('_ipp._tcp');

  for (let index = 0; index < MAX_INSTANCES + 10; index++) {
    native.answer('browse', '_ipp._tcp', { name: `Printer ${index}` });
  }

  const resolving = [...native.running.values()].filter(query => query.kind === 'resolve');
  expect(resolving).toHaveLength(MAX_INSTANCES);
});

test('nothing is browsed once a reset has forgotten the local network', async () => {
  await engine.reset();

  await expect(browse('_ipp._tcp')).rejects.toMatchObject({ kind: 'noLocalNetwork' });
});

test('the crate still learns of the local network', () => {
  expect(crate.setLocalNetwork).toHaveBeenCalledWith(WIFI);
});

test('probes fail as not permitted while a browse stands refused', async () => {
  native.permitted = false;

  await browse('_ipp._tcp');

  await expect(engine.tcpProbe('192.168.1.1', 80, 500)).rejects.toMatchObject({
    kind: 'notPermitted',
  });
});

test('probes go out again once the refused browse is stopped', async () => {
  native.permitted = false;
  const refused = await browse('_ipp._tcp');

  await refused.stop();
  await engine.tcpProbe('192.168.1.1', 80, 500);

  expect(crate.tcpProbe).toHaveBeenCalledWith('192.168.1.1', 80, 500);
});
