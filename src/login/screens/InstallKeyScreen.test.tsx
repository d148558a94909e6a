import { startSshServer } from '../../../dev/demo/ssh/startSshServer';
import { hostOf } from '../../../test/login/hostOf';
import { launchOnHosts } from '../../../test/login/launchOnHosts';
import { withEngine } from '../../../test/login/withEngine';
import { onScreen, see, tap } from '../../../test/user';

const engine = withEngine();
let server;

beforeEach(async () => {
  server = await startSshServer();
});
afterEach(() => server.stop());

async function install(hostFields = {}) {
  await launchOnHosts([hostOf(server, hostFields)], { engine: engine() });
  await tap('Edit Pi');
  await tap(/^Install a key/);
  await tap('Generate a key');
  await tap('Install key');
}

test('after an install the editor shows the host with its key', async () => {
  await install();
  await see('The key works.');

  await tap('Done');

  expect(onScreen().getByLabelText('With a key')).toBeChecked();
  expect(server.loginAttempts).toMatchObject([
    { method: 'password', accepted: true },
    { method: 'publickey', accepted: true },
  ]);
});

test('an install that fails says why, and can be tried again', async () => {
  await install({ password: 'wrong' });
  await see('Authentication failed.');

  await tap('Cancel');

  expect(await see('Authentication failed.')).toBeVisible();
  expect(onScreen().getByLabelText('Install key')).toBeEnabled();
});
