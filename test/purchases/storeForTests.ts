import Stripe from 'stripe';
import { createDatabase } from './database';
import { startDatabaseRelay } from './startDatabaseRelay';
import { startServer } from './startServer';
import { WEBHOOK_SECRET } from './stripe/keys';
import { Order } from './stripe/Order';
import { startStripe } from './stripe/startStripe';

/** The real server on PostgreSQL, with a stand-in for Stripe whose events wait to be delivered. */
class Store {
  database;
  relay;
  stripe;
  server;
  private servers = [];

  async start() {
    this.database = await createDatabase();
    this.relay = await startDatabaseRelay(this.database.url);
    this.stripe = await startStripe();
    this.server = await this.startServer();
  }

  async reset() {
    this.stripe.ledger.reset();
    this.stripe.refuses = () => false;
    this.relay.comeBack();
    await this.database.query('DELETE FROM buyers; DELETE FROM rate_limits');
  }

  async stop() {
    await Promise.all(this.servers.map(server => server.stop()));
    await this.stripe?.stop();
    await this.relay?.stop();
    await this.database?.drop();
  }

  async startServer(options = {}) {
    const shared = { databaseUrl: this.relay.url, stripePort: this.stripe.port };
    const server = await startServer({ ...shared, ...options });
    this.servers.push(server);
    return server;
  }

  orderAt(checkoutUrl) {
    return new Order(this.stripe.ledger, checkoutUrl);
  }

  /** There is no `order` when the server refused to open a checkout. */
  async checkOut(product, code = undefined) {
    const { status, body } = await this.server.post('/checkout', { product, code });
    if (status !== 200) throw new Error(`The checkout failed:\n${this.server.log()}`);
    return { code: body.code, order: body.url && this.orderAt(body.url) };
  }

  /** A purchase that is paid, and that the server has heard of. */
  async buy(product, code = undefined) {
    const bought = await this.checkOut(product, code);
    bought.order.pay();
    await this.deliverEvents();
    return bought;
  }

  async entitlement(code) {
    return (await this.server.post('/entitlement', { code })).body.entitlement;
  }

  /** What the database holds, which shows because Stripe cannot be asked. */
  async recordedEntitlement(code) {
    this.stripe.refuses = () => true;
    const entitlement = await this.entitlement(code);
    this.stripe.refuses = () => false;
    return entitlement;
  }

  takeEvents() {
    return this.stripe.ledger.events.splice(0);
  }

  async deliverEvents() {
    for (const event of this.takeEvents()) await this.deliver(event);
  }

  /** Gives the status of the answer. */
  async deliver(event, { server = this.server, ...signing } = {}) {
    const options = { payload: event, secret: WEBHOOK_SECRET, ...signing };
    const headers = { 'Stripe-Signature': Stripe.webhooks.generateTestHeaderString(options) };
    return (await server.post('/webhook', event, headers)).status;
  }
}

/** One store for a file of tests, emptied before each. */
export function storeForTests() {
  const store = new Store();
  beforeAll(() => store.start());
  beforeEach(() => store.reset());
  afterAll(() => store.stop());
  return store;
}
