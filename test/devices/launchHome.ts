import { act } from '@testing-library/react-native';
import { launchApp } from '../launchApp';
import { onScreen, tap } from '../user';
import { Home, homeWith } from './Home';

const SECONDS_FOR_A_SCAN = 5;

class HomeOnScreen extends Home {
  async scan() {
    await tap('Scan');
    await this.wait(SECONDS_FOR_A_SCAN);
  }

  wait(seconds) {
    return act(() => super.wait(seconds));
  }

  connectTo(...interfaces) {
    return act(() => super.connectTo(...interfaces));
  }
}

/** The whole app on a fake network of these hosts. The options are those of `launchApp`. */
export async function launchHome(hosts, options = {}) {
  return new HomeOnScreen(await launchApp({ ...homeWith(hosts), ...options }));
}

/** What a screen reader says for each device row in front. */
export function deviceRows() {
  return onScreen()
    .queryAllByLabelText(/\d ports? open(,|$)/)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
