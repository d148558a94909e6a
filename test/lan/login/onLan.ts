import { startEngine } from '../../../dev/engine/startEngine';
import { addHost } from '../../addHost';
import { FakeNetworkStatus, HOME_WIFI } from '../../fakes/FakeNetworkStatus';
import { loadApp } from '../../loadApp';
import { answer, resultOf } from '../../login/questions';
import { startLan } from '../harness/startLan';

const running = [];

afterEach(() => Promise.all(running.splice(0).map(each => each.stop())));

/** A Pro user's app with the real engine, on a LAN with one other machine. */
export async function onLan(platformParts = {}) {
  const lan = await startLan();
  const engine = startEngine();
  running.push(engine, lan);
  const machine = await lan.addHost({ ip: '192.168.1.10' });
  const wifi = { ...HOME_WIFI, name: lan.phone.interfaceName, dnsServers: [] };
  const { app, platform } = await loadApp({
    pro: true,
    engine: engine.engine,
    networkStatus: new FakeNetworkStatus([wifi]),
    ...platformParts,
  });

  const save = fields => addHost(app, { host: machine.ip, ...fields });
  const start = async (fields = {}) => app.logins.start(await save(fields));

  async function startAndTrust(fields = {}) {
    const login = await start(fields);
    await answer(login, 'hostKeyUnknown', true);
    return login;
  }

  const generateAppKey = async () => (await app.hosts.keys.generate()).value;
  return { lan, machine, app, platform, save, start, startAndTrust, generateAppKey };
}

/** Whom the server takes the user for, once the login is over. */
export async function whoAmI(login) {
  const result = await resultOf(login);
  expect(result).toEqual({ kind: 'loggedIn', connection: expect.anything() });
  return (await result.connection.exec('whoami', { timeoutMs: 60_000 })).stdout.trim();
}
