import { linkAt } from '../../../test/scan/fakeLan';
import { scanRange } from './scanRange';

test.each([
  ['192.168.1.40', 24, '192.168.1.1', '192.168.1.254', 254],
  ['10.0.21.50', 22, '10.0.20.1', '10.0.23.254', 1022],
  ['10.6.6.1', 32, '10.6.6.1', '10.6.6.1', 1],
])('%s/%i is covered whole', (address, prefixLength, first, last, count) => {
  const { addresses, partial } = scanRange(linkAt(address, prefixLength));

  expect([addresses[0], addresses.at(-1), addresses.length]).toEqual([first, last, count]);
  expect(partial).toBe(false);
});

test('of a /20, all 1,024 addresses of the /22 around the phone are covered', () => {
  const { subnet, addresses, partial } = scanRange(linkAt('10.0.21.50', 20));

  expect([subnet.cidr, addresses.length, partial]).toEqual(['10.0.20.0/22', 1024, true]);
});

test("a large subnet's broadcast address is left out", () => {
  const { addresses } = scanRange(linkAt('10.0.30.9', 20));

  expect(addresses.at(-1)).toBe('10.0.31.254');
});
