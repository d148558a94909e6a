import { suggestionsFor } from './suggestions';

const KNOWN = [
  { ip: '192.168.1.5', name: 'DiskStation' },
  { ip: '192.168.1.16', name: 'Plug' },
  { ip: '192.168.1.17', name: 'Plug' },
];

test.each(['disk', '1.5'])('%j narrows the devices to the one that fits', typed => {
  expect(suggestionsFor(typed, KNOWN)).toEqual([{ label: 'DiskStation', value: '192.168.1.5' }]);
});

test('devices of the same name are told apart by address', () => {
  const labels = suggestionsFor('plug', KNOWN).map(({ label }) => label);

  expect(labels).toEqual(['Plug (192.168.1.16)', 'Plug (192.168.1.17)']);
});
