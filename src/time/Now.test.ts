import { FakeAppState } from '../../test/fakes/FakeAppState';
import { FakeClock } from '../../test/fakes/FakeClock';
import { Now } from './Now';

test('the time follows the clock while the app stays open', async () => {
  const clock = new FakeClock();
  const now = new Now(clock, new FakeAppState());

  await clock.advance(60_000);

  expect(now.ms).toBe(clock.now());
});

test('the time catches up at once on a return to the app', () => {
  const clock = new FakeClock();
  const appState = new FakeAppState();
  const now = new Now(clock, appState);

  clock.jumpBy(3_600_000);
  appState.set('active');

  expect(now.ms).toBe(clock.now());
});
