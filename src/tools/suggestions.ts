import type { Suggestion } from '../devices/list/DeviceList';
import { tidy } from '../net/typedText';

const MAX_SUGGESTIONS = 20;

/** The known devices that fit what has been typed so far, each with a label of its own. */
export function suggestionsFor(
  typed: string,
  known: Suggestion[],
): { label: string; value: string }[] {
  const wanted = tidy(typed).toLowerCase();
  const fitting = known
    .filter(({ ip, name }) => ip.includes(wanted) || name.toLowerCase().includes(wanted))
    .slice(0, MAX_SUGGESTIONS);
  return fitting.map(({ ip, name }) => {
    const hasNamesake = fitting.some(other => other.name === name && other.ip !== ip);
    return { label: hasNamesake ? `${name} (${ip})` : name, value: ip };
  });
}
