import { announcement } from '../../../test/evidence';
import { friendlyName } from './friendlyName';

const nameOf = (...services) => friendlyName({ services });

test('a Cast device goes by the name in its TXT record', () => {
  expect(nameOf(announcement('_googlecast._tcp', { fn: 'Kitchen' }, 'Chromecast-1'))).toBe(
    'Kitchen',
  );
});

test('a speaker is not named after a group that it leads', () => {
  const group = announcement('_googlecast._tcp', { fn: 'Upstairs', md: 'Google Cast Group' });

  expect(nameOf(group, announcement('_googlecast._tcp', { fn: 'Kitchen' }))).toBe('Kitchen');
});

test("an AirPlay speaker's name loses the id before it", () => {
  expect(nameOf(announcement('_raop._tcp', {}, 'A1B2C3D4E5F6@Study'))).toBe('Study');
});

test('a computer is not named after a printer that it shares', () => {
  expect(nameOf(announcement('_ipp._tcp', {}, 'LaserJet @ study'))).toBe('study');
});

test('a long id is no name', () => {
  expect(nameOf(announcement('_http._tcp', {}, 'hub-0123456789abcdef0123'))).toBeUndefined();
});

test('a name is one line of visible text', () => {
  expect(nameOf(announcement('_http._tcp', {}, 'Lab\r\n\u202ePi'))).toBe('Lab Pi');
});
