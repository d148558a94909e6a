const DAY_SECONDS = 24 * 60 * 60;
const PERIOD_DAYS = { month: 30, year: 365 };

function inDays(days) {
  return Math.floor(Date.now() / 1000) + days * DAY_SECONDS;
}

/** A checkout that the user completes, and all that can happen to it at Stripe afterwards. */
export class Order {
  session;
  subscription;
  private price;
  private invoice;
  private payment;
  private charge;
  private openedDispute;

  constructor(
    private ledger,
    checkoutUrl,
  ) {
    [this.session] = ledger.all('checkout.session', { url: checkoutUrl });
    this.price = ledger.get(this.session.price);
  }

  get expiresAt() {
    return new Date(this.item.current_period_end * 1000).toISOString();
  }

  pay() {
    this.startBankDebit();
    if (this.payment) this.paymentArrives();
    return this;
  }

  /** The checkout stays open for another try. */
  cardIsDeclined() {
    this.subscribe();
    this.subscription.status = 'incomplete';
  }

  startBankDebit() {
    const { session } = this;
    if (session.status !== 'open') throw new Error(`The checkout is ${session.status}.`);
    session.status = 'complete';
    if (session.mode === 'subscription') this.subscribe();
    if (!session.trialDays) this.collect();
    if (session.mode === 'payment') session.payment_intent = this.payment.id;
    this.ledger.emit('checkout.session.completed', session);
    return this;
  }

  paymentArrives() {
    this.payment.status = 'succeeded';
    if (!this.invoice) {
      return this.ledger.emit('checkout.session.async_payment_succeeded', this.session);
    }
    this.invoice.status = 'paid';
    this.subscription.status = 'active';
    this.ledger.emit('invoice.paid', this.invoice);
  }

  /** A subscription stays active, with its first invoice void. */
  bankDebitFails() {
    this.payment.status = 'requires_payment_method';
    if (this.invoice) this.invoice.status = 'void';
    this.ledger.emit('checkout.session.async_payment_failed', this.session);
  }

  periodEnds() {
    this.item.current_period_end = inDays(0);
    this.ledger.emit('customer.subscription.updated', this.subscription);
  }

  /** The invoice is a draft at first, and is collected later. */
  nextPeriodStarts() {
    this.subscription.status = 'active';
    this.item.current_period_end += this.periodDays * DAY_SECONDS;
    this.addInvoice('subscription_cycle', 'draft');
    this.ledger.emit('customer.subscription.updated', this.subscription);
  }

  renew() {
    this.nextPeriodStarts();
    this.collect();
    this.paymentArrives();
  }

  renewalFails() {
    this.nextPeriodStarts();
    this.collect();
    this.payment.status = 'requires_payment_method';
    this.subscription.status = 'past_due';
    this.ledger.emit('invoice.payment_failed', this.invoice);
  }

  cancel(how = { cancel_at_period_end: true }) {
    Object.assign(this.subscription, how);
    this.ledger.emit('customer.subscription.updated', this.subscription);
  }

  end() {
    this.subscription.status = 'canceled';
    this.ledger.emit('customer.subscription.deleted', this.subscription);
  }

  refund({ inFull } = { inFull: true }) {
    this.charge.refunded = inFull;
    this.ledger.emit('charge.refunded', this.charge);
  }

  dispute(how = { status: 'needs_response' }) {
    this.charge.disputed = true;
    this.openedDispute = this.ledger.add('dispute', { charge: this.charge.id, ...how });
    this.ledger.emit('charge.dispute.created', this.openedDispute);
  }

  sellerWinsDispute() {
    this.openedDispute.status = 'won';
    this.ledger.emit('charge.dispute.closed', this.openedDispute);
  }

  private get item() {
    return this.subscription.items.data[0];
  }

  private get periodDays() {
    return PERIOD_DAYS[this.price.recurring.interval];
  }

  private subscribe() {
    const { trialDays } = this.session;
    const item = { price: this.price, current_period_end: inDays(trialDays || this.periodDays) };
    this.subscription = this.add('subscription', {
      status: trialDays ? 'trialing' : 'active',
      cancel_at: null,
      cancel_at_period_end: false,
      items: { data: [item] },
    });
    this.session.subscription = this.subscription.id;
    this.addInvoice('subscription_create', trialDays ? 'paid' : 'draft');
  }

  private addInvoice(billing_reason, status) {
    this.invoice = this.add('invoice', { billing_reason, status });
    this.subscription.latest_invoice = this.invoice.id;
  }

  private collect() {
    this.payment = this.add('payment_intent', { status: 'processing' });
    const payment_intent = this.payment.id;
    this.charge = this.add('charge', { payment_intent, refunded: false, disputed: false });
    if (!this.invoice) return;
    this.invoice.status = 'open';
    this.ledger.add('invoice_payment', { invoice: this.invoice.id, payment: { payment_intent } });
  }

  private add(object, fields) {
    return this.ledger.add(object, { customer: this.session.customer, ...fields });
  }
}
