import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { hasHost, hostAddresses, subnetOf } from './subnet';

const prefixUpTo = max => fc.integer({ min: 0, max });

test('network, broadcast and mask agree with an independent library', () => {
  const agreement = fc.property(fc.ipV4(), prefixUpTo(32), (address, prefix) => {
    expect(subnetOf(address, prefix)).toMatchObject({
      network: String(ipaddr.IPv4.networkAddressFromCIDR(`${address}/${prefix}`)),
      broadcast: String(ipaddr.IPv4.broadcastAddressFromCIDR(`${address}/${prefix}`)),
      mask: String(ipaddr.IPv4.subnetMaskFromPrefixLength(prefix)),
    });
  });

  fc.assert(agreement, { seed: 1 });
});

test('up to a /30, the network and broadcast addresses are not hosts', () => {
  const reservedEnds = fc.property(fc.ipV4(), prefixUpTo(30), (address, prefix) => {
    const subnet = subnetOf(address, prefix);

    expect(subnet.usableCount).toBe(2 ** (32 - prefix) - 2);
    expect([subnet.network, subnet.broadcast].some(end => hasHost(subnet, end))).toBe(false);
  });

  fc.assert(reservedEnds, { seed: 1 });
});

test('both addresses of a /31 are hosts', () => {
  expect(hostAddresses(subnetOf('10.0.0.5', 31))).toEqual(['10.0.0.4', '10.0.0.5']);
});

test('a /32 is one host', () => {
  expect(hostAddresses(subnetOf('10.0.0.5', 32))).toEqual(['10.0.0.5']);
});

test('an IPv6 address is in no subnet', () => {
  expect(hasHost(subnetOf('0.0.0.0', 0), 'fe80::1')).toBe(false);
});
