import { storeForTests } from './storeForTests';

const store = storeForTests();

async function afterEvents(code) {
  await store.deliverEvents();
  return store.entitlement(code);
}

test('a trial becomes a yearly plan with its first payment', async () => {
  const { code, order } = await store.buy('yearly');

  order.renew();

  expect(await afterEvents(code)).toMatchObject({ source: 'yearly', expiresAt: order.expiresAt });
});

test('Pro goes on while a renewal is being collected', async () => {
  const { code, order } = await store.buy('monthly');

  order.nextPeriodStarts();

  expect(await afterEvents(code)).toMatchObject({ source: 'monthly', expiresAt: order.expiresAt });
});

test('a failed renewal ends Pro and leaves a subscription to mend', async () => {
  const { code, order } = await store.buy('monthly');

  order.renewalFails();

  expect(await afterEvents(code)).toMatchObject({
    source: 'none',
    payment: 'failed',
    subscription: 'renewing',
  });
});

test('Pro comes back when a failed renewal is paid, even if no event says so', async () => {
  const { code, order } = await store.buy('monthly');
  order.renewalFails();
  await store.deliverEvents();

  order.paymentArrives();

  expect((await store.entitlement(code)).source).toBe('monthly');
});

test('a cancelled subscription runs to the end of its period', async () => {
  const { code, order } = await store.buy('monthly');

  order.cancel();

  expect(await afterEvents(code)).toMatchObject({ source: 'monthly', subscription: 'ending' });
});

test('a cancellation that Stripe records as a date counts too', async () => {
  const { code, order } = await store.buy('monthly');

  order.cancel({ cancel_at: Date.parse(order.expiresAt) / 1000 });

  expect((await afterEvents(code)).subscription).toBe('ending');
});

test('Pro ends with its subscription', async () => {
  const { code, order } = await store.buy('monthly');

  order.end();

  expect(await afterEvents(code)).toMatchObject({ source: 'none', subscription: 'none' });
});

describe.each(['monthly', 'lifetime'])('a %s purchase', product => {
  test('ends with a refund', async () => {
    const { code, order } = await store.buy(product);

    order.refund();

    expect((await afterEvents(code)).source).toBe('none');
  });

  test('outlasts a partial refund', async () => {
    const { code, order } = await store.buy(product);

    order.refund({ inFull: false });

    expect((await afterEvents(code)).source).toBe(product);
  });

  test('ends with a dispute', async () => {
    const { code, order } = await store.buy(product);

    order.dispute();

    expect((await afterEvents(code)).source).toBe('none');
  });

  test('comes back when the disputed payment stands', async () => {
    const { code, order } = await store.buy(product);
    order.dispute();
    await store.deliverEvents();

    order.sellerWinsDispute();

    expect((await afterEvents(code)).source).toBe(product);
  });

  test('by bank debit grants nothing before the money arrives', async () => {
    const { code, order } = await store.checkOut(product);

    order.startBankDebit();

    expect(await afterEvents(code)).toMatchObject({ source: 'none', payment: 'processing' });
  });

  test('by bank debit starts when the money arrives, even if no event says so', async () => {
    const { code, order } = await store.checkOut(product);
    order.startBankDebit();
    await store.deliverEvents();

    order.paymentArrives();

    expect((await store.entitlement(code)).source).toBe(product);
  });

  test('by a bank debit that fails grants nothing', async () => {
    const { code, order } = await store.checkOut(product);

    order.startBankDebit().bankDebitFails();

    expect(await afterEvents(code)).toMatchObject({ source: 'none', payment: 'failed' });
  });
});

test('the refund of one month does not touch the next', async () => {
  const { code, order } = await store.buy('monthly');

  order.refund();
  order.renew();

  expect((await afterEvents(code)).source).toBe('monthly');
});

test('a declined card leaves the user at the checkout, without Pro', async () => {
  const { code, order } = await store.checkOut('monthly');

  order.cardIsDeclined();

  expect(await afterEvents(code)).toMatchObject({ source: 'none', payment: 'atCheckout' });
});
