import { setImmediate as nextTurn } from 'node:timers/promises';
import { when } from 'mobx';
import { editHost } from '../../test/editHost';
import { onFakeShells } from '../../test/terminal/onFakeShells';

async function withEightOpen() {
  const world = await onFakeShells();
  for (let count = 0; count < 8; count++) await world.open();
  return world;
}

test('sessions to one host have numbered titles', async () => {
  const { sessions, open } = await onFakeShells();

  await open();
  await open();

  expect(sessions.all.map(session => session.title)).toEqual(['nas', 'nas (2)']);
});

test('a session whose host was deleted offers no second one', async () => {
  const { app, sessions, open, hostId } = await onFakeShells();
  await open();
  const offeredBefore = sessions.mayOpenAnother;

  await app.hosts.saved.remove(app.hosts.saved.find(hostId));

  expect([offeredBefore, sessions.mayOpenAnother]).toEqual([true, false]);
});

test('a ninth session waits, and opens no connection', async () => {
  const { sessions, server, hostId } = await withEightOpen();

  sessions.connect(hostId);
  await nextTurn();

  expect(sessions.waitingHost.id).toBe(hostId);
  expect(server.connections).toHaveLength(8);
});

test('a double tap on a host opens one session', async () => {
  const { sessions, hostId } = await onFakeShells();

  sessions.connect(hostId);
  sessions.connect(hostId);

  expect(sessions.all).toHaveLength(1);
});

test('a host whose session has dropped is reconnected in that session', async () => {
  const { server, open } = await onFakeShells();
  const dropped = await open();
  server.last.end();
  await when(() => !dropped.isLive);

  expect(await open()).toBe(dropped);
});

test('closing the session in front shows its neighbour', async () => {
  const { sessions, open } = await onFakeShells();
  const first = await open();

  sessions.close(await open());

  expect(sessions.shown).toBe(first);
});

test('closing a session ends its connection and frees its terminal', async () => {
  const { sessions, server, page, open } = await onFakeShells();
  const session = await open();

  sessions.close(session);

  expect(server.last.closed).toBe(true);
  expect(page.got('close')).toMatchObject([{ id: session.id }]);
});

test('a session that is closed at any moment of its start leaves no connection', async () => {
  const { sessions, server, hostId } = await onFakeShells();

  for (let steps = 0, wasLive = false; !wasLive; steps++) {
    sessions.connect(hostId);
    for (let step = 0; step < steps; step++) await Promise.resolve();
    wasLive = sessions.shown.isLive;
    sessions.close(sessions.shown);
    await nextTurn();
  }

  expect(server.connections.filter(connection => !connection.closed)).toEqual([]);
});

test('a cancelled biometric prompt leaves no session', async () => {
  const { sessions, platform, hostId } = await onFakeShells({ host: { password: 'secret' } });
  platform.secrets.userUnlocks = false;

  sessions.connect(hostId);
  await nextTurn();

  expect(sessions.all).toEqual([]);
});

test('open sessions close when Pro lapses', async () => {
  const { sessions, platform, server, open } = await onFakeShells();
  await open();

  platform.purchases.lapse();

  expect(sessions.all).toEqual([]);
  expect(server.last.closed).toBe(true);
});

test('a free user cannot open a session', async () => {
  const { sessions, platform, hostId } = await onFakeShells();
  platform.purchases.lapse();

  sessions.connect(hostId);

  expect(sessions.all).toEqual([]);
});

test('clearing all data closes every session, and opens none that was waiting', async () => {
  const { app, sessions, server, hostId } = await withEightOpen();
  sessions.connect(hostId);

  await app.clearAllData();

  expect(sessions.all).toEqual([]);
  expect(server.connections.map(connection => connection.closed)).toEqual(Array(8).fill(true));
});

test('a host that is edited during its login is connected at its new address', async () => {
  const { app, sessions, server, hostId } = await onFakeShells();
  const connect = jest
    .spyOn(server, 'sshConnect')
    .mockReturnValueOnce(new Promise(() => undefined));
  sessions.connect(hostId);
  await nextTurn();

  await editHost(app, hostId, { host: '192.0.2.99' });
  sessions.connect(hostId);
  await nextTurn();

  expect(connect).toHaveBeenLastCalledWith(expect.objectContaining({ ip: '192.0.2.99' }));
  expect(sessions.all.map(session => session.isLive)).toEqual([true]);
});

test('correcting a password during its login and connecting again takes one unlock', async () => {
  const { app, platform, sessions, server, hostId } = await onFakeShells();
  jest.spyOn(server, 'sshConnect').mockReturnValueOnce(new Promise(() => undefined));
  sessions.connect(hostId);
  await nextTurn();
  platform.secrets.prompts = [];

  await app.hosts.vault.withOneUnlock(async () => {
    await editHost(app, hostId, { password: 'right' });
    sessions.connect(hostId);
  });
  await when(() => sessions.shown.isLive);

  expect(platform.secrets.prompts).toEqual(['Save nas']);
});

test('a login that an edit has ended does not fail the one that follows it', async () => {
  const { app, sessions, server, hostId } = await onFakeShells();
  jest.spyOn(server, 'sshConnect').mockReturnValue(new Promise(() => undefined));
  sessions.connect(hostId);
  await nextTurn();

  await editHost(app, hostId, { host: '192.0.2.99' });
  sessions.connect(hostId);
  await nextTurn();

  expect(sessions.shown.state.kind).toBe('connecting');
});

test('giving up a login does not drop the user into another session', async () => {
  const { platform, sessions, hostId, open } = await onFakeShells();
  await open();
  platform.secrets.userUnlocks = false;

  sessions.connect(hostId);
  await nextTurn();

  expect(sessions.shown).toBeUndefined();
});
