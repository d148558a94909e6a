import { launchHome } from '../devices/launchHome';
import { onScreen, openTab, tap } from '../user';

/** The whole app on a fake network of these hosts, with the tool of that title open. */
export async function launchTool(title, hosts = {}, options = {}) {
  const home = await launchHome(hosts, options);
  await openTab('Tools');
  await tap(new RegExp(`^${title},`));
  return home;
}

/** What a screen reader says for each port row in front, from the top down. */
export function portRows() {
  return onScreen()
    .queryAllByLabelText(/^Port \d/)
    .sort((a, b) => topOf(a) - topOf(b))
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** The list reuses its cells, so only their positions tell their order. */
function topOf(element) {
  return element.props.style?.top ?? topOf(element.parent);
}
