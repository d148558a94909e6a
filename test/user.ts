import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { VISIBLE_SCREEN_TEST_ID } from 'react-native-navigation/Mock';

/** Queries on the screen in front. Hidden tabs stay mounted, so `screen` would find theirs too. */
export function onScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

/** Waits until the screen in front shows `text`. */
export function see(text) {
  return waitFor(() => onScreen().getAllByText(text)[0]);
}

function press(element) {
  return act(async () => void fireEvent.press(element));
}

/** Waits for the enabled control with this label, and taps it. */
export async function tap(label) {
  const control = await waitFor(() => {
    const found = onScreen().getByLabelText(label);
    expect(found).toBeEnabled();
    return found;
  });
  await press(control);
}

export async function fill(label, text) {
  const field = await waitFor(() => onScreen().getByLabelText(label));
  await act(async () => void fireEvent.changeText(field, text));
}

/** Taps a button of the native top bar: 'Settings', 'Close' or 'Back'. */
export function tapBarButton(name) {
  return press(onScreen().getByTestId(name));
}

export function openTab(name) {
  return press(onScreen().getByTestId(`${name}Tab`));
}
