import { oneLine } from '../net/networkText';
import type { Platform } from '../platform/Platform';

type Dependencies = Pick<Platform, 'clipboard' | 'dialogs' | 'links'>;

const MAX_SHOWN_LENGTH = 300;
/** In `https://bank.example@other.example`, it passes for the host. */
const USER_NAME = /^(https?:[/\\]+)[^/\\?#]*@/i;

/** A server can put any address behind any text, so the user sees the address first. */
export async function openLink(url: string, deps: Dependencies): Promise<void> {
  if (!/^https?:\/\//i.test(url)) return;
  const { clipboard, dialogs, links } = deps;
  const message = oneLine(url.replace(USER_NAME, '$1'), MAX_SHOWN_LENGTH);
  if (!(await dialogs.confirm({ title: 'Open this link?', message, action: 'Open' }))) return;
  try {
    await links.open(url);
  } catch {
    const title = 'No app could open this link.';
    if (await dialogs.confirm({ title, message, action: 'Copy' })) clipboard.write(url);
  }
}
