/** Whether one change to a field put in more than the one character that a keystroke does. */
export function isPasted(before: string, after: string): boolean {
  let same = 0;
  while (same < before.length && before[same] === after[same]) same++;
  return !before.slice(same).endsWith(after.slice(same + 1));
}
