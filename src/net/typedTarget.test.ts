import fc from 'fast-check';
import { hostAndPort, parseTarget } from './typedTarget';

test.each([
  ['192.168.1.10', { host: '192.168.1.10' }],
  ['  192.168.1.10\r\n', { host: '192.168.1.10' }],
  ['\ufeff192.168.1.10\u200b\u00a0', { host: '192.168.1.10' }],
  ['１９２。１６８。１。１０', { host: '192.168.1.10' }],
  ['“nas.local”', { host: 'nas.local' }],
  ['NAS.Local.', { host: 'nas.local' }],
  ['pi–lab', { host: 'pi-lab' }],
  ['küche.local', { host: 'küche.local' }],
  ['_ldap._tcp.office.test', { host: '_ldap._tcp.office.test' }],
  ['nas.local:5001', { host: 'nas.local', port: 5001 }],
  ['https://nas.local:5001/x?to=a@b', { host: 'nas.local', port: 5001 }],
  ['HTTPS://nas.local/', { host: 'nas.local', port: 443 }],
  ['ssh://pi:secret@host:2222', { host: 'host', port: 2222, username: 'pi' }],
  ['Ann@corp.test@host', { host: 'host', username: 'Ann@corp.test' }],
  ['::1', { host: '::1' }],
  ['[::1]', { host: '::1' }],
  ['[FE80:0::1]:22', { host: 'fe80::1', port: 22 }],
  ['fe80::1%lab0', { host: 'fe80::1%lab0' }],
  ['ssh pi@host -p 2222', { host: 'host', port: 2222, username: 'pi' }],
  ['$ ssh -vp2222 -l pi -i "~/my key" host', { host: 'host', port: 2222, username: 'pi' }],
  ['Ssh pi@host –p 2222', { host: 'host', port: 2222, username: 'pi' }],
  ['ssh -o Port=2222 host', { host: 'host', port: 2222 }],
  ['ssh host mkdir -p x', { host: 'host', port: 22 }],
])('%j is understood', (typed, target) => {
  expect(parseTarget(typed)).toEqual({ ok: true, value: target });
});

test.each([
  ['', 'Enter an address'],
  ['192.168.1.256', '256 is too large'],
  ['192.168.001.010', 'Write 001 without leading zeros'],
  ['192.168.1', 'four numbers'],
  ['192,168,1,1', 'four numbers'],
  ['0x7f000001', 'four numbers'],
  ['192.168.1.0/24', 'That is a subnet'],
  ['fe80::1::2', 'not a valid IPv6'],
  ['my nas', 'without spaces'],
  ['nas..local', 'before and after each dot'],
  ['-nas', 'hyphen'],
  ['nas;reboot', 'cannot contain “;”'],
  ['nas:0', '1 to 65535'],
  ['nas:65536', '1 to 65535'],
  ['ssh host -p', '1 to 65535'],
  ['ssh -p 22', 'names no host'],
  ['ssh -J bastion pi@host', 'jump host'],
  ['ssh $USER@host', 'shell variable'],
])('%j is refused with its cause', (typed, cause) => {
  expect(parseTarget(typed)).toEqual({ ok: false, problem: expect.stringContaining(cause) });
});

test('a host name may have 253 characters and no more', () => {
  const longest = `${'a.'.repeat(126)}a`;

  expect(parseTarget(longest).ok).toBe(true);
  expect(parseTarget(`${longest}a`).problem).toContain('at most 253');
});

test('a host and port as the app shows them read back the same', () => {
  const shownTargets = fc.property(
    fc.oneof(fc.ipV4(), fc.ipV6(), fc.domain()),
    fc.integer({ min: 1, max: 65535 }),
    (typed, port) => {
      const { host } = parseTarget(typed).value;

      expect(parseTarget(hostAndPort(host, port)).value).toEqual({ host, port });
    },
  );

  fc.assert(shownTargets, { seed: 1 });
});

test('any text gets a host or a reason', () => {
  const anyText = fc.property(
    fc.constantFrom('', 'ssh ', 'http://'),
    fc.string(),
    (start, rest) => {
      const parsed = parseTarget(start + rest);

      expect(parsed.ok ? parsed.value.host : parsed.problem).toMatch(/\S/);
    },
  );

  fc.assert(anyText, { seed: 1, numRuns: 1000 });
});
