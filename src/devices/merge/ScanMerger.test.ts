import fc from 'fast-check';
import { sightingOf } from '../identity/Sighting';
import { ScanMerger } from './ScanMerger';

const SETTINGS = { seed: 20270107, numRuns: 300 };

// Few addresses, names and ids, so that devices often move, swap, clash and take each other's place.
const address = fc.integer({ min: 1, max: 6 }).map(host => `10.0.0.${host}`);
const maybe = (...values) => fc.constantFrom(undefined, ...values);
const anyHost = fc.record({
  ip: address,
  mdnsName: maybe('a.local', 'b.local', 'c.local'),
  castId: maybe('a1', 'b2', 'c3'),
  open: fc.subarray([22, 80, 8009]),
});
const anyScan = fc.record({
  hosts: fc.uniqueArray(anyHost, { selector: host => host.ip, maxLength: 6 }),
  phoneIp: address,
  completed: fc.boolean(),
  renamedIp: address,
});
const anyScans = fc.array(anyScan, { minLength: 2, maxLength: 8 });

function merge(known, { hosts, phoneIp, completed }, day) {
  const sightings = hosts.map(({ ip, mdnsName, castId, open }) => {
    const services = castId ? [{ type: '_googlecast._tcp', name: '', txt: { id: castId } }] : [];
    const stateOf = port => (open.includes(port) ? 'open' : 'closed');
    const ports = [22, 80, 8009].map(port => ({ port, state: stateOf(port) }));
    const finding = { ip, mdnsName, services, ports, isPhone: ip === phoneIp, onlyByMdns: false };
    return sightingOf(finding, `${ip} on day ${day}`);
  });
  const startedAt = new Date(Date.UTC(2027, 0, day)).toISOString();
  const network = { id: 'home', gateway: '10.0.0.1' };
  const merger = new ScanMerger({ network, range: '10.0.0.0/24', startedAt, completed });
  return merger.merge(known, sightings).devices;
}

/** Checks each merge of any run of scans, between which the user names some devices. */
function forEveryMerge(check) {
  const property = fc.property(anyScans, scans => {
    let before = [];
    scans.forEach((scan, day) => {
      const after = merge(before, scan, day);
      check({ before, after, scan, day });
      before = after.map(device =>
        device.ip === scan.renamedIp ? { ...device, customName: `Name of ${device.id}` } : device,
      );
    });
  });
  fc.assert(property, SETTINGS);
}

const ipsOf = devices => devices.map(({ ip }) => ip).sort();
const idsOf = devices => devices.map(({ id }) => id).sort();
const online = devices => devices.filter(device => device.online);

test('no two online devices share an address', () => {
  forEveryMerge(({ after }) => {
    expect([...new Set(ipsOf(online(after)))]).toEqual(ipsOf(online(after)));
  });
});

test('no two devices share an id', () => {
  forEveryMerge(({ after }) => expect([...new Set(idsOf(after))]).toEqual(idsOf(after)));
});

test('no custom name is lost or passed on', () => {
  const namesOf = devices =>
    new Map(devices.filter(each => each.customName).map(each => [each.id, each.customName]));

  forEveryMerge(({ before, after }) => expect(namesOf(after)).toEqual(namesOf(before)));
});

test('after a completed scan, exactly the addresses that answered are online', () => {
  forEveryMerge(({ before, scan, day }) => {
    const after = merge(before, { ...scan, completed: true }, day);

    expect(ipsOf(online(after))).toEqual(ipsOf(scan.hosts));
  });
});

test('the same completed scan once more finds the same devices', () => {
  forEveryMerge(({ after, scan, day }) => {
    if (!scan.completed) return;
    expect(idsOf(online(merge(after, scan, day + 1)))).toEqual(idsOf(online(after)));
  });
});

test('devices with names of their own keep their ids however addresses are dealt', () => {
  const deal = fc.uniqueArray(address, { minLength: 4, maxLength: 4 }).map(ips => ({
    hosts: ips.map((ip, index) => ({ ip, mdnsName: `host-${index}.local`, open: [] })),
    completed: true,
  }));
  const namesById = devices => new Map(devices.map(({ hostname, id }) => [id, hostname]));

  const property = fc.property(deal, deal, (first, second) => {
    const before = merge([], first, 1);

    expect(namesById(merge(before, second, 2))).toEqual(namesById(before));
  });

  fc.assert(property, SETTINGS);
});
