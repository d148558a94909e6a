import { reaction } from 'mobx';
import { FakeClock } from '../../test/fakes/FakeClock';
import { HOME_WIFI } from '../../test/fakes/FakeNetworkStatus';
import { fakePlatform } from '../../test/fakes/fakePlatform';
import { FakePurchases } from '../../test/fakes/FakePurchases';
import { Records } from '../storage/Records';
import { isoDate } from '../time/timeText';
import { EntitlementStore } from './EntitlementStore';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const START = Date.parse('2027-01-07T12:00:00Z');

const LIFETIME = { source: 'lifetime' };
const RENEWING = { source: 'monthly', subscription: 'renewing', expiresAt: isoDate(START + DAY) };
const CANCELLED = { ...RENEWING, subscription: 'ending' };

async function launch(platform) {
  const store = new EntitlementStore({ ...platform, records: new Records(platform.storage) });
  await store.load();
  await platform.clock.advance(0);
  return store;
}

/** The phone's clock can be set. The store's clock only moves as time passes. */
async function userWith(entitlement, { online = true } = {}) {
  const clock = new FakeClock(START);
  const purchases = new FakePurchases(() => START + clock.uptimeMs());
  const platform = fakePlatform({ clock, purchases });
  purchases.record(entitlement);
  let store = await launch(platform);
  purchases.available = online;
  purchases.requests = 0;

  // What a screen that watches `isPro` is told.
  const changes = [];
  reaction(
    () => store.isPro,
    isPro => changes.push({ isPro, after: clock.uptimeMs() }),
  );

  async function restart({ clockMovedBy }) {
    store.dispose();
    clock.jumpBy(clockMovedBy);
    store = await launch(platform);
    return store;
  }

  return { ...platform, store, changes, restart };
}

describe('while the store is unavailable', () => {
  test.each([LIFETIME, RENEWING])('$source holds for seven days and not beyond', async plan => {
    const { clock, changes } = await userWith(plan, { online: false });

    await clock.advance(8 * DAY);

    expect(changes).toEqual([{ isPro: false, after: 7 * DAY }]);
  });

  test('a cancelled subscription gets no grace past its end', async () => {
    const { clock, changes } = await userWith(CANCELLED, { online: false });

    await clock.advance(2 * DAY);

    expect(changes).toEqual([{ isPro: false, after: DAY }]);
  });

  test.each([
    [7 * DAY - 1, true],
    [7 * DAY, false],
  ])('a launch %i ms after the last answer has Pro: %s', async (clockMovedBy, isPro) => {
    const { restart } = await userWith(LIFETIME, { online: false });

    expect((await restart({ clockMovedBy })).isPro).toBe(isPro);
  });

  test('time that the phone slept through counts on return to the foreground', async () => {
    const { store, clock, appState } = await userWith(LIFETIME, { online: false });

    clock.jumpBy(7 * DAY);
    appState.set('active');

    expect(store.isPro).toBe(false);
  });

  test('turning the clock back while the app is open extends nothing', async () => {
    const { clock, changes } = await userWith(LIFETIME, { online: false });

    clock.jumpBy(-365 * DAY);
    await clock.advance(8 * DAY);

    expect(changes).toEqual([{ isPro: false, after: 7 * DAY }]);
  });

  test('days with the app closed still count after the clock was turned back', async () => {
    const { restart } = await userWith(LIFETIME, { online: false });
    await restart({ clockMovedBy: -365 * DAY });

    expect((await restart({ clockMovedBy: 7 * DAY })).isPro).toBe(false);
  });

  test('turning the clock back does not revive Pro that has ended', async () => {
    const { restart } = await userWith(LIFETIME, { online: false });
    await restart({ clockMovedBy: 8 * DAY });

    expect((await restart({ clockMovedBy: -7 * DAY })).isPro).toBe(false);
  });

  test('Pro comes back as soon as the phone is on a network again', async () => {
    const { store, clock, purchases, networkStatus } = await userWith(LIFETIME, { online: false });
    await clock.advance(8 * DAY);

    purchases.available = true;
    networkStatus.changeTo([HOME_WIFI]);

    expect(store.isPro).toBe(true);
  });

  test('Pro comes back within five minutes of the store doing so', async () => {
    const { store, clock, purchases } = await userWith(LIFETIME, { online: false });
    await clock.advance(8 * DAY);

    purchases.available = true;
    await clock.advance(5 * MINUTE);

    expect(store.isPro).toBe(true);
  });

  test.each([
    ['a renewing plan is only paused', RENEWING, true],
    ['a cancelled plan has ended', CANCELLED, false],
  ])('after the days of grace, %s', async (_, plan, isPaused) => {
    const { store, clock } = await userWith(plan, { online: false });

    await clock.advance(8 * DAY);

    expect(store.isUnconfirmed).toBe(isPaused);
  });

  test('a launch does not wait for an answer', async () => {
    const { purchases, restart } = await userWith(LIFETIME);
    purchases.restore = () => new Promise(() => undefined);

    expect((await restart({ clockMovedBy: DAY })).isPro).toBe(true);
  });
});

