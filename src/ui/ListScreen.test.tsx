import { render, screen } from '@testing-library/react-native';
import { ListScreen } from './ListScreen';
import { ScreenContext } from './ScreenContext';
import { Text } from './Text';

function list(items) {
  return (
    <ScreenContext value={{}}>
      <ListScreen
        header={null}
        items={items}
        keyOf={String}
        renderItem={item => <Text>row {item}</Text>}
      />
    </ScreenContext>
  );
}

const shownRows = () => screen.getAllByText(/^row/).map(row => row.props.children[1]);

test('rows that arrive between others are each shown once', () => {
  render(list([9]));

  screen.rerender(list([1, 9]));
  screen.rerender(list([1, 3, 5, 9]));

  expect(shownRows().sort()).toEqual([1, 3, 5, 9]);
});

test('a long list mounts only the rows in sight', () => {
  render(list(Array.from({ length: 10_000 }, (_, index) => index)));

  expect(shownRows().length).toBeLessThan(40);
});
