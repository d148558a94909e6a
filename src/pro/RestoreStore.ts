import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { PurchaseProvider, RestoreResult } from '../platform/PurchaseProvider';
import type { EntitlementStore } from './EntitlementStore';
import { parseCode } from './purchaseCode';

type Result = RestoreResult | 'unavailable';
export type RestoreProblem = Exclude<Result, 'restored' | 'noCode'>;

type State =
  | { kind: 'tryingKeptCode' | 'needsCode' | 'tryingTypedCode' | 'restored' }
  | { kind: 'mistyped'; message: string }
  | { kind: 'keptCodeFailed' | 'typedCodeFailed'; problem: RestoreProblem };

/** Bringing a purchase back: by the code that this phone keeps, or else by one that is typed. */
export class RestoreStore {
  state: State = { kind: 'tryingKeptCode' };
  private latestAttempt = 0;

  constructor(
    private readonly provider: PurchaseProvider,
    private readonly entitlement: EntitlementStore,
  ) {
    makeObservable(this, { state: observableRef, tryKeptCode: action, tryTypedCode: action });
  }

  tryKeptCode(): Promise<void> {
    this.state = { kind: 'tryingKeptCode' };
    return this.attempt(undefined);
  }

  async tryTypedCode(typed: string): Promise<void> {
    if (this.state.kind === 'tryingTypedCode') return;
    const code = parseCode(typed);
    this.state = code.ok
      ? { kind: 'tryingTypedCode' }
      : { kind: 'mistyped', message: code.problem };
    if (code.ok) await this.attempt(code.value);
  }

  private async attempt(code: string | undefined): Promise<void> {
    const thisAttempt = ++this.latestAttempt;
    const result = await this.provider.restore(code).catch(() => 'unavailable' as const);
    if (thisAttempt !== this.latestAttempt) return;
    const state = code === undefined ? this.afterKeptCode(result) : afterTypedCode(result);
    runInAction(() => (this.state = state));
  }

  private afterKeptCode(result: Result): State {
    const { isPro, current } = this.entitlement;
    const onlyAtCheckout = !isPro && current.payment === 'atCheckout';
    switch (result) {
      case 'restored':
        return { kind: onlyAtCheckout ? 'needsCode' : 'restored' };
      case 'noCode':
      case 'unknownCode':
      case 'ended':
        return { kind: 'needsCode' };
      default:
        return { kind: 'keptCodeFailed', problem: result };
    }
  }
}

function afterTypedCode(result: Result): State {
  if (result === 'restored') return { kind: 'restored' };
  return result === 'noCode' ? { kind: 'needsCode' } : { kind: 'typedCodeFailed', problem: result };
}
