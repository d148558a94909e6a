import { hostAddress } from '../../../src/hosts/Host';
import { nextQuestion, resultOf } from '../../login/questions';
import { Program } from '../harness/Program';
import { addUser } from '../harness/ssh/addUser';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { SOCAT_READY } from '../harness/tcpServers';
import { onLan, whoAmI } from './onLan';

async function withServer() {
  const setup = await onLan();
  const { password } = await addUser(setup.machine);
  await startOpenSsh(setup.machine);
  return { ...setup, password, startAt: fields => setup.startAndTrust({ password, ...fields }) };
}

describe('a server on the IPv6 loopback address', () => {
  let relay;
  afterEach(() => relay.stop());

  test.each(['::1', '[::1]'])('is reached as %s', async host => {
    const { machine, startAt } = await withServer();
    const listen = 'TCP6-LISTEN:2222,bind=[::1],reuseaddr,fork';
    relay = new Program('socat', '-d', '-d', listen, `TCP4:${machine.ip}:22`);
    await relay.waitForLog(SOCAT_READY);

    const login = await startAt({ host, port: 2222 });

    expect(await whoAmI(login)).toBe('demo');
    expect(hostAddress(login.host)).toBe('demo@[::1]:2222');
  });
});

test('a link-local address is reached by its zone', async () => {
  const { machine, startAt } = await withServer();

  expect(await whoAmI(await startAt({ host: `${machine.linkLocal}%lab0` }))).toBe('demo');
});

test("a .local name is resolved although the phone's resolver lacks mDNS", async () => {
  const { machine, startAt } = await withServer();
  await machine.announce({ hostname: 'pi' });

  expect(await whoAmI(await startAt({ host: 'pi.local' }))).toBe('demo');
});

test.each([
  ['an address that nobody has', { host: '192.168.1.99' }, 'Host unreachable (10 s).'],
  ['a firewalled port', { port: 23 }, 'Host unreachable (10 s).'],
  ['a closed port', { port: 22 }, 'Connection refused.'],
  ['an unknown name', { host: 'nobody.test' }, 'Host not found.'],
  ['an FTP server', { port: 21 }, 'Not an SSH server.'],
])('%s gives its own message', async (_name, fields, message) => {
  const { lan, start } = await onLan();
  const { ip } = await lan.addHost({
    ip: '192.168.1.11',
    tcp: [{ port: 21, banner: '220 FTP ready\r\n' }],
    droppedPorts: [23],
  });

  expect((await resultOf(await start({ host: ip, ...fields }))).message).toBe(message);
});

test('a login whose link goes down fails', async () => {
  const { lan, password, startAndTrust } = await withServer();
  const login = await startAndTrust();
  const question = await nextQuestion(login, 'prompts');

  await lan.phone.linkDown();
  question.answer([password]);

  expect((await resultOf(login)).message).toBe('Host unreachable (10 s).');
});
