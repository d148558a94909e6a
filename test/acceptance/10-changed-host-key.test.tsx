import { waitFor } from '@testing-library/react-native';
import { startSshServer } from '../../dev/demo/ssh/startSshServer';
import { DARK } from '../../src/ui/colors';
import { launchOnHosts } from '../login/launchOnHosts';
import { withEngine } from '../login/withEngine';
import { fill, see, tap } from '../user';

const engine = withEngine();
let server;

beforeAll(async () => {
  server = await startSshServer();
});

afterAll(() => server.stop());

test('a changed host key gives a red warning, and the connection is blocked', async () => {
  const { platform } = await launchOnHosts([], { engine: engine() });
  await tap('Add host');
  await fill('Host', `${server.username}@127.0.0.1:${server.port}`);
  await tap('With a key');
  await tap('Generate a key');
  await tap('Copy public key');
  server.authoriseKey(platform.clipboard.text);
  await tap('Save and connect');
  await tap('Trust and connect');
  await waitFor(() => expect(server.loginAttempts).toMatchObject([{ accepted: true }]));

  server.replaceHostKey();
  server.dropConnections();
  await tap('Reconnect');

  expect(await see('The host key has changed.')).toHaveStyle({ color: DARK.danger });
  await tap('Keep it blocked');
  expect(await see('Connection blocked.')).toBeVisible();
  expect(server.loginAttempts).toHaveLength(1);
});
