import { act, waitFor } from '@testing-library/react-native';
import { addHost } from '../../../test/addHost';
import { launchApp } from '../../../test/launchApp';
import { FakeShells } from '../../../test/terminal/FakeShells';
import { onScreen, openTab, see, tap } from '../../../test/user';

const HOST_ROW = /^nas, demo@/;
const findTab = name => onScreen().findByRole('tab', { name, selected: true });

async function inTerminal() {
  const server = new FakeShells();
  const { app, platform, terminalView } = await launchApp({ pro: true, engine: server });
  await act(() => addHost(app, { label: 'nas' }));
  await openTab('Hosts');
  await tap(HOST_ROW);
  await findTab('nas session, Connected');
  return { platform, server, page: terminalView.page, id: app.terminal.sessions.shown.id };
}

test('the page stays loaded through a visit to Devices', async () => {
  const { page } = await inTerminal();

  await tap('Back to hosts');
  await openTab('Devices');
  await openTab('Hosts');
  await tap('nas session, Connected');

  await findTab('nas session, Connected');
  expect(page.loads).toBe(1);
});

test('a page whose process was killed is loaded again and given its sessions', async () => {
  const { page, id } = await inTerminal();

  await act(async () => page.kill());

  expect(page.loads).toBe(2);
  await waitFor(() => expect(page.got('open')).toMatchObject([{ id }]));
});

test('a dropped session offers Reconnect', async () => {
  const { server } = await inTerminal();
  await act(async () => server.last.end());
  await see('Connection lost.');

  await tap('Reconnect');

  await findTab('nas session, Connected');
  expect(server.connections).toHaveLength(2);
});

test('a session that fails leads to the host editor', async () => {
  const { server } = await inTerminal();
  server.grantShell = () => Promise.reject(new Error('Refused'));
  await tap('New session on this host');
  await see('The server gave no terminal.');

  await tap('Edit host');

  expect(await see('Save and connect')).toBeOnTheScreen();
});

test('a live session stays open unless the user confirms closing it', async () => {
  const { platform, server } = await inTerminal();
  platform.dialogs.userAgrees = false;

  await tap('Close nas');

  expect(server.last.closed).toBe(false);
});

test('closing the last session leads back to the hosts', async () => {
  await inTerminal();

  await tap('Close nas');

  expect(await see('Add host')).toBeOnTheScreen();
});

test('a ninth session asks the user to close one, and then connects', async () => {
  const { server } = await inTerminal();
  for (let count = 0; count < 8; count++) await tap('New session on this host');
  await see('Close one to connect to nas.');

  await tap('Close nas (3)');

  await findTab('nas (3) session, Connected');
  expect(server.connections.filter(connection => !connection.closed)).toHaveLength(8);
});

test("a server's copy reaches the clipboard only on a tap", async () => {
  const { platform, page, id } = await inTerminal();
  await act(async () => page.say({ kind: 'copyOffered', id, text: 'café\n漢' }));
  expect(platform.clipboard.text).toBe('');

  await tap('Copy');

  expect(platform.clipboard.text).toBe('café\n漢');
});
