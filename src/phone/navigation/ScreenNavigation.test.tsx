import { act } from '@testing-library/react-native';
import { Navigation } from 'react-native-navigation';
import { launchApp } from '../../../test/launchApp';
import { ScreenNavigation } from './ScreenNavigation';

/** The commands that reach the native side when the Devices screen makes a move twice at once. */
async function commandsOfDoubleTap(move) {
  await launchApp();
  const commands = [];
  const subscription = Navigation.events().registerCommandListener(name => commands.push(name));
  const navigation = new ScreenNavigation('Devices', 'Devices', new Map());
  await act(async () => {
    move(navigation);
    move(navigation);
  });
  subscription.remove();
  return commands;
}

test('a double tap opens one screen', async () => {
  const commands = await commandsOfDoubleTap(navigation => navigation.open('Settings', {}));

  expect(commands).toEqual(['push']);
});

test('a double tap closes one screen', async () => {
  const commands = await commandsOfDoubleTap(navigation => navigation.close());

  expect(commands).toEqual(['pop']);
});
