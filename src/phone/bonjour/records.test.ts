import fc from 'fast-check';
import { txtRecord } from '../../../test/native/FakeNativeBonjour';
import { parseTxt, plainHostname } from './records';

test.each([
  ['keys are put in lower case', ['Model=DS920+'], { model: 'DS920+' }],
  ['a value may hold an equals sign', ['path=/a=b'], { path: '/a=b' }],
  ['a key without a value has an empty one', ['secure'], { secure: '' }],
  ['the first of two equal keys counts', ['id=1', 'ID=2'], { id: '1' }],
  ['a string without a key is left out', ['', '=x'], {}],
  ['values are UTF-8', ['fn=Küche 打印机'], { fn: 'Küche 打印机' }],
])('in a TXT record, %s', (_, strings, entries) => {
  expect(parseTxt(txtRecord(...strings))).toEqual(entries);
});

test('no TXT record is too broken to read', () => {
  const isRead = bytes =>
    expect(() => parseTxt(Buffer.from(bytes).toString('base64'))).not.toThrow();

  fc.assert(fc.property(fc.uint8Array(), isRead), { seed: 1 });
});

test.each([
  ['printer.local.', 'printer.local'],
  ['Living\\032Room.local.', 'Living Room.local'],
  ['v1\\.2.local.', 'v1.2.local'],
])('the host %s is named %s', (escaped, plain) => {
  expect(plainHostname(escaped)).toBe(plain);
});
