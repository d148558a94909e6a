import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { devicesCsv } from './csv';

const SEEN = '2027-01-07T12:00:00.000Z';
const SETTINGS = { seed: 20270107, numRuns: 300 };

function device(fields) {
  const times = { firstSeen: SEEN, lastSeen: SEEN };
  return { ip: '192.168.1.2', likelyType: 'nas', openPorts: [22, 80], ...times, ...fields };
}

function readBack(devices) {
  return parse(devicesCsv(devices.map(device)), { columns: true });
}

const awkwardText = fc.string({
  unit: fc.oneof(fc.constantFrom(...'",;\r\n\t =+-@\''), fc.string({ unit: 'grapheme' })),
});

test('quotes, commas and line breaks stay inside their field', () => {
  const names = ['TV 55" den', 'Desk, left', 'Two\nlines'];

  const lines = devicesCsv(names.map(name => device({ name }))).split('\r\n');

  expect(lines.slice(1)).toEqual([
    `192.168.1.2,"TV 55"" den",nas,22;80,${SEEN},${SEEN}`,
    `192.168.1.2,"Desk, left",nas,22;80,${SEEN},${SEEN}`,
    `192.168.1.2,"Two\nlines",nas,22;80,${SEEN},${SEEN}`,
  ]);
});

test.each(['=cmd()', '+1', '-1', '@SUM(A1)', ' =1', '\t=1', '=1\n+2'])(
  'the name %j cannot run as a formula',
  name => {
    expect(readBack([{ name }])).toMatchObject([{ name: `'${name}` }]);
  },
);

test('any names read back as they were, but for an apostrophe before a formula', () => {
  const property = fc.property(fc.array(awkwardText), names => {
    const rows = readBack(names.map(name => ({ name })));

    expect(rows).toHaveLength(names.length);
    rows.forEach((row, index) => {
      expect([names[index], `'${names[index]}`]).toContain(row.name);
      expect(row.lastSeen).toBe(SEEN);
    });
  });

  fc.assert(property, SETTINGS);
});

test('no name gives a cell that starts like a formula', () => {
  const property = fc.property(awkwardText, name => {
    expect(readBack([{ name }])[0].name.trimStart()).not.toMatch(/^[=+\-@]/);
  });

  fc.assert(property, SETTINGS);
});
