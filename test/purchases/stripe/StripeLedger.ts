import { randomUUID } from 'node:crypto';

const PRICES = [
  { lookup_key: 'lanterm_monthly', unit_amount: 299, recurring: { interval: 'month' } },
  { lookup_key: 'lanterm_yearly', unit_amount: 1999, recurring: { interval: 'year' } },
  { lookup_key: 'lanterm_lifetime', unit_amount: 4999, recurring: null },
];

/** The objects of a Stripe account, and the events that it has yet to send. */
export class StripeLedger {
  events = [];
  private objects = new Map();

  constructor() {
    this.reset();
  }

  reset() {
    this.events = [];
    this.objects.clear();
    for (const price of PRICES) this.add('price', { ...price, currency: 'usd' });
  }

  add(object, fields = {}) {
    const added = { id: `${object}_${randomUUID()}`, object, ...fields };
    this.objects.set(added.id, added);
    return added;
  }

  get(id) {
    return this.objects.get(id);
  }

  /** Newest first, as in Stripe's lists. */
  all(object, wanted = {}) {
    const filter = Object.entries({ object, ...wanted });
    const matches = each => filter.every(([field, value]) => each[field] === value);
    return [...this.objects.values()].filter(matches).reverse();
  }

  /** An event holds its object as it was at the time. */
  emit(type, object) {
    const event = { id: `evt_${randomUUID()}`, object: 'event', type, data: { object } };
    this.events.push(JSON.stringify(event, null, 2));
  }
}
