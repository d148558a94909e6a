import type { Call } from 'lanterm-engine/client/send';

const STOPPED = JSON.stringify({
  error: { kind: 'closed', message: 'The preview has stopped. Start it and reload this page.' },
});

/** A request, or the response that has the same tag. */
export interface EngineMessage {
  tag: number;
  text: string;
}

/** Reaches the engine that the preview's server runs for this page. */
export async function connectEngine(): Promise<Call> {
  const socket = new WebSocket(`ws://${location.host}/engine`);
  const waiting = new Map<number, (response: string) => void>();
  let lastTag = 0;

  socket.onmessage = event => {
    const { tag, text }: EngineMessage = JSON.parse(event.data);
    waiting.get(tag)?.(text);
    waiting.delete(tag);
  };
  socket.onclose = () => waiting.forEach(answer => answer(STOPPED));
  await new Promise(resolve => socket.addEventListener('open', resolve));

  return text =>
    new Promise(resolve => {
      if (socket.readyState !== WebSocket.OPEN) return resolve(STOPPED);
      waiting.set(++lastTag, resolve);
      socket.send(JSON.stringify({ tag: lastTag, text } satisfies EngineMessage));
    });
}
