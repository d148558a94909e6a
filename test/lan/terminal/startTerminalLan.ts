import { startEngine } from '../../../dev/engine/startEngine';
import { createApp } from '../../../src/app/createApp';
import { fakePlatform } from '../../fakes/fakePlatform';
import { addHost } from '../../addHost';
import { openSession } from '../../terminal/openSession';
import { showInChromium } from '../../terminal/showInChromium';
import { addUser } from '../harness/ssh/addUser';
import { generateKey } from '../harness/ssh/generateKey';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { startLan } from '../harness/startLan';

export const PROMPT = ':~$';

export type TerminalLan = Awaited<ReturnType<typeof startTerminalLan>>;

/** A Pro user's app with the real engine and the real page, and one SSH server that it trusts. */
export async function startTerminalLan(browser, options = {}) {
  const { startServer = startOpenSsh, host = {}, prompt = PROMPT, delay } = options;
  const lan = await startLan();
  const engine = startEngine();
  const platform = fakePlatform({ engine: engine.engine });
  const app = createApp(platform);
  await app.load();
  platform.purchases.grantPro();

  const appKey = (await app.hosts.keys.generate()).value;
  const peerKey = await generateKey();
  const machine = await lan.addHost({ ip: '192.168.1.10', delay });
  const user = await addUser(machine, { authorizedKeys: [appKey.publicKey, peerKey.publicKey] });
  const server = await startServer(machine);
  const trustedKey = { algorithm: 'ssh-ed25519', fingerprint: server.fingerprint };
  const hostId = await addHost(app, { host: machine.ip, keyId: appKey.id, trustedKey, ...host });
  const page = await showInChromium(app, browser);

  async function openShell() {
    const session = await openSession(app, hostId);
    await page.see(prompt);
    return session;
  }

  async function stop() {
    app.dispose();
    await Promise.all([page.close(), engine.stop(), lan.stop()]);
  }

  return {
    lan,
    engine,
    platform,
    app,
    machine,
    user,
    server,
    peerKey,
    hostId,
    page,
    openShell,
    stop,
  };
}
