import { startEngine } from '../../dev/engine/startEngine';

/** Runs the real engine for the tests of one file, and gives a function that returns it. */
export function withEngine() {
  let running;
  beforeAll(() => void (running = startEngine()));
  afterAll(() => running.stop());
  return () => running.engine;
}
