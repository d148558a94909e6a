import type { Call } from 'lanterm-engine/client/send';
import type { WebSocket } from 'ws';
import { startEngine } from '../../engine/startEngine';
import type { EngineMessage } from '../connectEngine';

/** Each page is a phone with an engine of its own, whose connections end with the page. */
export function serveEngine(socket: WebSocket, confine: (call: Call) => Call): void {
  const engine = startEngine();
  const call = confine(engine.call);

  async function answer(message: string): Promise<void> {
    const { tag, text }: EngineMessage = JSON.parse(message);
    socket.send(JSON.stringify({ tag, text: await call(text) } satisfies EngineMessage));
  }

  socket.on('message', message => answer(String(message)).catch(() => socket.terminate()));
  socket.on('error', () => socket.terminate());
  socket.on('close', () => engine.stop());
}
