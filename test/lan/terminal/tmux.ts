import { waitUntil } from '../harness/waitUntil';

/** With no status line, tmux's one pane is the whole screen. */
const START_TMUX = 'tmux -u -S ~/tmux new -As main \\; set status off \\; set mouse on';

/** The shell in tmux has a prompt of its own, so that a test does not type into the one outside. */
export const IN_TMUX = {
  host: { startCommand: `PROMPT_COMMAND="PS1='tmux:\\w$ '" ${START_TMUX}` },
  prompt: 'tmux:~$',
};

export function tmux({ machine, user }, ...args) {
  return machine.run('tmux', '-u', '-S', `${user.home}/tmux`, ...args);
}

/** Waits until the page's rows are those that tmux says it shows, and gives them. */
export async function rowsOnceEqualToTmux(world) {
  let ours;
  let theirs;
  await waitUntil("the rows equal tmux's", async () => {
    ours = await world.page.rows();
    theirs = (await tmux(world, 'capture-pane', '-p')).split('\n').slice(0, -1);
    return ours.join('\n') === theirs.join('\n');
  }).finally(() => expect(ours).toEqual(theirs));
  return ours;
}
