import { isPasted } from './isPasted';

test.each([
  ['', 'n'],
  ['nas', 'nas:'],
  ['nas.lan', 'nas2.lan'],
  ['nas:22', 'nas:2'],
  ['nas.lan', 'P'],
])('from %j to %j is a keystroke', (before, after) => {
  expect(isPasted(before, after)).toBe(false);
});

test.each([
  ['', 'nas:22'],
  ['diskstation.local', 'nas:22'],
  ['pi.lan', 'nas:22'],
])('from %j to %j is a paste', (before, after) => {
  expect(isPasted(before, after)).toBe(true);
});
