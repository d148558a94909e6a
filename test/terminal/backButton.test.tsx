import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { launchOnHosts } from '../login/launchOnHosts';
import { onScreen, see, tap } from '../user';
import { FakeShells } from './FakeShells';

const handlers = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});
afterEach(() => jest.restoreAllMocks());

/** Answers whether the app took the press. If not, Android leaves the app. */
const pressBack = () => act(async () => [...handlers].some(handler => handler()));

async function inTerminalOnAndroid() {
  const server = new FakeShells();
  await launchOnHosts([{ label: 'nas' }], { engine: server });
  jest.replaceProperty(Platform, 'OS', 'android');
  await tap(/^nas, demo@/);
  await onScreen().findByRole('tab', { name: 'nas session, Connected', selected: true });
  return server;
}

test("Android's back button leads from the terminal to the hosts, and keeps the session", async () => {
  const server = await inTerminalOnAndroid();

  expect(await pressBack()).toBe(true);

  await see('Add host');
  expect(server.last.closed).toBe(false);
});

test('a second press is left to Android', async () => {
  await inTerminalOnAndroid();
  await pressBack();

  expect(await pressBack()).toBe(false);
});
