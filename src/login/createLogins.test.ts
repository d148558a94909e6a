import { listenOnLoopback } from '../../dev/demo/listenOnLoopback';
import { startSshServer } from '../../dev/demo/ssh/startSshServer';
import { addHost } from '../../test/addHost';
import { loadApp } from '../../test/loadApp';
import { hostOf } from '../../test/login/hostOf';
import { answer, nextQuestion, resultOf } from '../../test/login/questions';
import { withEngine } from '../../test/login/withEngine';

const engine = withEngine();
let app, platform, server;

beforeEach(async () => {
  server = await startSshServer();
  ({ app, platform } = await loadApp({ pro: true, engine: engine() }));
});
afterEach(() => server.stop());

const saveHost = fields => addHost(app, hostOf(server, fields));
const start = async fields => app.logins.start(await saveHost(fields));

describe('the biometric prompt', () => {
  test('comes once for each connection', async () => {
    const hostId = await saveHost();

    await resultOf(app.logins.start(hostId));
    await resultOf(app.logins.start(hostId));

    expect(platform.secrets.prompts).toEqual(['Connect to Pi', 'Connect to Pi']);
  });

  test('comes for a host with no saved secret too', async () => {
    await nextQuestion(await start({ password: '' }), 'prompts');

    expect(platform.secrets.prompts).toEqual(['Connect to Pi']);
  });

  test('does not come with the lock off', async () => {
    await app.hosts.vault.setLocked(false);

    expect((await resultOf(await start())).kind).toBe('loggedIn');
    expect(platform.secrets.prompts).toEqual([]);
  });

  test('opens no connection when it is cancelled', async () => {
    platform.secrets.userUnlocks = false;

    expect(await resultOf(await start())).toEqual({ kind: 'cancelled' });
    expect(server.connectionsAccepted()).toBe(0);
  });

  test('cannot come on a phone with no passcode, and the login says so', async () => {
    platform.secrets.hasPasscode = false;

    const result = await resultOf(await start({ password: '' }));

    expect(result.message).toBe('This phone has no passcode.');
  });
});

describe('an unknown host key', () => {
  test('is shown before any secret is sent', async () => {
    const question = await nextQuestion(await start({ trustedKey: undefined }), 'hostKeyUnknown');

    expect(question.hostKey.fingerprint).toBe(server.fingerprint());
    expect(server.loginAttempts).toEqual([]);
  });

  test('is asked about only once if the user trusts it', async () => {
    const first = await start({ trustedKey: undefined });
    await answer(first, 'hostKeyUnknown', true);
    await resultOf(first);

    expect((await resultOf(app.logins.start(first.host.id))).kind).toBe('loggedIn');
  });

  test('is not remembered if the user declines it', async () => {
    const login = await start({ trustedKey: undefined });

    await answer(login, 'hostKeyUnknown', false);

    expect(await login.result).toEqual({ kind: 'cancelled' });
    expect(app.hosts.saved.all[0].knownHostKey).toBeUndefined();
  });

  test('that changes while the user is asked raises the alarm', async () => {
    const login = await start({ trustedKey: undefined });
    const question = await nextQuestion(login, 'hostKeyUnknown');

    server.replaceHostKey();
    question.answer(true);

    await nextQuestion(login, 'hostKeyChanged');
    expect(server.loginAttempts).toEqual([]);
  });
});

describe('a changed host key', () => {
  async function startAfterChange() {
    const hostId = await saveHost();
    server.replaceHostKey();
    return app.logins.start(hostId);
  }

  test('blocks the connection, and no secret is sent', async () => {
    const login = await startAfterChange();

    await answer(login, 'hostKeyChanged', false);

    expect((await login.result).message).toBe('Connection blocked.');
    expect(server.loginAttempts).toEqual([]);
    expect(app.hosts.saved.all[0].knownHostKey).not.toBe(server.fingerprint());
  });

  test('is trusted once the user replaces the old one', async () => {
    const login = await startAfterChange();

    await answer(login, 'hostKeyChanged', true);

    expect((await resultOf(login)).kind).toBe('loggedIn');
    expect(app.hosts.saved.all[0].knownHostKey).toBe(server.fingerprint());
  });
});

test('a wrong password fails the authentication, in words that do not hold it', async () => {
  const login = await start({ password: 'not-the-one' });

  await answer(login, 'prompts', undefined);

  expect((await login.result).message).toBe('Authentication failed.');
  expect(JSON.stringify(await login.result)).not.toContain('not-the-one');
});

test('a server that is not SSH is named as such', async () => {
  const web = await listenOnLoopback(socket => socket.resume().end('HTTP/1.1 400 Bad\r\n\r\n'));

  const result = await resultOf(await start({ port: web.port }));
  await web.stop();

  expect(result.message).toBe('Not an SSH server.');
});

test('a host whose key was deleted says so, and opens no connection', async () => {
  const key = (await app.hosts.keys.generate()).value;
  const hostId = await saveHost({ keyId: key.id });
  await app.hosts.keys.remove(key, async () => true);

  const result = await resultOf(app.logins.start(hostId));

  expect(result.message).toBe('The key is not on this phone.');
  expect(server.connectionsAccepted()).toBe(0);
});

test('after a lapse a login is refused', async () => {
  const hostId = await saveHost();
  platform.purchases.lapse();

  expect((await resultOf(app.logins.start(hostId))).message).toBe('SSH is part of Pro.');
  expect(server.connectionsAccepted()).toBe(0);
});
