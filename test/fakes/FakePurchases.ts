import { DEMO_PRODUCTS, demoPlan } from '../../dev/purchases/demoProducts';
import { systemClock } from '../../src/phone/systemClock';
import { isWorthKeeping, mayBuy, noEntitlement } from '../../src/pro/entitlementRules';
import { isoDate } from '../../src/time/timeText';
import { Listeners } from './Listeners';

/** The code that a checkout gives. */
export const NEW_CODE = 'ABCD1234EFGH5678JKMN90PQRSTV';
/** The code of a lifetime purchase made on another phone. */
export const LIFETIME_CODE = '7XK2M9QD4TBW0HZC6RNE1VGA8PSY';

/** A store in memory, in which the test plays the user at the checkout. */
export class FakePurchases {
  available = true;
  /** How often the store was contacted. */
  requests = 0;
  private code = undefined;
  private atCheckout = undefined;
  private entitlement = noEntitlement(0);
  private listeners = new Listeners();

  /** `now` is the store's own clock. */
  constructor(private now = systemClock.now) {}

  onUpdate = this.listeners.add;

  keptCode = async () => this.code;

  async loadProducts() {
    this.contact();
    return DEMO_PRODUCTS;
  }

  async purchase(product) {
    this.contact();
    if (!mayBuy(this.entitlement, product)) return 'alreadyBought';
    this.atCheckout = product;
    this.announce({ payment: 'atCheckout' });
    return 'started';
  }

  async cancelCheckout() {
    this.contact();
    this.announce({ payment: 'settled' });
  }

  async restore(code = this.code) {
    if (code === undefined) return 'noCode';
    this.contact();
    if (code !== this.code) {
      if (code !== LIFETIME_CODE) return 'unknownCode';
      if (this.entitlement.source !== 'none') return 'holdsAnother';
      this.code = code;
      this.record({ source: 'lifetime', payment: 'settled' });
    }
    this.announce();
    return isWorthKeeping(this.entitlement) ? 'restored' : 'ended';
  }

  async manageSubscription() {
    this.contact();
  }

  /** Changes what the store knows. The app finds out when it next asks. */
  record(changes) {
    this.code ??= NEW_CODE;
    this.entitlement = { ...this.entitlement, ...changes };
  }

  /** The user pays on the page that `purchase` opened. */
  pay() {
    const plan = demoPlan(this.atCheckout, !this.entitlement.trialUsed, this.now());
    this.record({ ...plan, payment: 'settled', subscription: 'none' });
    if (plan.source !== 'lifetime') this.record({ subscription: 'renewing', trialUsed: true });
  }

  /** The store announces that the user has Pro for life. */
  grantPro() {
    this.announce({ source: 'lifetime' });
  }

  /** The store announces that Pro has ended. */
  lapse() {
    this.announce({ source: 'none', expiresAt: undefined, subscription: 'none' });
  }

  announce(changes = {}) {
    this.record({ ...changes, lastVerified: isoDate(this.now()) });
    this.listeners.tell(this.entitlement);
  }

  private contact() {
    this.requests += 1;
    if (!this.available) throw new Error('Network request failed');
  }
}
