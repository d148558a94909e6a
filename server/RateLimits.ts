import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

export class TooManyTries extends Error {}

type Limit = 'requests' | 'wrongCodes' | 'newCodes';

/** Counts what each client does. The counts are in the database, so all servers share them. */
export class RateLimits {
  private readonly limiters: Record<Limit, RateLimiterPostgres>;

  constructor(
    pool: Pool,
    private readonly addressSecret: string,
  ) {
    const table = { storeClient: pool, tableName: 'rate_limits', tableCreated: true };
    const limiter = (keyPrefix: Limit, points: number, minutes: number): RateLimiterPostgres =>
      new RateLimiterPostgres({ ...table, keyPrefix, points, duration: minutes * 60 });
    this.limiters = {
      requests: limiter('requests', 120, 1),
      wrongCodes: limiter('wrongCodes', 10, 15),
      newCodes: limiter('newCodes', 20, 15),
    };
  }

  /** Counts one more, and throws if that is past the limit. */
  async count(limit: Limit, address: string): Promise<void> {
    const limiter = this.limiters[limit];
    const { consumedPoints } = await limiter.penalty(this.keyOf(address));
    if (consumedPoints > limiter.points) throw new TooManyTries();
  }

  /** Throws if the limit has been reached. */
  async check(limit: Limit, address: string): Promise<void> {
    const counted = await this.limiters[limit].get(this.keyOf(address));
    if (counted?.remainingPoints === 0) throw new TooManyTries();
  }

  /** Without the secret, which the database never sees, a key does not give its address away. */
  private keyOf(address: string): string {
    const bytes = ipaddr.process(address).toByteArray();
    // One IPv6 client can use every address that shares its first eight bytes.
    const client = Uint8Array.from(bytes.slice(0, 8));
    return createHmac('sha256', this.addressSecret).update(client).digest('base64url');
  }
}
