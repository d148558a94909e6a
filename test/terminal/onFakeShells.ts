import { addHost } from '../addHost';
import { FakePage } from '../fakes/FakePage';
import { loadApp } from '../loadApp';
import { FakeShells } from './FakeShells';
import { openSession } from './openSession';

/** A Pro user's stores with one saved host, between a fake server and a fake page. */
export async function onFakeShells({ host = {}, ...parts } = {}) {
  const server = new FakeShells();
  const { app, platform } = await loadApp({ pro: true, engine: server, ...parts });
  const hostId = await addHost(app, { label: 'nas', ...host });
  const page = new FakePage();
  const loadPage = () => page.load({ onMessage: text => app.terminal.bridge.receive(text) });
  app.terminal.page.attach(page);
  await loadPage();
  const open = () => openSession(app, hostId);
  return { app, platform, sessions: app.terminal.sessions, server, page, hostId, open, loadPage };
}
