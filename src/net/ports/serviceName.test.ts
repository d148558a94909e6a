import { serviceName } from './serviceName';

test("a port's everyday name comes before its registered one", () => {
  expect(serviceName(445)).toBe('SMB');
});

test('another system port has its registered name', () => {
  expect(serviceName(79)).toBe('finger');
});

test('a port that nothing is known to use has no name', () => {
  expect(serviceName(54321)).toBeUndefined();
});
