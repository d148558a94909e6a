import { timeAgo } from './timeText';

const NOON = Date.parse('2027-01-07T12:00:00Z');

test('an earlier moment reads as how long ago it was', () => {
  expect(timeAgo('2027-01-07T11:55:00Z', NOON)).toBe('5 minutes ago');
});

test('a moment after the last tick of the clock is not in the future', () => {
  expect(timeAgo('2027-01-07T12:00:20Z', NOON)).toBe('just now');
});
