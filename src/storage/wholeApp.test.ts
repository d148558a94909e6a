import { addHost } from '../../test/addHost';
import { PI } from '../../test/devices/hosts';
import { restart, scannedHome } from '../../test/devices/loadHome';
import { FakeNetworkStatus, HOME_WIFI } from '../../test/fakes/FakeNetworkStatus';
import { withEngine } from '../../test/login/withEngine';

const IP = '192.168.1.20';
const OTHER_IP = '192.168.1.21';
const SMALL_WIFI = { ...HOME_WIFI, ipv4: { ...HOME_WIFI.ipv4, prefixLength: 28 } };
const DAMAGED = '{"version":1,"da';

/** Every kind of record that a well-used app holds between scans. */
const KINDS =
  'devices entitlement events hosts keys lastScans networks scans settings snapshots'.split(' ');

const realEngine = withEngine();

async function wellUsedHome() {
  const networkStatus = new FakeNetworkStatus([SMALL_WIFI]);
  const home = await scannedHome({ [IP]: PI }, { pro: true, networkStatus });
  home.engine.keyGenerate = () => realEngine().keyGenerate();
  await home.app.settings.update({ onboarded: true });
  await home.rename(IP, 'Lab Pi');
  await home.app.hosts.keys.generate();
  await addHost(home.app, { password: 'hunter2' });
  return home;
}

/** Changes a record of every kind, and carries on past whatever is refused. */
async function changeEverything(home) {
  const { hosts, settings } = home.app;
  const [host] = hosts.saved.all;
  home.move(IP, OTHER_IP);
  await home.scan();
  await hosts.keys.generate();
  await hosts.saved.save({ ...host, password: 'correct horse' }, host.id);
  await settings.update({ monitorIntervalSec: 30 });
  home.platform.purchases.grantPro();
  await home.wait(0);
}

async function readEverything(home) {
  await home.devices.activity.read();
  for (const { id } of await home.scans()) await home.history.open(id);
}

function problemsOf(home) {
  return home.app.records.problems.messages.join('\n');
}

function recordCount({ storage }) {
  return Object.values(storage.everything()).flatMap(Object.keys).length;
}

function keychainOf({ platform }) {
  return JSON.stringify([...platform.secrets.items]);
}

test('the kinds of record are all listed here', async () => {
  const home = await wellUsedHome();

  expect(Object.keys(home.storage.everything()).sort()).toEqual(KINDS);
});

test('whichever write is the last, the app opens with all that it had before', async () => {
  let diedEarly = true;
  for (let writes = 0; diedEarly; writes++) {
    const home = await wellUsedHome();
    home.storage.writesLeft = writes;
    await changeEverything(home);
    diedEarly = problemsOf(home) !== '';

    const restarted = await restart(home);
    await readEverything(restarted);

    const { hosts, pro } = restarted.app;
    expect(problemsOf(restarted)).toBe('');
    expect(restarted.listed).toMatchObject([{ customName: 'Lab Pi' }]);
    expect(restarted.history.scans.at(-1).status).toBe('completed');
    expect(keychainOf(restarted)).toContain(hosts.saved.all[0].passwordId);
    expect(keychainOf(restarted)).toContain(hosts.keys.all[0].id);
    expect(pro.entitlement.isPro).toBe(true);
  }
});

test.each(['devices', 'scan history', 'saved hosts', 'SSH keys', 'settings', 'purchase details'])(
  'on a full disk the user is told that their %s were not saved',
  async label => {
    const home = await wellUsedHome();
    home.storage.writesLeft = 0;

    await changeEverything(home);

    expect(problemsOf(home)).toMatch(`your ${label} could not be saved. Free some space`);
  },
);

describe.each(KINDS)('one damaged record among the %s', kind => {
  async function restartWithDamage(home) {
    const [key] = Object.keys(home.storage.contents(kind));
    await home.storage.open(kind).setMany({ [key]: DAMAGED });
    const restarted = await restart(home);
    await readEverything(restarted);
    return restarted;
  }

  test('is set aside, and the user is told', async () => {
    const restarted = await restartWithDamage(await wellUsedHome());

    expect(Object.values(restarted.storage.contents(kind))).toContain(DAMAGED);
    expect(problemsOf(restarted)).toMatch(/^Part of your .* is damaged and has been set aside.$/);
  });

  test('costs no other record or secret', async () => {
    const home = await wellUsedHome();
    const before = { records: recordCount(home), keychain: keychainOf(home) };

    await restartWithDamage(home);

    expect(recordCount(home)).toBeGreaterThanOrEqual(before.records);
    expect(keychainOf(home)).toBe(before.keychain);
  });
});
