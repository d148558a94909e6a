import { QUICK_PORTS } from '../../scan/sweep';
import { TOP_1000_PORTS, TOP_20_PORTS } from './commonPorts';
import homeLabPorts from './homeLabPorts.json';

test('the lists hold exactly 20 and 1,000 different ports', () => {
  expect([new Set(TOP_20_PORTS).size, new Set(TOP_1000_PORTS).size]).toEqual([20, 1000]);
});

test('the short list holds every port that discovery tries on each address', () => {
  expect(TOP_20_PORTS).toEqual(expect.arrayContaining(QUICK_PORTS));
});

test('the long list has room for every home-lab port', () => {
  expect(TOP_1000_PORTS).toEqual(expect.arrayContaining(Object.keys(homeLabPorts).map(Number)));
});
