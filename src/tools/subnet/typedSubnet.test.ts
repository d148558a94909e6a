import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { subnetOf } from '../../net/subnet';
import { isUnfinished, parseSubnet } from './typedSubnet';

const SEEDED = { seed: 26, numRuns: 300 };
const prefixLengths = fc.integer({ min: 0, max: 32 });
const maskOf = length => ipaddr.IPv4.subnetMaskFromPrefixLength(length).toString();

test.each([
  '192.168.1.77/26',
  ' 192.168.1.77 / 26\r\n',
  '192.168.1.77 /26',
  '192.168.1.77 26',
  '192.168.1.77 255.255.255.192',
  '192.168.1.77\t255.255.255.192',
  '192.168.1.77/255.255.255.192',
  '192.168.1.77, 255.255.255.192',
  '192.168.1.77  netmask 255.255.255.192',
  '192.168.1.77 Mask: 255.255.255.192',
  '１９２．１６８．１．７７／２６',
])('%j is read as a /26', typed => {
  expect(parseSubnet(typed).value).toEqual({ address: '192.168.1.77', prefixLength: 26 });
});

test.each([
  ['192.168.1.77 255.0.255.0', 'The mask 255.0.255.0 has gaps.'],
  ['192.168.1.77 0.0.0.63', 'is a wildcard mask. Its subnet mask is 255.255.255.192.'],
  ['192.168.1.77 255.255.256.0', 'A mask is four numbers'],
  ['192.168.1.77/33', 'A CIDR is a number from 0 to 32.'],
  ['192.168.1.77/-1', 'A CIDR is a number from 0 to 32.'],
  ['192.168.1.256/24', '256 is too large.'],
  ['192.168.001.010/24', 'without leading zeros'],
  ['192.168.1/24', 'four numbers'],
  ['fd00::1/64', 'IPv4 addresses only'],
  ['192.168.1.77/24 255.255.0.0', 'one CIDR or mask'],
])('%s is an error: %s', (typed, problem) => {
  expect(parseSubnet(typed).problem).toContain(problem);
  expect(isUnfinished(typed)).toBe(false);
});

test('a mask means the same as its CIDR', () => {
  const property = fc.property(fc.ipV4(), prefixLengths, (address, prefixLength) => {
    const typed = `${address} ${maskOf(prefixLength)}`;

    expect(parseSubnet(typed).value).toEqual({ address, prefixLength });
  });

  fc.assert(property, SEEDED);
});

test('any typed CIDR gives the network, broadcast and mask that ipaddr.js does', () => {
  const property = fc.property(fc.ipV4(), prefixLengths, (ip, length) => {
    const cidr = `${ip}/${length}`;
    const { address, prefixLength } = parseSubnet(cidr).value;

    expect(subnetOf(address, prefixLength)).toMatchObject({
      network: ipaddr.IPv4.networkAddressFromCIDR(cidr).toString(),
      broadcast: ipaddr.IPv4.broadcastAddressFromCIDR(cidr).toString(),
      mask: maskOf(length),
    });
  });

  fc.assert(property, SEEDED);
});

test('no keystroke on the way to a valid subnet is an error', () => {
  const property = fc.property(fc.ipV4(), prefixLengths, fc.boolean(), (ip, length, asMask) => {
    const whole = asMask ? `${ip} ${maskOf(length)}` : `${ip}/${length}`;
    const steps = [...whole].map((_, index) => whole.slice(0, index + 1));

    expect(steps.filter(step => !parseSubnet(step).ok && !isUnfinished(step))).toEqual([]);
  });

  fc.assert(property, SEEDED);
});