describe('while the store answers', () => {
  function answerSlowly(purchases, clock) {
    const restore = purchases.restore.bind(purchases);
    purchases.restore = () => clock.sleep(5_000).then(restore);
  }

  test('a cancelled subscription ends on time, even 40 days on', async () => {
    const { clock, changes } = await userWith({
      ...CANCELLED,
      expiresAt: isoDate(START + 40 * DAY),
    });

    await clock.advance(41 * DAY);

    expect(changes).toEqual([{ isPro: false, after: 40 * DAY }]);
  });

  test('no timer is longer than the 24 days that a real one can hold', async () => {
    const { clock, purchases } = await userWith(LIFETIME);
    const after = jest.spyOn(clock, 'after');

    purchases.announce({ ...RENEWING, expiresAt: isoDate(START + 365 * DAY) });

    expect(after.mock.lastCall[0]).toBeLessThan(2 ** 31);
  });

  test('an answer wins over the days of grace', async () => {
    const { clock, purchases, changes } = await userWith(RENEWING);
    purchases.record({ source: 'none', expiresAt: undefined, payment: 'failed' });

    await clock.advance(2 * DAY);

    expect(changes).toEqual([{ isPro: false, after: DAY }]);
  });

  test.each([RENEWING, CANCELLED])(
    'a subscription that was $subscription and then renewed has no gap',
    async plan => {
      const { store, clock, purchases, changes } = await userWith(plan);
      const expiresAt = isoDate(START + 31 * DAY);
      purchases.record({ ...RENEWING, expiresAt });
      answerSlowly(purchases, clock);

      await clock.advance(DAY + MINUTE);

      expect(changes).toEqual([]);
      expect(store.current.expiresAt).toBe(expiresAt);
    },
  );

  test('a renewal that is late is asked about again, with no gap', async () => {
    const { store, clock, purchases, changes } = await userWith(RENEWING);
    const expiresAt = isoDate(START + 31 * DAY);
    await clock.advance(DAY);

    purchases.record({ expiresAt });
    await clock.advance(5 * MINUTE);

    expect(changes).toEqual([]);
    expect(store.current.expiresAt).toBe(expiresAt);
  });

  test('lifetime has no gap in an app that stays open for a month', async () => {
    const { clock, purchases, changes } = await userWith(LIFETIME);
    answerSlowly(purchases, clock);

    await clock.advance(30 * DAY);

    expect(changes).toEqual([]);
  });

  test('a phone whose clock is a year ahead has Pro', async () => {
    const { restart } = await userWith(CANCELLED);

    expect((await restart({ clockMovedBy: 365 * DAY })).isPro).toBe(true);
  });

  test('every launch asks', async () => {
    const { purchases, restart } = await userWith(LIFETIME);

    await restart({ clockMovedBy: MINUTE });

    expect(purchases.requests).toBe(1);
  });

  test('returns to the foreground ask once a day', async () => {
    const { clock, appState, purchases } = await userWith(LIFETIME);

    for (let hour = 0; hour < 48; hour++) {
      await clock.advance(HOUR);
      appState.set('active');
    }

    expect(purchases.requests).toBe(2);
  });

  test('every return to the foreground asks while a checkout is open', async () => {
    const { appState, purchases } = await userWith({ payment: 'atCheckout' });

    appState.set('active');
    appState.set('active');

    expect(purchases.requests).toBe(2);
  });

  test.each(['tooManyTries', 'keychainFailed'])('a check that ends in %s has failed', async end => {
    const { store, purchases } = await userWith(LIFETIME);
    purchases.restore = async () => end;

    await store.verify();

    expect(store.check).toBe('failed');
  });

  test('a return to the foreground after the expiry asks once', async () => {
    const { clock, appState, purchases } = await userWith(RENEWING);
    answerSlowly(purchases, clock);

    clock.jumpBy(2 * DAY);
    appState.set('active');
    await clock.advance(MINUTE);

    expect(purchases.requests).toBe(1);
  });
});
