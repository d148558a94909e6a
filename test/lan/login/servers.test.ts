import { publicKeyLine } from '../../../src/hosts/SshKey';
import { answer, nextQuestion, resultOf } from '../../login/questions';
import { addUser } from '../harness/ssh/addUser';
import { generateKey } from '../harness/ssh/generateKey';
import { startDropbear } from '../harness/ssh/startDropbear';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { startTinySsh } from '../harness/ssh/startTinySsh';
import { waitUntil } from '../harness/waitUntil';
import { onLan, whoAmI } from './onLan';

const OPENSSH = ['OpenSSH', startOpenSsh];
const DROPBEAR = ['Dropbear', startDropbear];
const TINYSSH = ['TinySSH', startTinySsh];

describe.each([OPENSSH, DROPBEAR, TINYSSH])('%s', (_name, startServer) => {
  test('shows the fingerprint that ssh-keygen prints', async () => {
    const { machine, start } = await onLan();
    const server = await startServer(machine);

    const question = await nextQuestion(await start(), 'hostKeyUnknown');

    expect(question.hostKey.fingerprint).toBe(server.fingerprint);
  });

  test('lets a user in with a key that the app generated', async () => {
    const { machine, generateAppKey, startAndTrust } = await onLan();
    const key = await generateAppKey();
    await addUser(machine, { authorizedKeys: [publicKeyLine(key)] });
    await startServer(machine);

    expect(await whoAmI(await startAndTrust({ keyId: key.id }))).toBe('demo');
  });
});

describe.each([OPENSSH, DROPBEAR])('%s', (_name, startServer) => {
  test('lets a user in with the saved password', async () => {
    const { machine, startAndTrust } = await onLan();
    const { password } = await addUser(machine);
    await startServer(machine);

    expect(await whoAmI(await startAndTrust({ password }))).toBe('demo');
  });

  test('fails the authentication for a wrong password', async () => {
    const { machine, startAndTrust } = await onLan();
    await addUser(machine);
    await startServer(machine);
    const login = await startAndTrust({ password: 'wrong' });

    await answer(login, 'prompts', undefined);

    expect((await login.result).message).toBe('Authentication failed.');
  });
});

test('a key that a key-only server does not know is named as the cause', async () => {
  const { machine, generateAppKey, startAndTrust } = await onLan();
  await addUser(machine);
  await startTinySsh(machine);

  const result = await resultOf(await startAndTrust({ keyId: (await generateAppKey()).id }));

  expect(result).toMatchObject({
    message: 'Authentication failed.',
    detail: expect.stringContaining('did not accept the key'),
  });
});

test('a server that gains a second type of host key raises no alarm', async () => {
  const { app, machine, startAndTrust } = await onLan();
  const { password } = await addUser(machine);
  const rsa = await generateKey('rsa');
  const server = await startOpenSsh(machine, { hostKeys: [rsa] });
  const first = await startAndTrust({ password });
  await whoAmI(first);

  await server.restart({ hostKeys: [await generateKey('ed25519'), rsa] });

  expect(await whoAmI(app.logins.start(first.host.id))).toBe('demo');
});

describe('seen from the server', () => {
  const OTHER_KEY = { algorithm: 'ssh-ed25519', fingerprint: 'SHA256:other' };

  test.each([
    ['an unknown', undefined, 'hostKeyUnknown'],
    ['a changed', OTHER_KEY, 'hostKeyChanged'],
  ])('no login request follows %s host key', async (_name, trustedKey, question) => {
    const { machine, start } = await onLan();
    const { password } = await addUser(machine);
    const server = await startOpenSsh(machine, { options: { LogLevel: 'DEBUG1' } });
    const login = await start({ password, trustedKey });

    const { answer: trust } = await nextQuestion(login, question);
    await waitUntil('the server has seen the connection end', () =>
      /do_cleanup/.test(server.log()),
    );

    expect(server.log()).not.toContain('userauth-request');
    trust(true);
    await waitUntil('the same log shows a request', () => /userauth-request/.test(server.log()));
  });

  test('not one packet follows a cancelled biometric prompt', async () => {
    const { lan, machine, platform, start } = await onLan();
    const sent = await lan.phone.countSent(`ip daddr ${machine.ip}`);
    platform.secrets.userUnlocks = false;

    await resultOf(await start({ password: 'unsent' }));

    expect(await sent()).toBe(0);
  });
});

describe('a server with only old algorithms', () => {
  async function withOldServer() {
    const setup = await onLan();
    const { password } = await addUser(setup.machine);
    const server = await startOpenSsh(setup.machine, {
      hostKeys: [await generateKey('rsa')],
      options: {
        HostKeyAlgorithms: 'ssh-rsa',
        KexAlgorithms: 'diffie-hellman-group14-sha1',
        Ciphers: 'aes128-cbc',
        MACs: 'hmac-sha1',
      },
    });
    return { ...setup, server, login: await setup.start({ password }) };
  }

  async function allowAndTrust(login) {
    await answer(login, 'oldAlgorithms', true);
    await answer(login, 'hostKeyUnknown', true);
    return whoAmI(login);
  }

  test('is refused with the names of what it offers', async () => {
    const { login } = await withOldServer();

    await answer(login, 'oldAlgorithms', false);

    expect((await login.result).detail).toContain('diffie-hellman-group14-sha1');
  });

  test('lets the user in once they allow those', async () => {
    const { login } = await withOldServer();

    expect(await allowAndTrust(login)).toBe('demo');
  });

  test('is allowed for one saved host only', async () => {
    const { app, login, start } = await withOldServer();
    await allowAndTrust(login);

    expect(await whoAmI(app.logins.start(login.host.id))).toBe('demo');
    await nextQuestion(await start(), 'oldAlgorithms');
  });

  test('gets modern ones as soon as it has them', async () => {
    const { app, login, server } = await withOldServer();
    await allowAndTrust(login);
    const upgraded = await server.restart({
      options: {
        HostKeyAlgorithms: '^ssh-rsa',
        KexAlgorithms: '^diffie-hellman-group14-sha1',
        Ciphers: '^aes128-cbc',
        LogLevel: 'DEBUG1',
      },
    });

    await whoAmI(app.logins.start(login.host.id));

    const agreed = upgraded
      .log()
      .match(/kex: .*/g)
      .join('\n');
    expect(agreed).not.toMatch(/sha1|cbc|ssh-rsa/);
  });
});
