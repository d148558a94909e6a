import { addHost } from '../addHost';
import { FakeClock } from '../fakes/FakeClock';
import { loadApp } from '../loadApp';
import { HOST_KEY, ScriptedServer } from './ScriptedServer';

/** An app on a fake clock, with one trusted host whose server gives these replies. */
export async function scriptedLogin(replies = undefined, hostFields = {}) {
  const clock = new FakeClock();
  const server = new ScriptedServer(clock, replies);
  const { app, platform } = await loadApp({ pro: true, clock, engine: server });
  const hostId = await addHost(app, { password: 'saved', trustedKey: HOST_KEY, ...hostFields });
  return { app, platform, clock, server, hostId, start: () => app.logins.start(hostId) };
}
