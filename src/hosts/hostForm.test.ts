import { EMPTY_HOST_FIELDS, hostFormSchema } from './hostForm';

const read = fields =>
  hostFormSchema.safeParse({ ...EMPTY_HOST_FIELDS, host: 'nas', username: 'demo', ...fields });

test.each([
  [{ host: ' NAS.local ' }, { host: 'nas.local' }],
  [{ host: '::1' }, { host: '::1' }],
  [{ host: '[::1]' }, { host: '::1' }],
  [{ host: 'fe80::1%en0' }, { host: 'fe80::1%en0' }],
  [{ port: ' 2222 ' }, { port: 2222 }],
  [{ username: 'Admin\u200b ' }, { username: 'Admin' }],
  [{ username: 'OFFICE\\first last' }, { username: 'OFFICE\\first last' }],
])('%j is read as %j', (typed, draft) => {
  expect(read(typed).data).toMatchObject(draft);
});

test.each([
  ['password', ' “quoted” — and spaced '],
  ['startCommand', 'ls --all "a b" — ’'],
])('the %s is taken to the letter', (name, text) => {
  expect(read({ [name]: text }).data[name]).toBe(text);
});

test.each([
  ['host', { host: '' }, 'Enter an address'],
  ['host', { host: '192.168.1.256' }, '256 is too large'],
  ['host', { host: 'abcdefgh.'.repeat(29) }, 'at most 253'],
  ['port', { port: '0' }, '1 to 65535'],
  ['port', { port: '65536' }, '1 to 65535'],
  ['username', { username: '  ' }, 'Enter the username'],
  ['username', { username: 'a\nb' }, 'one line'],
  ['keyId', { authType: 'key' }, 'Choose a key'],
])('the %s field refuses %j', (field, typed, message) => {
  expect(read(typed).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});
