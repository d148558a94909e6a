import { startEngine } from '../../dev/engine/startEngine';

/** Runs the real engine for the tests of one file, and gives a function that returns it. */
export function withEngine() {
  let running;
  beforeAll(() => void (running = startEngine()));
  afterAll(async () => {
    // Lets the app that has just quit finish closing its connections.
    await running.engine.reset();
    await running.stop();
  });
  return () => running.engine;
}
