import { when } from 'mobx';

/** Connects, and gives the session once its shell is open. */
export async function openSession({ terminal }, hostId) {
  terminal.connect(hostId);
  const session = terminal.sessions.shown;
  await when(() => session.state.kind !== 'connecting');
  if (session.state.kind === 'failed') throw new Error(session.state.message);
  return session;
}
