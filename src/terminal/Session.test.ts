import { setImmediate as nextTurn } from 'node:timers/promises';
import { addHost } from '../../test/addHost';
import { EngineError } from 'lanterm-engine/client/EngineError';
import { when } from 'mobx';
import { FakeClock } from '../../test/fakes/FakeClock';
import { MOBILE_DATA } from '../../test/fakes/FakeNetworkStatus';
import { scriptedLogin } from '../../test/login/scriptedLogin';
import { SILENCE } from '../../test/login/ScriptedServer';
import { onFakeShells } from '../../test/terminal/onFakeShells';

const PHONE_SIZE = { cols: 47, rows: 21 };

test('the shell opens at the size of a page that is slower than the login', async () => {
  const { sessions, server, page, hostId } = await onFakeShells();
  page.measures = false;
  sessions.connect(hostId);
  await nextTurn();

  page.say({ kind: 'resized', id: sessions.shown.id, size: PHONE_SIZE });
  await when(() => sessions.shown.isLive);

  expect(server.last.options).toEqual(PHONE_SIZE);
});

test('a page that never tells its size does not keep the shell shut', async () => {
  const clock = new FakeClock();
  const { sessions, page, hostId } = await onFakeShells({ clock });
  page.measures = false;

  sessions.connect(hostId);
  await clock.advance(3000);

  expect(sessions.shown.isLive).toBe(true);
});

test('the server hears of a size once', async () => {
  const { server, page, open } = await onFakeShells();
  const { id } = await open();

  page.say({ kind: 'resized', id, size: PHONE_SIZE });
  page.say({ kind: 'resized', id, size: PHONE_SIZE });

  expect(server.last.sizes).toEqual([PHONE_SIZE]);
});

test('a size that arrives while the shell is opening reaches the server', async () => {
  const { sessions, server, page, open } = await onFakeShells();
  server.grantShell = async () => {
    page.say({ kind: 'resized', id: sessions.shown.id, size: PHONE_SIZE });
  };

  await open();

  expect(server.last.sizes).toEqual([PHONE_SIZE]);
});

test('a link lost as the shell opens is not blamed on the account', async () => {
  const { sessions, server, hostId } = await onFakeShells();
  server.grantShell = () => Promise.reject(new EngineError('connectionLost'));

  sessions.connect(hostId);
  await when(() => sessions.shown.ended !== undefined);

  expect(sessions.shown.ended.message).toBe('Connection lost.');
});

test('a server that gives no shell in ten seconds fails the session', async () => {
  const clock = new FakeClock();
  const { sessions, server, hostId } = await onFakeShells({ clock });
  server.grantShell = () => new Promise(() => undefined);

  sessions.connect(hostId);
  await clock.advance(10_000);

  expect(sessions.shown.state.message).toBe('The server gave no terminal.');
  expect(server.last.closed).toBe(true);
});

test.each([
  [{ kind: 'exited', status: 127 }, 'The shell exited with status 127.'],
  [{ kind: 'exited', signal: 'KILL' }, 'The shell was stopped by signal KILL.'],
  [{ kind: 'disconnected', message: 'Idle\r\ntoo long' }, 'Idle too long'],
])('a session that ends with %j says why', async (reason, detail) => {
  const { server, open } = await onFakeShells();
  const session = await open();

  server.last.end(reason);
  await nextTurn();

  expect(session.state).toMatchObject({ kind: 'disconnected', detail });
});

test('a connection that has ended by itself is closed', async () => {
  const { server, open } = await onFakeShells();
  await open();

  server.last.end();
  await nextTurn();

  expect(server.last.closed).toBe(true);
});

describe('the check that a server is still there', () => {
  async function stateAfter(prepare, { answered }) {
    const world = await onFakeShells();
    const session = await world.open();
    prepare(world);
    await nextTurn();
    world.server.last.answerCheck(answered);
    await nextTurn();
    return session.state.kind;
  }

  const returnToApp = ({ platform }) => platform.appState.set('active');

  test('ends a silent session on return to the app', async () => {
    expect(await stateAfter(returnToApp, { answered: false })).toBe('disconnected');
  });

  test('ends a silent session after a change of network', async () => {
    const leaveWifi = ({ platform }) => platform.networkStatus.changeTo([MOBILE_DATA]);

    expect(await stateAfter(leaveWifi, { answered: false })).toBe('disconnected');
  });

  test('keeps a session that answers', async () => {
    expect(await stateAfter(returnToApp, { answered: true })).toBe('connected');
  });

  test('takes output for an answer', async () => {
    const printMeanwhile = world => {
      returnToApp(world);
      world.server.last.print('still here');
    };

    expect(await stateAfter(printMeanwhile, { answered: false })).toBe('connected');
  });

  test('counts for nothing if the app leaves again meanwhile', async () => {
    const leaveMeanwhile = world => {
      returnToApp(world);
      world.platform.appState.set('background');
    };

    expect(await stateAfter(leaveMeanwhile, { answered: false })).toBe('connected');
  });
});

describe('a session that has dropped', () => {
  async function dropped() {
    const world = await onFakeShells();
    const session = await world.open();
    world.server.last.end();
    await nextTurn();
    return { ...world, session };
  }

  test('sends no input, neither now nor after Reconnect', async () => {
    const { page, server, session } = await dropped();

    page.say({ kind: 'input', id: session.id, data: btoa('reboot\r') });
    session.reconnect();
    await nextTurn();

    expect(server.connections.map(connection => connection.written)).toEqual([[], []]);
  });

  test('still offers Reconnect after a cancelled unlock', async () => {
    const { platform, session } = await dropped();
    platform.secrets.userUnlocks = false;

    session.reconnect();
    await nextTurn();

    expect(session.state.kind).toBe('disconnected');
  });

  test('is left alone when another host is connected', async () => {
    const { app, session, sessions } = await dropped();

    sessions.connect(await addHost(app));

    expect(sessions.shown).not.toBe(session);
  });
});

test('closing a session ends its login at once', async () => {
  const { app, hostId, server } = await scriptedLogin([SILENCE]);
  const { sessions } = app.terminal;
  sessions.connect(hostId);
  await nextTurn();

  sessions.close(sessions.shown);

  expect(server).toMatchObject({ requests: ['none'], connectionsOpen: 0 });
});
