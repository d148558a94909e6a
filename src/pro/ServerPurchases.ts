import type { Cancel } from '../platform/Cancel';
import type { Platform } from '../platform/Platform';
import type {
  Entitlement,
  Product,
  ProductId,
  PurchaseProvider,
  PurchaseResult,
  RestoreResult,
} from '../platform/PurchaseProvider';
import { isWorthKeeping, noEntitlement } from './entitlementRules';
import type { EntitlementAnswer } from './protocol';
import { ServerClient } from './ServerClient';

const KEYCHAIN_ITEM = 'purchase-code';
const KEYCHAIN_REASON = 'Check your purchase';

type Listener = (entitlement: Entitlement) => void;

/** Purchases through our own server. Every checkout on this phone adds to the one code it keeps. */
export class ServerPurchases implements PurchaseProvider {
  private readonly listeners = new Set<Listener>();
  private lastAsked = 0;
  private lastAnswered = 0;

  constructor(
    private readonly serverUrl: string,
    private readonly deps: Pick<Platform, 'clock' | 'links' | 'secrets'>,
  ) {}

  loadProducts(): Promise<Product[]> {
    return this.newClient().products();
  }

  async purchase(product: ProductId): Promise<PurchaseResult> {
    const kept = await this.readCode();
    if (!kept.readable) return 'keychainFailed';
    const question = ++this.lastAsked;
    const { code, entitlement, url } = await this.newClient().checkout(product, kept.code);
    // The code is safe before anything can be paid, so the app may die at any later moment.
    if (code !== kept.code && !(await this.writeCode(code))) return 'keychainFailed';
    this.announce(question, entitlement);
    if (url === undefined) return 'alreadyBought';
    return this.deps.links.open(url).then(
      () => 'started',
      () => 'noBrowser',
    );
  }

  async cancelCheckout(): Promise<void> {
    const code = await this.requireCode();
    const result = await this.askAboutKeptCode(this.newClient().cancelCheckout(code));
    if (result === 'tooManyTries') throw new Error('The store refused to cancel the checkout.');
  }

  async restore(code?: string): Promise<RestoreResult> {
    const kept = await this.readCode();
    if (!kept.readable) return 'keychainFailed';
    if (code !== undefined && code !== kept.code) return this.takeOn(code, kept.code);
    if (kept.code === undefined) return 'noCode';
    return this.askAboutKeptCode(this.newClient().entitlement(kept.code));
  }

  async manageSubscription(): Promise<void> {
    const { url } = await this.newClient().portal(await this.requireCode());
    await this.deps.links.open(url);
  }

  async keptCode(): Promise<string | undefined> {
    return (await this.readCode()).code;
  }

  onUpdate(listener: Listener): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async takeOn(code: string, keptCode: string | undefined): Promise<RestoreResult> {
    const client = this.newClient();
    const answer = await client.entitlement(code);
    if (answer.kind !== 'found') return answer.kind;
    if (!isWorthKeeping(answer.entitlement)) return 'ended';
    if (keptCode !== undefined) {
      // With its checkout closed, a code that is worth nothing now can never be paid for.
      const kept = await this.askAboutKeptCode(client.cancelCheckout(keptCode));
      if (kept === 'restored') return 'holdsAnother';
      if (kept === 'tooManyTries') return kept;
    }
    if (!(await this.writeCode(code))) return 'keychainFailed';
    this.announce(++this.lastAsked, answer.entitlement);
    return 'restored';
  }

  private async askAboutKeptCode(request: Promise<EntitlementAnswer>): Promise<RestoreResult> {
    const question = ++this.lastAsked;
    const answer = await request;
    if (answer.kind === 'unknownCode')
      this.announce(question, noEntitlement(this.deps.clock.now()));
    if (answer.kind !== 'found') return answer.kind;
    this.announce(question, answer.entitlement);
    return isWorthKeeping(answer.entitlement) ? 'restored' : 'ended';
  }

  /** A slow answer to an earlier question must not undo a newer one. */
  private announce(question: number, entitlement: Entitlement): void {
    if (question < this.lastAnswered) return;
    this.lastAnswered = question;
    this.listeners.forEach(listener => listener(entitlement));
  }

  private newClient(): ServerClient {
    return new ServerClient(this.serverUrl, this.deps.clock);
  }

  /** A keychain that cannot be read may still hold a paid code, so it does not count as empty. */
  private async readCode(): Promise<{ readable: boolean; code?: string }> {
    const read = await this.deps.secrets.read(KEYCHAIN_ITEM, KEYCHAIN_REASON);
    if (read.kind === 'found') return { readable: true, code: read.value };
    return { readable: read.kind === 'missing' };
  }

  private async requireCode(): Promise<string> {
    const code = await this.keptCode();
    if (code === undefined) throw new Error('The keychain gave no purchase code.');
    return code;
  }

  private async writeCode(code: string): Promise<boolean> {
    const options = { locked: false, reason: KEYCHAIN_REASON };
    return (await this.deps.secrets.write(KEYCHAIN_ITEM, code, options)).kind === 'saved';
  }
}
