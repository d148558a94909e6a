import { parsePortList } from './parsePortList';

test.each([
  '22, 80, 8000-8002',
  ' 22 80 8000 - 8002 ',
  '8000–8002;80;22,',
  '22/tcp\r\n80/TCP\r\n8000..8002',
  '２２，８０、8000 to 8002',
  '22, 22, 80, 8000-8002, 8001',
])('%j is read as five ports', typed => {
  expect(parsePortList(typed)).toEqual({ ok: true, value: [22, 80, 8000, 8001, 8002] });
});

test.each([
  ['', 'Enter ports or ranges, such as 22, 80, 8000-8100.'],
  ['22, ssh', 'Check “ssh”. A port is a number from 1 to 65535.'],
  ['0-80', 'Check “0-80”. A port is a number from 1 to 65535.'],
  ['65000-65536', 'Check “65000-65536”. A port is a number from 1 to 65535.'],
  ['100-90', '“100-90” runs backwards. Write 90-100.'],
  ['8000-', '“8000-” is not a range. Write it like 8000-8100.'],
  ['1-2-3', '“1-2-3” is not a range. Write it like 8000-8100.'],
  ['1-10,000', 'Write ports with digits only, like 8080, not 8,080.'],
  ['1-10001', 'One scan takes at most 10,000 ports. Choose fewer.'],
  ['1-6000, 20000-26000', 'One scan takes at most 10,000 ports. Choose fewer.'],
])('%j is refused with its cause', (typed, problem) => {
  expect(parsePortList(typed)).toEqual({ ok: false, problem });
});

test('a port that is named twice counts once towards the limit', () => {
  expect(parsePortList('1-10000, 5000-10000').value).toHaveLength(10_000);
});
