import { launchTool } from '../../../test/tools/launchTool';
import { fill, see, tap } from '../../../test/user';

async function lookUp(name, type, server = '') {
  const home = await launchTool('DNS Lookup');
  home.engine.dnsRecords = [{ name: 'lab.test.', type: 'MX', ttl: 300, text: '10 mail.lab.test.' }];
  await fill('Name or address', name);
  await fill('DNS server', server);
  await tap(type);
  await tap('Look up');
  await home.wait(1);
  return home;
}

test('a record shows with its TTL', async () => {
  await lookUp('lab.test', 'MX');

  await see('10 mail.lab.test.');
  await see('TTL 300 s');
});

test('Copy gives the records as in a zone file', async () => {
  const home = await lookUp('lab.test', 'MX');

  await tap('Copy');

  expect(home.platform.clipboard.text).toBe('lab.test.\t300\tIN\tMX\t10 mail.lab.test.');
});

test.each([
  ['nobody.test', 'There is no such name.'],
  ['lab.test', 'The name has no record of that type.'],
])('a failed lookup of %s shows "No records." and its cause', async (name, cause) => {
  await lookUp(name, 'TXT');

  await see('No records.');
  await see(cause);
});

test('a mistyped server is explained', async () => {
  await lookUp('lab.test', 'MX', '192.168.001.010');

  await see(/^Write 001 without leading zeros/);
});

test('a server whose own name is unknown is not taken for an unknown host', async () => {
  await lookUp('lab.test', 'MX', 'pihole.test');

  await see('DNS server not found.');
});
