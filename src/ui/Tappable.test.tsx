import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

const tap = () => act(async () => void fireEvent.press(screen.getByLabelText('Export')));

test('a second tap does nothing while the first is at work', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Tappable label="Export" onPress={onPress} />);

  await tap();
  await tap();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a tap works again once the first has finished', async () => {
  const onPress = jest.fn(async () => undefined);
  render(<Tappable label="Export" onPress={onPress} />);

  await tap();
  await tap();

  expect(onPress).toHaveBeenCalledTimes(2);
});
