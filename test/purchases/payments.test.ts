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

  test.each([
    ['outlasts a dispute that is blocked', [], product],
    ['ends with a dispute that is headed off by paying back', [{ amount: -299 }], 'none'],
  ])('%s', async (_, withdrawals, source) => {
    const { code, order } = await store.buy(product);

    order.dispute({ status: 'prevented', balance_transactions: withdrawals });

    expect((await afterEvents(code)).source).toBe(source);
  });

  test("outlasts a bank's inquiry", async () => {
    const { code, order } = await store.buy(product);

    order.dispute({ status: 'warning_needs_response' });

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

describe.each([
  ['was refunded', order => order.pay().refund()],
  ['is disputed', order => order.pay().dispute()],
  ['never arrived', order => order.startBankDebit().bankDebitFails()],
])('a subscription whose payment %s', (_, goWrong) => {
  test('is not billed again', async () => {
    const { order } = await store.checkOut('monthly');

    goWrong(order);
    await store.deliverEvents();

    expect(order.subscription.cancel_at_period_end).toBe(true);
  });

  test('leaves nothing to mend or cancel', async () => {
    const { code, order } = await store.checkOut('monthly');

    goWrong(order);

    expect(await afterEvents(code)).toMatchObject({ payment: 'failed', subscription: 'none' });
  });
});

test('a renewal that is paid counts although the month before was refunded', async () => {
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
