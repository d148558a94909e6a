import type { Pool } from 'pg';
import type { Entitlement, ProductId } from '../src/platform/PurchaseProvider';
import { mayBuy } from '../src/pro/entitlementRules';
import type { CheckoutAnswer } from '../src/pro/protocol';
import { EMPTY_ACCOUNT, entitlementOf, needlessSubscriptions, staleAt } from './accountRules';
import { hashOf, newCode } from './codes';
import { inTransaction } from './database';
import type { Account, Gateway } from './Gateway';

/** Whoever holds one purchase code. */
export interface Buyer {
  code: string;
  customerId: string;
  account: Account;
  isStale: boolean;
}

/** Records purchases. Whatever prompts a change, what is recorded is read from the gateway. */
export class Shop {
  constructor(
    private readonly pool: Pool,
    private readonly gateway: Gateway,
    private readonly publicUrl: string,
  ) {}

  async find(code: string): Promise<Buyer | undefined> {
    const { rows } = await this.pool.query<Omit<Buyer, 'code'>>(
      `SELECT customer_id AS "customerId", account, stale_at <= $2 AS "isStale"
       FROM buyers WHERE code_hash = $1`,
      [hashOf(code), new Date()],
    );
    return rows[0] && { ...rows[0], code };
  }

  async addBuyer(): Promise<Buyer> {
    const code = newCode();
    const customerId = await this.gateway.createCustomer();
    await this.pool.query(
      `INSERT INTO buyers (code_hash, customer_id, account, stale_at) VALUES ($1, $2, $3, 'epoch')`,
      [hashOf(code), customerId, EMPTY_ACCOUNT],
    );
    return { code, customerId, account: EMPTY_ACCOUNT, isStale: true };
  }

  async entitlement({ customerId, account, isStale }: Buyer): Promise<Entitlement> {
    return isStale ? this.refresh(customerId) : entitlementOf(account, Date.now());
  }

  /** A buyer has one checkout open at most, so two pages can never both be paid. */
  async checkout({ code, customerId }: Buyer, product: ProductId): Promise<CheckoutAnswer> {
    let url: string | undefined;
    const entitlement = await this.record(customerId, async () => {
      const account = await this.closeCheckouts(customerId);
      if (!mayBuy(entitlementOf(account, Date.now()), product)) return account;
      // A browser keeps what follows the # to itself, so the code reaches no access log.
      const paidUrl = `${this.publicUrl}/paid#${code}`;
      const trialAllowed = !account.hasSubscribed;
      url = await this.gateway.openCheckout({ customerId, product, trialAllowed, paidUrl });
      return { ...account, checkoutOpen: true };
    });
    return { code, entitlement, url };
  }

  cancelCheckout({ customerId }: Buyer): Promise<Entitlement> {
    return this.record(customerId, () => this.closeCheckouts(customerId));
  }

  /** The buyer may be back before any event about what they changed there. */
  async openPortal({ customerId }: Buyer): Promise<string> {
    await this.pool.query(`UPDATE buyers SET stale_at = 'epoch' WHERE customer_id = $1`, [
      customerId,
    ]);
    return this.gateway.openPortal(customerId);
  }

  /** The processor's account may have customers of other products, who are left alone. */
  async onEvent(customerId: string): Promise<void> {
    const ours = await this.pool.query('SELECT FROM buyers WHERE customer_id = $1', [customerId]);
    if (ours.rowCount === 1) await this.refresh(customerId);
  }

  private refresh(customerId: string): Promise<Entitlement> {
    return this.record(customerId, () => this.reconcile(customerId));
  }

  private async closeCheckouts(customerId: string): Promise<Account> {
    await this.gateway.closeCheckouts(customerId);
    return this.reconcile(customerId);
  }

  /** Reads an account, and sees that its owner is not billed needlessly. */
  private async reconcile(customerId: string): Promise<Account> {
    const account = await this.gateway.readAccount(customerId);
    const needless = needlessSubscriptions(account);
    if (needless.length === 0) return account;
    await Promise.all(needless.map(subscription => this.gateway.stopBilling(subscription)));
    return this.gateway.readAccount(customerId);
  }

  /** The row is locked while the gateway is read, so an older reading never replaces a newer. */
  private record(customerId: string, read: () => Promise<Account>): Promise<Entitlement> {
    return inTransaction(this.pool, async client => {
      await client.query('SELECT FROM buyers WHERE customer_id = $1 FOR UPDATE', [customerId]);
      const account = await read();
      await client.query('UPDATE buyers SET account = $2, stale_at = $3 WHERE customer_id = $1', [
        customerId,
        account,
        new Date(staleAt(account, Date.now())),
      ]);
      return entitlementOf(account, Date.now());
    });
  }
}
